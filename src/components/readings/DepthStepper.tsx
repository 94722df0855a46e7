import { DEPTH_RANGE_M } from '../../domain/readings/reading';
import { getDepthStepScale } from '../../domain/readings/stepScales';
import { formatLengthMagnitude } from '../../domain/units/formatLength';
import { useSetting } from '../../hooks/useSetting';
import { Stepper, type StepperProps } from '../ui/Stepper';

interface DepthStepperProps extends Pick<StepperProps, 'value' | 'hint' | 'onChange'> {
  isApproximate: boolean;
}

/** `value` is in metres, whatever the length unit is. */
export function DepthStepper({ isApproximate, ...props }: DepthStepperProps) {
  const lengthUnit = useSetting('lengthUnit');
  const magnitude = formatLengthMagnitude(props.value, lengthUnit);
  return (
    <Stepper
      {...props}
      {...getDepthStepScale(lengthUnit)}
      label="Depth"
      range={DEPTH_RANGE_M}
      valueText={isApproximate ? `≈ ${magnitude}` : magnitude}
      unitText={lengthUnit}
      isMirrored={useSetting('isLeftHanded')}
    />
  );
}
