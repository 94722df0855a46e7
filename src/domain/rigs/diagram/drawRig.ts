import { drawBed, getBedTopY } from './drawBed';
import type { Figure, Vector } from './figure';
import { layOutRig, type RigLayout } from './layOutRig';
import type { Rectangle } from './paths';
import { resolveRigParts, type DrawableRig } from './resolveRigParts';

export interface RigFormat {
  aspectRatio: number;
  /** The least distance from the tackle to the edge of the view. */
  margin: number;
  /** Scales the hooklink and leader to suit `aspectRatio`, so that the tackle stays large. */
  lineScale: number;
}

export const DIAGRAM_FORMAT: RigFormat = { aspectRatio: 2.3, margin: 12, lineScale: 1 };
export const COMPACT_DIAGRAM_FORMAT: RigFormat = { aspectRatio: 3.5, margin: 6, lineScale: 1.5 };
export const THUMBNAIL_FORMAT: RigFormat = { aspectRatio: 1.5, margin: 9, lineScale: 0.25 };

export interface RigDrawing {
  viewBox: Rectangle;
  bedFigures: Figure[];
  layout: RigLayout;
}

/** The share of the spare height that goes above the tackle, as water. */
const WATER_SHARE = 0.75;

function fitViewBox(points: Vector[], { aspectRatio, margin }: RigFormat): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const minX = Math.min(...xValues) - margin;
  const minY = Math.min(...yValues) - margin;
  const contentWidth = Math.max(...xValues) + margin - minX;
  const contentHeight = Math.max(...yValues) + margin - minY;
  const width = Math.max(contentWidth, contentHeight * aspectRatio);
  const height = width / aspectRatio;
  return {
    x: minX - (width - contentWidth) / 2,
    y: minY - (height - contentHeight) * WATER_SHARE,
    width,
    height,
  };
}

/** Composes the picture of `rig` on the lake bed from the rig's own components. */
export function drawRig(rig: DrawableRig, format: RigFormat): RigDrawing {
  const parts = resolveRigParts(rig);
  const layout = layOutRig(parts, format.lineScale);
  const { leader } = layout.anchors;
  const topLeft = {
    x: leader.x * format.lineScale,
    y: Math.min(leader.y, getBedTopY(parts.bottom)),
  };
  const viewBox = fitViewBox([topLeft, ...layout.extent], format);
  return { viewBox, layout, bedFigures: drawBed(parts.bottom, viewBox) };
}
