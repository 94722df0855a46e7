import type { ScreenPoint, Size } from '../map/viewport';
import { scaleZoom, type Zoom } from '../map/zoom';
import { clampToRange, type Range } from '../numbers/range';

// Gesture callbacks call these functions on the UI thread, so each is a worklet.
// Coordinates are in dp from the centre of the frame; at scale 1 the photo fits the frame.

const SCALE_RANGE: Range = { min: 1, max: 6 };

/** Sets the scale, within its range, and keeps the part of the photo at `focus` stationary. */
export function zoomPhoto(zoom: Zoom, targetScale: number, focus: ScreenPoint): Zoom {
  'worklet';
  const scale = clampToRange(targetScale, SCALE_RANGE);
  // The product in scaleZoom can miss 1 by a rounding error.
  return { ...scaleZoom(zoom, scale / zoom.scale, focus), scale };
}

function clampOffset(offset: number, photoLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = (photoLength - frameLength) / 2;
  return maxOffset > 0 ? clampToRange(offset, { min: -maxOffset, max: maxOffset }) : 0;
}

/** Centres the photo on an axis where it fits `frame`, and otherwise keeps the frame covered. */
export function constrainPhoto({ scale, x, y }: Zoom, frame: Size, aspectRatio: number): Zoom {
  'worklet';
  const photoWidth = scale * Math.min(frame.width, frame.height * aspectRatio);
  return {
    scale,
    x: clampOffset(x, photoWidth, frame.width),
    y: clampOffset(y, photoWidth / aspectRatio, frame.height),
  };
}
