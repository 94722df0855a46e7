import type { PolarPosition } from '../geometry/position';
import type { BottomType } from '../readings/reading';

/** Two readings of one depth, each with ±0.1 m of noise, differ by less than this. */
export const NOISE_TOLERANCE_M = 0.25;
/** Between two 0.1 m steps, so that a measured 0.4 m qualifies whatever its rounding error. */
export const MIN_FEATURE_HEIGHT_M = 0.38;
/** Samples further apart than this are unrelated: the map is blank halfway between them. */
export const NEIGHBOURHOOD_RADIUS_M = 60;

export type ReliefFeatureType = 'ridge' | 'depression' | 'slope_base' | 'hard_substrate';

/** The position, `depthM` and `bottom` are those of a reading. */
export interface ReliefFeature extends PolarPosition {
  type: ReliefFeatureType;
  depthM: number;
  bottom: BottomType;
  /** The depth difference to the surrounding bed or the top of the slope; 0 for `hard_substrate`. */
  heightM: number;
}

/** A feature at `samples[sampleIndex]`. */
export interface Detection extends Pick<ReliefFeature, 'type' | 'heightM'> {
  sampleIndex: number;
}
