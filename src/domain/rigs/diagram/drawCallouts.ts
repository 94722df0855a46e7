import type { RigDrawing } from './drawRig';
import { fillPath, strokePath, type Figure, type Vector } from './figure';
import type { PartName } from './layOutRig';
import { createEllipsePath, createLinePath } from './paths';

/** As fractions of the view's width, so that a callout looks the same at any zoom. */
const LINE_WIDTH = 0.0025;
const DOT_RADIUS = 0.005;

/** Runs vertically from `start`, then at 45° or flatter to `anchor`. */
function createCalloutPath(start: Vector, anchor: Vector): string {
  const height = anchor.y - start.y;
  const diagonalHeight = Math.min(Math.abs(anchor.x - start.x), 0.8 * Math.abs(height));
  const corner = { x: start.x, y: anchor.y - Math.sign(height) * diagonalHeight };
  return createLinePath(start, corner, anchor);
}

/** The label of each column above and below the picture; null leaves a column empty. */
export type LabelRows = Record<'top' | 'bottom', (PartName | null)[]>;

export function getLabelRows({ layout }: RigDrawing, hasLeader: boolean): LabelRows {
  return { top: layout.topParts, bottom: [hasLeader ? 'leader' : null, layout.bottomPart] };
}

/** Draws a line to each part from the centre of its label's column, at the edge of the view. */
export function drawCallouts({ viewBox, layout }: RigDrawing, rows: LabelRows): Figure[] {
  function drawRow(partNames: (PartName | null)[], y: number): Figure[] {
    return partNames.flatMap((partName, index) => {
      if (partName === null) return [];
      const x = viewBox.x + (viewBox.width * (index + 0.5)) / partNames.length;
      const anchor = layout.anchors[partName];
      return [
        strokePath(createCalloutPath({ x, y }, anchor), 'callout', LINE_WIDTH * viewBox.width, {
          opacity: 0.55,
        }),
        fillPath(createEllipsePath(anchor, DOT_RADIUS * viewBox.width), 'callout'),
      ];
    });
  }
  return [...drawRow(rows.top, viewBox.y), ...drawRow(rows.bottom, viewBox.y + viewBox.height)];
}
