import type { FieldValues } from 'react-hook-form';

import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listHotspots } from '../../services/database/hotspotRepository';
import { HOTSPOT_ICONS } from '../hotspots/hotspotIcons';
import { ChipField, type ChipFieldProps } from './ChipField';

interface HotspotFieldProps<Values extends FieldValues> extends Pick<
  ChipFieldProps<Values, string>,
  'control' | 'name' | 'onValueChange'
> {
  swimId: string;
}

/** An optional choice among the hotspots of `swimId`. */
export function HotspotField<Values extends FieldValues>({
  swimId,
  ...props
}: HotspotFieldProps<Values>) {
  const hotspots = useDiaryQuery(listHotspots, swimId);
  return (
    <ChipField
      {...props}
      label="Hotspot"
      hint={hotspots.length === 0 ? 'Mark hotspots on the swim’s map to choose one here.' : null}
      isOptional
      options={hotspots.map(({ id, label, type }) => ({
        value: id,
        label,
        icon: HOTSPOT_ICONS[type],
      }))}
    />
  );
}
