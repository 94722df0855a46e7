import { clampToRange, type Range } from '../numbers/range';
import type { ScreenPoint, Size, Viewport } from './viewport';

/** The angler's pan and zoom: screen point = fitted screen point × scale + (x, y). */
export type Zoom = { x: number; y: number; scale: number };

export const IDENTITY_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };
const SCALE_RANGE: Range = { min: 0.4, max: 12 };

/** Translates `zoom`, keeping the centre of the view on the fitted map. */
export function translateZoom(zoom: Zoom, offset: ScreenPoint, { width, height }: Size): Zoom {
  'worklet';
  return {
    scale: zoom.scale,
    x: clampToRange(zoom.x + offset.x, { min: width / 2 - width * zoom.scale, max: width / 2 }),
    y: clampToRange(zoom.y + offset.y, { min: height / 2 - height * zoom.scale, max: height / 2 }),
  };
}

/** Scales `zoom` by `factor`, keeping the content at `focus` in position. */
export function scaleZoom(zoom: Zoom, factor: number, focus: ScreenPoint): Zoom {
  'worklet';
  const scale = clampToRange(zoom.scale * factor, SCALE_RANGE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * ratio,
    y: focus.y + (zoom.y - focus.y) * ratio,
  };
}

export function invertZoom({ x, y, scale }: Zoom): Zoom {
  return { x: -x / scale, y: -y / scale, scale: 1 / scale };
}

export function applyZoom(viewport: Viewport, zoom: Zoom): Viewport {
  return {
    scale: viewport.scale * zoom.scale,
    x: viewport.x * zoom.scale + zoom.x,
    y: viewport.y * zoom.scale + zoom.y,
  };
}
