import { WRAPS_RANGE } from '../geometry/position';
import { applySteps, type StepResult } from '../numbers/applySteps';
import { clampToRange } from '../numbers/range';
import { FEET_PER_METRE, type LengthUnit } from '../units/units';
import type { DistanceMode } from '../venues/swim';
import type { Reading } from './reading';
import { CAST_DISTANCE_STEP_WRAPS, getDistanceStepScale, type SwimMeasurement } from './stepScales';

type DistanceUnit = 'wraps' | LengthUnit;

// The first cast of a swim starts on round values of the displayed units.
const FIRST_DISTANCES: Record<DistanceUnit, number> = { wraps: 10, m: 30, ft: 100 };
const FIRST_DEPTHS_M: Record<LengthUnit, number> = { m: 2, ft: 6 / FEET_PER_METRE };

/** The displayed advance per unit of castAdvanceWraps. Each product is a whole number of steps. */
const ADVANCE_FACTORS: Record<DistanceUnit, number> = { wraps: 1, m: 1, ft: 4 };

/** The fields of a reading that Cast entry edits. */
export type CastValues = Pick<
  Reading,
  'angleDeg' | 'wraps' | 'depthM' | 'bottom' | 'sinkDurationSeconds'
>;

export interface NextCast extends CastValues {
  /** The end of WRAPS_RANGE that the advance was clamped to, or null. */
  distanceLimit: StepResult['limit'];
}

interface CastSettings {
  lengthUnit: LengthUnit;
  castAdvanceWraps: number;
}

function getDistanceUnit(distanceMode: DistanceMode, lengthUnit: LengthUnit): DistanceUnit {
  return distanceMode === 'wraps' ? 'wraps' : lengthUnit;
}

/** The cast that follows `lastReading` along its line, or the first cast when it is null. */
export function getNextCast(
  lastReading: CastValues | null,
  swim: SwimMeasurement,
  { lengthUnit, castAdvanceWraps }: CastSettings,
): NextCast {
  const unit = getDistanceUnit(swim.distanceMode, lengthUnit);
  const { step, displayFactor } = getDistanceStepScale(swim, lengthUnit, CAST_DISTANCE_STEP_WRAPS);
  if (lastReading === null) {
    return {
      angleDeg: 0,
      wraps: FIRST_DISTANCES[unit] / displayFactor,
      depthM: FIRST_DEPTHS_M[lengthUnit],
      bottom: 'silt',
      sinkDurationSeconds: null,
      distanceLimit: null,
    };
  }

  const stepCount = (castAdvanceWraps * ADVANCE_FACTORS[unit]) / step;
  const distance = applySteps(lastReading.wraps * displayFactor, stepCount, step, {
    min: WRAPS_RANGE.min * displayFactor,
    max: WRAPS_RANGE.max * displayFactor,
  });
  return {
    angleDeg: lastReading.angleDeg,
    wraps: clampToRange(distance.value / displayFactor, WRAPS_RANGE),
    depthM: lastReading.depthM,
    bottom: lastReading.bottom,
    sinkDurationSeconds: null,
    distanceLimit: distance.limit,
  };
}

/** "+1 wrap", "−½ m" or "+4 ft". */
export function formatCastAdvance(
  distanceMode: DistanceMode,
  { lengthUnit, castAdvanceWraps }: CastSettings,
): string {
  const unit = getDistanceUnit(distanceMode, lengthUnit);
  const magnitude = Math.abs(castAdvanceWraps) * ADVANCE_FACTORS[unit];
  const sign = castAdvanceWraps < 0 ? '−' : '+';
  const unitText = unit === 'wraps' && magnitude <= 1 ? 'wrap' : unit;
  return `${sign}${magnitude === 0.5 ? '½' : magnitude} ${unitText}`;
}
