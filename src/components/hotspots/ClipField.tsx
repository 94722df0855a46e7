import { useController, type Control } from 'react-hook-form';

import { formatDistance } from '../../domain/geometry/formatPosition';
import { CLIP_WRAPS_RANGE, type Hotspot } from '../../domain/hotspots/hotspot';
import {
  HOTSPOT_DISTANCE_STEP_WRAPS,
  suggestRodClipWraps,
} from '../../domain/hotspots/hotspotPosition';
import { clampToRange } from '../../domain/numbers/range';
import type { Swim } from '../../domain/venues/swim';
import { useSetting } from '../../hooks/useSetting';
import { DistanceStepper } from '../readings/DistanceStepper';
import { ChipGroup } from '../ui/ChipGroup';
import { Column } from '../ui/layout';
import type { Option } from '../ui/options';
import { Text } from '../ui/Text';

interface ClipFieldProps {
  control: Control<Hotspot>;
  name: 'rodClipWraps' | 'spodClipWraps';
  label: string;
  swim: Swim;
  markerWraps: number;
  /** The depth that the lead sinks through. Null omits the swing-back preset. */
  sinkDepthM: number | null;
}

/** An optional clip distance: presets that set it, and a stepper once it is set. */
export function ClipField({ control, name, label, swim, markerWraps, sinkDepthM }: ClipFieldProps) {
  const lengthUnit = useSetting('lengthUnit');
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const suggestedWraps =
    sinkDepthM === null
      ? null
      : clampToRange(
          suggestRodClipWraps(markerWraps, sinkDepthM, swim.wrapLengthM),
          CLIP_WRAPS_RANGE,
        );
  const presets: Option<number | null>[] = [
    { value: null, label: 'None' },
    { value: markerWraps, label: 'As marker' },
    ...(suggestedWraps === null ? [] : [{ value: suggestedWraps, label: '+ depth ÷ 3' }]),
  ];

  return (
    <Column gap="xs">
      {value === null ? (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      ) : (
        <DistanceStepper
          swim={swim}
          label={label}
          range={CLIP_WRAPS_RANGE}
          value={value}
          stepWraps={HOTSPOT_DISTANCE_STEP_WRAPS}
          onChange={onChange}
        />
      )}
      <ChipGroup
        label={`${label} presets`}
        options={presets.map((preset) => ({
          ...preset,
          'aria-label': `${label}: ${preset.label}`,
        }))}
        value={value}
        onChange={onChange}
      />
      {suggestedWraps !== null && (
        <Text variant="secondary" color="textMuted">
          {`A lead swings back as it sinks. Adding a third of the depth gives ${formatDistance(suggestedWraps, swim, lengthUnit)}.`}
        </Text>
      )}
    </Column>
  );
}
