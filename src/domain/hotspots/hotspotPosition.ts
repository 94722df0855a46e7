import type { PolarPosition } from '../geometry/position';
import { getMedian } from '../numbers/getMedian';
import { getDistanceStepScale, type SwimMeasurement } from '../readings/stepScales';
import type { LengthUnit } from '../units/units';

export const HOTSPOT_ANGLE_STEP_DEG = 1;
export const HOTSPOT_DISTANCE_STEP_WRAPS = 0.25;

const UNSURVEYED_DEFAULT_WRAPS = 10;
/** A lead on a tight line swings back by about a third of the depth as it sinks. */
const SWING_BACK_PER_DEPTH = 1 / 3;

/** Rounds `position` to the steps of the Hotspot form, without clamping it. */
export function snapPosition(
  { angleDeg, wraps }: PolarPosition,
  swim: SwimMeasurement,
  lengthUnit: LengthUnit,
): PolarPosition {
  const { step, displayFactor } = getDistanceStepScale(
    swim,
    lengthUnit,
    HOTSPOT_DISTANCE_STEP_WRAPS,
  );
  return {
    angleDeg: Math.round(angleDeg / HOTSPOT_ANGLE_STEP_DEG) * HOTSPOT_ANGLE_STEP_DEG,
    wraps: (Math.round((wraps * displayFactor) / step) * step) / displayFactor,
  };
}

/** On the landmark line, at the median distance of `readings`. */
export function getDefaultPosition(readings: readonly PolarPosition[]): PolarPosition {
  const wrapCounts = readings.map(({ wraps }) => wraps);
  return {
    angleDeg: 0,
    wraps: readings.length > 0 ? getMedian(wrapCounts) : UNSURVEYED_DEFAULT_WRAPS,
  };
}

export function suggestRodClipWraps(wraps: number, depthM: number, wrapLengthM: number): number {
  return wraps + (depthM * SWING_BACK_PER_DEPTH) / wrapLengthM;
}
