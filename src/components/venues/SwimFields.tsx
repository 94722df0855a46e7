import { useController, type Control } from 'react-hook-form';

import { WRAPS_RANGE } from '../../domain/geometry/position';
import type { DistanceMode, Swim } from '../../domain/venues/swim';
import { TextField } from '../form/TextField';
import { DistanceModeControl } from './DistanceModeControl';
import { WrapLengthField } from './WrapLengthField';

const WRAP_LENGTH_HINTS: Record<DistanceMode, string> = {
  wraps: 'The gap between your distance sticks.',
  length: `Casts can reach ${WRAPS_RANGE.max} times this length.`,
};

export function SwimFields({
  control,
  autoFocus,
}: {
  control: Control<Swim>;
  autoFocus?: boolean;
}) {
  const { field: distanceMode } = useController({ control, name: 'distanceMode' });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Peg number or name"
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <TextField
        control={control}
        name="landmark"
        label="Landmark"
        placeholder="e.g. far bank oak"
        hint="Directions are measured left and right of it."
      />
      <WrapLengthField
        control={control}
        name="wrapLengthM"
        label="Wrap length"
        hint={WRAP_LENGTH_HINTS[distanceMode.value]}
      />
      <DistanceModeControl value={distanceMode.value} onChange={distanceMode.onChange} />
    </>
  );
}
