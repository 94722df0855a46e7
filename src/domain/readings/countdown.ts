import { object } from 'yup';

import type { StepResult } from '../numbers/applySteps';
import { clampToRange, isInRange } from '../numbers/range';
import { SINK_RATE_RANGE_M_PER_SECOND } from '../settings/settings';
import { MS_PER_SECOND } from '../time/timestamp';
import { FEET_PER_METRE, type DisplayUnit, type LengthUnit } from '../units/units';
import { defineNumber, defineOptionalNumber } from '../validation/fields';
import { DEPTH_RANGE_M, SINK_DURATION_RANGE_SECONDS } from './reading';

/** A shorter press is a tap, not a count-down. */
const MIN_HOLD_DURATION_MS = 250;

export const SINK_RATE_DISPLAY_UNITS: Record<LengthUnit, DisplayUnit> = {
  m: { symbol: 'm/s', factor: 1, maxFractionDigits: 2 },
  ft: { symbol: 'ft/s', factor: FEET_PER_METRE, maxFractionDigits: 2 },
};

/** Only sinkRateMPerSecond is stored; the other fields are one way to derive it. */
export const calibrationSchema = object({
  knownDepthM: defineOptionalNumber(DEPTH_RANGE_M),
  sinkDurationSeconds: defineOptionalNumber(SINK_DURATION_RANGE_SECONDS),
  sinkRateMPerSecond: defineNumber(SINK_RATE_RANGE_M_PER_SECOND).required(
    'Time a cast to a known depth, or type the rate',
  ),
});

/** Returns null when `holdDurationMs` is under MIN_HOLD_DURATION_MS. */
export function getSinkDurationSeconds(holdDurationMs: number): number | null {
  if (holdDurationMs < MIN_HOLD_DURATION_MS) return null;
  return clampToRange(holdDurationMs / MS_PER_SECOND, SINK_DURATION_RANGE_SECONDS);
}

/** `depthLimit` is the end of DEPTH_RANGE_M that `depthM` was clamped to, or null. */
export function getCountdownDepth(
  sinkDurationSeconds: number,
  sinkRateMPerSecond: number,
): { depthM: number; depthLimit: StepResult['limit'] } {
  const depthM = sinkDurationSeconds * sinkRateMPerSecond;
  if (isInRange(depthM, DEPTH_RANGE_M)) return { depthM, depthLimit: null };
  const depthLimit = depthM > DEPTH_RANGE_M.max ? 'max' : 'min';
  return { depthM: DEPTH_RANGE_M[depthLimit], depthLimit };
}

/** Returns null unless both values are present and `knownDepthM` is within DEPTH_RANGE_M. */
export function getSinkRateMPerSecond(
  knownDepthM: number | null,
  sinkDurationSeconds: number | null,
): number | null {
  if (knownDepthM === null || sinkDurationSeconds === null) return null;
  return isInRange(knownDepthM, DEPTH_RANGE_M) ? knownDepthM / sinkDurationSeconds : null;
}
