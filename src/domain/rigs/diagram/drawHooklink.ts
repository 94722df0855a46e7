import { strokePath, transformFigures, type Figure } from './figure';
import { drawPutty, drawSleeve } from './fittings';
import { createCurvePath, sampleCurve, type Curve } from './paths';
import type { RigParts } from './resolveRigParts';

/** A shorter hooklink has no room for a sleeve and putty. */
const MIN_FITTED_SPAN = 85;

export function drawHooklink(curve: Curve, parts: RigParts): Figure[] {
  const line = strokePath(createCurvePath(curve), 'hooklink', parts.isCarpRig ? 2.2 : 1.4);
  if (!parts.isHooklinkBraided) return [line];
  return [line, { ...line, stroke: 'shadow', dashArray: [1.6, 3], opacity: 0.35 }];
}

/** The anti-tangle sleeve and the putty of a carp hooklink that lies on the bed. */
export function drawHooklinkFittings(curve: Curve, parts: RigParts): Figure[] {
  const [start, , , end] = curve;
  if (!parts.isCarpRig || end.x - start.x < MIN_FITTED_SPAN) return [];
  const sleeve = drawSleeve({ x: 11, y: 0, scale: 0.7, isMirrored: true });
  return [
    transformFigures([sleeve], sampleCurve(curve, 0.08)),
    drawPutty({ ...sampleCurve(curve, 0.68), scale: 0.85 }),
  ];
}
