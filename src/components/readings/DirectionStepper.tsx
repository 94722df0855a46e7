import { formatAngleMagnitude, formatSide } from '../../domain/geometry/formatPosition';
import { ANGLE_RANGE_DEG } from '../../domain/geometry/position';
import { useSetting } from '../../hooks/useSetting';
import { Stepper, type StepperProps } from '../ui/Stepper';

/** `value` and `step` are in degrees. */
export function DirectionStepper(
  props: Pick<StepperProps, 'value' | 'step' | 'hint' | 'onChange'>,
) {
  return (
    <Stepper
      {...props}
      label="Direction"
      range={ANGLE_RANGE_DEG}
      valueText={formatAngleMagnitude(props.value)}
      unitText={formatSide(props.value)}
      icons={['chevron-left', 'chevron-right']}
      isMirrored={useSetting('isLeftHanded')}
    />
  );
}
