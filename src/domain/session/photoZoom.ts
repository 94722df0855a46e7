import type { ScreenPoint, Size } from '../map/viewport';

// Gesture callbacks call these functions on the UI thread, so each is a worklet.
// Coordinates are in dp from the centre of the frame.

/** The photo is scaled about its centre, which then lies at (x, y). */
type PhotoTransform = Record<'scale' | 'x' | 'y', number>;

export const FITTED_TRANSFORM: PhotoTransform = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Changes the scale, within its range, and keeps the part of the photo at `focus` stationary. */
export function zoomPhoto(
  transform: PhotoTransform,
  scale: number,
  focus: ScreenPoint,
): PhotoTransform {
  'worklet';
  const clampedScale = Math.min(MAX_SCALE, Math.max(1, scale));
  const ratio = clampedScale / transform.scale;
  return {
    scale: clampedScale,
    x: focus.x + (transform.x - focus.x) * ratio,
    y: focus.y + (transform.y - focus.y) * ratio,
  };
}

function clampOffset(offset: number, photoLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = (photoLength - frameLength) / 2;
  return maxOffset > 0 ? Math.min(maxOffset, Math.max(-maxOffset, offset)) : 0;
}

/** Centres the photo on an axis where it fits `frame`, and otherwise keeps the frame covered. */
export function constrainPhoto(
  { scale, x, y }: PhotoTransform,
  frame: Size,
  aspectRatio: number,
): PhotoTransform {
  'worklet';
  const photoWidth = scale * Math.min(frame.width, frame.height * aspectRatio);
  return {
    scale,
    x: clampOffset(x, photoWidth, frame.width),
    y: clampOffset(y, photoWidth / aspectRatio, frame.height),
  };
}
