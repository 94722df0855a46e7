import { ANGLE_RANGE_DEG, WRAPS_RANGE, type PolarPosition } from '../../domain/geometry/position';
import {
  HOTSPOT_ANGLE_STEP_DEG,
  HOTSPOT_DISTANCE_STEP_WRAPS,
} from '../../domain/hotspots/hotspotPosition';
import type { Range } from '../../domain/numbers/range';
import type { Swim } from '../../domain/venues/swim';
import { DirectionStepper } from '../readings/DirectionStepper';
import { DistanceStepper } from '../readings/DistanceStepper';
import { Column } from '../ui/layout';
import { formatLimitHint } from '../ui/Stepper';

interface PositionSteppersProps {
  swim: Swim;
  value: PolarPosition;
  /** The position that opened the form. A stepper shows a hint while it holds its clamped value. */
  unclampedValue: PolarPosition;
  onChange: (position: PolarPosition) => void;
}

function getClampedLimit(value: number, unclampedValue: number, range: Range): keyof Range | null {
  if (value === range.min && unclampedValue < range.min) return 'min';
  return value === range.max && unclampedValue > range.max ? 'max' : null;
}

export function PositionSteppers({ swim, value, unclampedValue, onChange }: PositionSteppersProps) {
  const angleLimit = getClampedLimit(value.angleDeg, unclampedValue.angleDeg, ANGLE_RANGE_DEG);
  const wrapsLimit = getClampedLimit(value.wraps, unclampedValue.wraps, WRAPS_RANGE);
  return (
    <Column>
      <DirectionStepper
        value={value.angleDeg}
        step={HOTSPOT_ANGLE_STEP_DEG}
        hint={angleLimit && 'Stopped at the bank'}
        onChange={(angleDeg) => onChange({ ...value, angleDeg })}
      />
      <DistanceStepper
        swim={swim}
        value={value.wraps}
        stepWraps={HOTSPOT_DISTANCE_STEP_WRAPS}
        hint={wrapsLimit && formatLimitHint(wrapsLimit, 'distance')}
        onChange={(wraps) => onChange({ ...value, wraps })}
      />
    </Column>
  );
}
