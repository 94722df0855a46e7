import { useWatch, type Control } from 'react-hook-form';

import type { Catch } from '../../domain/catches/catch';
import { joinParts } from '../../domain/text/joinParts';
import { useRow } from '../../hooks/useRow';
import { RodField } from '../form/RodField';

/** Its hint summarises the fields that follow the rod, because they are below the fold. */
export function CatchRodField({ control }: { control: Control<Catch> }) {
  const [rodNo, hotspotId, bait, rig] = useWatch({
    control,
    name: ['rodNo', 'hotspotId', 'bait', 'rig'],
  });
  const hotspot = useRow('hotspots', hotspotId);
  const emptyHint =
    rodNo === null
      ? 'Choose the rod to fill in its hotspot, bait and rig.'
      : 'No hotspot, bait or rig yet.';
  return (
    <RodField
      control={control}
      name="rodNo"
      hint={joinParts([hotspot?.label, bait, rig]) || emptyHint}
      isOptional
    />
  );
}
