import { clampToRange, type Range } from './range';
import { removeRoundingError } from './removeRoundingError';

/** A value within this fraction of a step from a multiple of the step counts as that multiple. */
const STEP_TOLERANCE = 1e-6;

export interface StepResult {
  value: number;
  /** The end of the range that the value was clamped to, or null. */
  limit: keyof Range | null;
}

/**
 * Moves `value` by `stepCount` multiples of `step` and clamps it to `range`.
 * A value between two multiples reaches the next multiple with its first step.
 */
export function applySteps(
  value: number,
  stepCount: number,
  step: number,
  range: Range,
): StepResult {
  if (stepCount === 0) return { value, limit: null };
  const startIndex =
    stepCount > 0
      ? Math.floor(value / step + STEP_TOLERANCE)
      : Math.ceil(value / step - STEP_TOLERANCE);
  const target = removeRoundingError((startIndex + stepCount) * step);
  const clamped = clampToRange(target, range);
  if (clamped === target) return { value: target, limit: null };
  return { value: clamped, limit: clamped === range.max ? 'max' : 'min' };
}
