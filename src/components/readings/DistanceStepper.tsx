import { formatWrapsMagnitude } from '../../domain/geometry/formatPosition';
import { WRAPS_RANGE } from '../../domain/geometry/position';
import type { Range } from '../../domain/numbers/range';
import {
  getDistanceStepScale,
  snapToDisplayedStep,
  type SwimMeasurement,
} from '../../domain/readings/stepScales';
import { inflectNoun } from '../../domain/text/formatCount';
import { formatLength, formatLengthMagnitude } from '../../domain/units/formatLength';
import { useSetting } from '../../hooks/useSetting';
import { Stepper, type StepperProps } from '../ui/Stepper';

interface DistanceStepperProps extends Pick<StepperProps, 'value' | 'hint' | 'onChange'> {
  swim: SwimMeasurement;
  stepWraps: number;
  label?: string;
  range?: Range;
}

/** `value` and `range` are in wraps, whatever `swim.distanceMode` displays. */
export function DistanceStepper({
  swim,
  value,
  stepWraps,
  label = 'Distance',
  range = WRAPS_RANGE,
  ...props
}: DistanceStepperProps) {
  const lengthUnit = useSetting('lengthUnit');
  const distanceM = value * swim.wrapLengthM;
  const texts =
    swim.distanceMode === 'wraps'
      ? {
          valueText: formatWrapsMagnitude(value),
          unitText: `${inflectNoun(value, 'wrap')} · ${formatLength(distanceM, lengthUnit)}`,
        }
      : { valueText: formatLengthMagnitude(distanceM, lengthUnit), unitText: lengthUnit };
  const scale = getDistanceStepScale(swim, lengthUnit, stepWraps);
  return (
    <Stepper
      {...props}
      {...texts}
      {...scale}
      value={snapToDisplayedStep(value, Number(texts.valueText), scale, range)}
      label={label}
      range={range}
      isMirrored={useSetting('isLeftHanded')}
    />
  );
}
