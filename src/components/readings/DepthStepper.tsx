import { DEPTH_RANGE_M } from '../../domain/readings/reading';
import { getDepthStepScale, snapToDisplayedStep } from '../../domain/readings/stepScales';
import { formatLengthMagnitude } from '../../domain/units/formatLength';
import { useSetting } from '../../hooks/useSetting';
import { Stepper, type StepperProps } from '../ui/Stepper';

interface DepthStepperProps extends Pick<StepperProps, 'value' | 'hint' | 'onChange'> {
  isApproximate: boolean;
}

/** `value` is in metres, whatever the length unit is. */
export function DepthStepper({ value, isApproximate, ...props }: DepthStepperProps) {
  const lengthUnit = useSetting('lengthUnit');
  const magnitude = formatLengthMagnitude(value, lengthUnit);
  const scale = getDepthStepScale(lengthUnit);
  return (
    <Stepper
      {...props}
      {...scale}
      value={snapToDisplayedStep(value, Number(magnitude), scale, DEPTH_RANGE_M)}
      label="Depth"
      range={DEPTH_RANGE_M}
      valueText={isApproximate ? `≈ ${magnitude}` : magnitude}
      unitText={lengthUnit}
      isMirrored={useSetting('isLeftHanded')}
    />
  );
}
