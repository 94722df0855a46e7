import { RADIANS_PER_DEGREE, type Point } from '../geometry/position';
import { clampToRange, type Range } from '../numbers/range';
import { VERTICAL_EXAGGERATION_RANGE } from '../settings/settings';

type Orbit = { yawRad: number; pitchRad: number };

export const INITIAL_ORBIT: Orbit = {
  yawRad: 14 * RADIANS_PER_DEGREE,
  pitchRad: 46 * RADIANS_PER_DEGREE,
};
/** From almost level with the water to almost overhead. */
export const PITCH_RANGE_RAD: Range = { min: 8 * RADIANS_PER_DEGREE, max: 88 * RADIANS_PER_DEGREE };

/** The deepest point is drawn at this fraction of the map's radius. */
const DRAWN_DEPTH_FRACTION = 0.25;

/** A camera that looks at `target`, in a space whose +z is up and whose water surface is z = 0. */
export interface OrbitCamera extends Orbit {
  target: readonly [xM: number, yM: number, zM: number];
  distanceM: number;
}

export function getAutomaticExaggeration(radiusM: number, maxDepthM: number): number {
  return clampToRange(
    Math.round((DRAWN_DEPTH_FRACTION * radiusM) / maxDepthM),
    VERTICAL_EXAGGERATION_RANGE,
  );
}

export function getCameraPosition({
  target,
  distanceM,
  yawRad,
  pitchRad,
}: OrbitCamera): [number, number, number] {
  const horizontalM = distanceM * Math.cos(pitchRad);
  return [
    target[0] + horizontalM * Math.sin(yawRad),
    target[1] - horizontalM * Math.cos(yawRad),
    target[2] + distanceM * Math.sin(pitchRad),
  ];
}

/** Returns the perspective projection onto the plane through `camera.target` that faces the camera. */
export function createPerspective({ target, distanceM, yawRad, pitchRad }: OrbitCamera) {
  const [sinYaw, cosYaw] = [Math.sin(yawRad), Math.cos(yawRad)];
  const [sinPitch, cosPitch] = [Math.sin(pitchRad), Math.cos(pitchRad)];
  return function projectToPlane({ xM, yM }: Point, zM: number): Point {
    const offsetXM = xM - target[0];
    const offsetYM = yM - target[1];
    const offsetZM = zM - target[2];
    const aheadM = offsetYM * cosYaw - offsetXM * sinYaw;
    const magnification = distanceM / (distanceM + aheadM * cosPitch - offsetZM * sinPitch);
    return {
      xM: (offsetXM * cosYaw + offsetYM * sinYaw) * magnification,
      yM: (aheadM * sinPitch + offsetZM * cosPitch) * magnification,
    };
  };
}
