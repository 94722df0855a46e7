import { DISTANCE_MODES, type DistanceMode } from '../../domain/venues/swim';
import { useSetting } from '../../hooks/useSetting';
import { Field } from '../ui/Field';
import { createOptions } from '../ui/options';
import { SegmentedControl } from '../ui/SegmentedControl';

const LABEL = 'Distances in this swim';

interface DistanceModeControlProps {
  value: DistanceMode;
  onChange: (distanceMode: DistanceMode) => void;
}

export function DistanceModeControl(props: DistanceModeControlProps) {
  const lengthLabel = useSetting('lengthUnit') === 'm' ? 'Metres' : 'Feet';
  const options = createOptions(DISTANCE_MODES, { wraps: 'Wraps', length: lengthLabel });
  return (
    <Field label={LABEL}>
      <SegmentedControl {...props} label={LABEL} options={options} />
    </Field>
  );
}
