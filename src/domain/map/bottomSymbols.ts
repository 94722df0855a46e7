import type { BottomType } from '../readings/reading';
import type { ScreenPoint } from './viewport';

type Outline = readonly (readonly [x: number, y: number])[];

/** Alternates between `radii`, starting at the top. */
function createRadialOutline(vertexCount: number, radii: readonly number[]): Outline {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    const radius = radii[index % radii.length];
    return [radius * Math.sin(angleRad), -radius * Math.cos(angleRad)];
  });
}

/** Polygons of about unit radius, with y pointing down. */
export const BOTTOM_SYMBOL_OUTLINES: Record<BottomType, Outline> = {
  silt: createRadialOutline(14, [0.95]),
  // prettier-ignore
  clay: [[-0.85, -0.85], [0.85, -0.85], [0.85, 0.85], [-0.85, 0.85]],
  gravel: createRadialOutline(4, [1.3, 0.9]),
  sand: createRadialOutline(10, [1.4, 0.62]),
  // prettier-ignore
  weed: [[0, -0.45], [0.75, -1.1], [1.2, -0.55], [0.36, 0.2], [0.36, 1.15], [-0.36, 1.15], [-0.36, 0.2], [-1.2, -0.55], [-0.75, -1.1]],
  // prettier-ignore
  rock: [[0, -1.1], [1.15, 0.9], [-1.15, 0.9]],
};

/** SVG path data with the symbol of `bottom` at each of `centres`. */
export function getBottomSymbolsPath(
  bottom: BottomType,
  centres: readonly ScreenPoint[],
  radius: number,
): string {
  const outline = BOTTOM_SYMBOL_OUTLINES[bottom];
  const relativeMoves = outline.map(([x, y], index) => {
    const [previousX, previousY] = outline[index - 1] ?? [0, 0];
    return `${((x - previousX) * radius).toFixed(2)} ${((y - previousY) * radius).toFixed(2)}`;
  });
  const symbolPath = `m${relativeMoves.join('l')}z`;
  return centres.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}${symbolPath}`).join('');
}

export function getBottomSymbolPath(
  bottom: BottomType,
  x: number,
  y: number,
  radius: number,
): string {
  return getBottomSymbolsPath(bottom, [{ x, y }], radius);
}
