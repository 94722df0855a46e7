import { clampToRange, type Range } from '../numbers/range';
import { LENGTH_DISPLAY_UNITS, type LengthUnit } from '../units/units';
import type { Swim } from '../venues/swim';

export const CAST_ANGLE_STEP_DEG = 5;
export const CAST_DISTANCE_STEP_WRAPS = 0.5;

const STEP_COUNT_TOLERANCE = 1e-6;
const DEPTH_STEPS: Record<LengthUnit, number> = { m: 0.1, ft: 0.5 };
const LENGTH_MODE_DISTANCE_STEPS: Record<LengthUnit, number> = { m: 0.5, ft: 1 };

export type SwimMeasurement = Pick<Swim, 'wrapLengthM' | 'distanceMode'>;

interface StepScale {
  /** In the displayed unit. */
  step: number;
  /** displayed value = stored value × displayFactor */
  displayFactor: number;
}

/** For a depth stored in metres. */
export function getDepthStepScale(lengthUnit: LengthUnit): StepScale {
  return { step: DEPTH_STEPS[lengthUnit], displayFactor: LENGTH_DISPLAY_UNITS[lengthUnit].factor };
}

/** For a distance stored in wraps. `stepWraps` applies when `swim.distanceMode` is 'wraps'. */
export function getDistanceStepScale(
  swim: SwimMeasurement,
  lengthUnit: LengthUnit,
  stepWraps: number,
): StepScale {
  if (swim.distanceMode === 'wraps') return { step: stepWraps, displayFactor: 1 };
  return {
    step: LENGTH_MODE_DISTANCE_STEPS[lengthUnit],
    displayFactor: swim.wrapLengthM * LENGTH_DISPLAY_UNITS[lengthUnit].factor,
  };
}

/**
 * The stored value that a stepper steps from. When `displayedValue` is a multiple of `step` it
 * replaces `value`; otherwise the first step up from 2.97 m, shown as 3.0, would change no digit.
 */
export function snapToDisplayedStep(
  value: number,
  displayedValue: number,
  { step, displayFactor }: StepScale,
  range: Range,
): number {
  const stepCount = displayedValue / step;
  const isMultipleOfStep = Math.abs(stepCount - Math.round(stepCount)) < STEP_COUNT_TOLERANCE;
  if (!isMultipleOfStep || value === range.min || value === range.max) return value;
  return clampToRange(displayedValue / displayFactor, range);
}
