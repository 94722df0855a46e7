import { clampToRange } from '../../numbers/range';
import type { RigDrawing } from './drawRig';
import { strokePath, type Figure, type Vector } from './figure';
import { PART_NAMES, type PartName } from './layOutRig';
import { createLinePath } from './paths';

// Widths and offsets here are fractions of the picture's width. A row holds at most three labels.
export const LABEL_WIDTH = 1 / 3;
const CALLOUT_STROKE_WIDTH = 0.0027;

export interface LabelSlot {
  partName: PartName;
  /** From the previous label, or from the left edge. */
  marginLeft: number;
  /** The line from the label to its part. */
  callout: Figure;
}

/** Moves ascending label `centres` apart, so that no label overlaps another or an edge. */
function separateCentres(centres: number[]): number[] {
  // Without the width of the preceding labels, two labels overlap only where offsets descend.
  const offsets = centres.map((centre, index) => centre - (index + 0.5) * LABEL_WIDTH);
  const offsetRange = { min: 0, max: 1 - centres.length * LABEL_WIDTH };
  return offsets.map((_, index) => {
    const offset =
      (Math.max(...offsets.slice(0, index + 1)) + Math.min(...offsets.slice(index))) / 2;
    return clampToRange(offset, offsetRange) + (index + 0.5) * LABEL_WIDTH;
  });
}

/** Runs vertically from `start`, then at 45° or flatter to `anchor`. */
function createCalloutPath(start: Vector, anchor: Vector): string {
  const height = anchor.y - start.y;
  const diagonalHeight = Math.min(Math.abs(anchor.x - start.x), 0.8 * Math.abs(height));
  const corner = { x: start.x, y: anchor.y - Math.sign(height) * diagonalHeight };
  return createLinePath(start, corner, anchor);
}

/** Positions the labels of one `row` as near to their parts as they fit, left to right. */
export function layOutLabels(
  { viewBox, layout }: RigDrawing,
  row: 'top' | 'bottom',
  hasLeader: boolean,
): LabelSlot[] {
  const { anchors, topParts } = layout;
  const partNames = PART_NAMES.filter((partName) => hasLeader || partName !== 'leader')
    .filter((partName) => topParts.includes(partName) === (row === 'top'))
    .sort((a, b) => anchors[a].x - anchors[b].x);
  const centres = separateCentres(
    partNames.map((partName) => (anchors[partName].x - viewBox.x) / viewBox.width),
  );
  const y = row === 'top' ? viewBox.y : viewBox.y + viewBox.height;
  return partNames.map((partName, index) => {
    const previousEdge = index === 0 ? 0 : centres[index - 1] + LABEL_WIDTH / 2;
    const path = createCalloutPath(
      { x: viewBox.x + centres[index] * viewBox.width, y },
      anchors[partName],
    );
    return {
      partName,
      marginLeft: centres[index] - LABEL_WIDTH / 2 - previousEdge,
      callout: strokePath(path, 'callout', CALLOUT_STROKE_WIDTH * viewBox.width, { opacity: 0.5 }),
    };
  });
}
