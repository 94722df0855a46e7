import type { ScreenPoint, Size } from './viewport';

/** A rectangle given by its centre. */
export type Box = ScreenPoint & Size;

export function isOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}

export function containsPoint(box: Box, point: ScreenPoint): boolean {
  return isOverlapping(box, { ...point, width: 0, height: 0 });
}

function isInside({ x, y, width, height }: Box, viewSize: Size): boolean {
  return (
    2 * x >= width &&
    2 * y >= height &&
    x + width / 2 <= viewSize.width &&
    y + height / 2 <= viewSize.height
  );
}

/** Greedy label layout: the earlier a box is reserved, the higher its priority. */
export function createLabelLayout(viewSize: Size) {
  const reservedBoxes: Box[] = [];
  return {
    reserveBox(box: Box): void {
      reservedBoxes.push(box);
    },

    /** Reserves `size` at the first of `centres` where it is in view and free, or returns null. */
    reserveFreeBox({ width, height }: Size, centres: readonly ScreenPoint[]): Box | null {
      for (const { x, y } of centres) {
        const box = { x, y, width, height };
        if (
          !isInside(box, viewSize) ||
          reservedBoxes.some((reserved) => isOverlapping(reserved, box))
        )
          continue;
        reservedBoxes.push(box);
        return box;
      }
      return null;
    },
  };
}
