import { clampToRange, type Range } from '../../numbers/range';
import { drawEndTackle, type EndTackle } from './drawEndTackle';
import { drawBeadedLeader, drawLeadSystem, type LeadAssembly } from './drawLeadSystem';
import { drawPvaBag, PVA_BAG_BOUNDS } from './drawPvaBag';
import {
  offsetVector,
  strokePath,
  transformVector,
  type Figure,
  type Transform,
  type Vector,
} from './figure';
import { drawPutty } from './fittings';
import { createCurvePath, getCurveMidpoint, repeatPath, type Curve } from './paths';
import type { RigParts } from './resolveRigParts';

export type PartName = 'leader' | 'lead' | 'hooklink' | 'hook' | 'bait';

export interface RigLayout {
  figures: Figure[];
  anchors: Record<PartName, Vector>;
  /** Points that the view must contain. */
  extent: Vector[];
  /** The parts labelled above the picture, left to right, chosen so that no callouts cross. */
  topParts: [PartName, PartName, PartName];
  /** The part labelled below the picture, beside the leader. */
  bottomPart: PartName;
}

/** A longer hooklink does not fold back onto a method or hybrid feeder. */
const MAX_FOLDED_HOOKLINK_CM = 15;
const HOOKLINK_SPAN_RANGE: Range = { min: 50, max: 190 };
const HOOKLINK_SPAN_PER_LOG_CM = 39;

/** Hooklinks range from 5 cm to several metres, so the drawn length is logarithmic. */
function getHooklinkSpan({ hooklinkLengthCm }: RigParts): number {
  return clampToRange(HOOKLINK_SPAN_PER_LOG_CM * Math.log(hooklinkLengthCm), HOOKLINK_SPAN_RANGE);
}

function drawHooklink(curve: Curve, parts: RigParts): Figure[] {
  const path = createCurvePath(curve);
  const line = strokePath(path, 'hooklink', parts.isCarpRig ? 2.2 : 1.5);
  if (!parts.isHooklinkBraided) return [line];
  return [line, { ...line, stroke: 'shadow', dashArray: [1.6, 3], opacity: 0.35 }];
}

function combineParts(
  lead: LeadAssembly,
  hooklink: Figure[],
  hooklinkAnchor: Vector,
  endTackle: EndTackle,
): RigLayout {
  const { hook, bait } = endTackle.anchors;
  return {
    figures: [...lead.figures, ...hooklink, endTackle.figure],
    anchors: {
      leader: lead.lineAnchor,
      lead: lead.body.centre,
      hooklink: hooklinkAnchor,
      hook,
      bait,
    },
    extent: [lead.lineAnchor, hooklinkAnchor, ...lead.body.extent, ...endTackle.extent],
    topParts: ['lead', 'hooklink', 'bait'],
    bottomPart: 'hook',
  };
}

function addPvaBag(layout: RigLayout, transform: Transform): RigLayout {
  const { contents, film } = drawPvaBag(transform);
  const corners = [
    PVA_BAG_BOUNDS,
    offsetVector(PVA_BAG_BOUNDS, PVA_BAG_BOUNDS.width, PVA_BAG_BOUNDS.height),
  ];
  return {
    ...layout,
    figures: [contents, ...layout.figures, film],
    extent: [...layout.extent, ...corners.map((corner) => transformVector(corner, transform))],
  };
}

/** The hooklink lies along the bed, away from the lead. */
function layOutExtended(parts: RigParts, lineScale: number): RigLayout {
  const lead = drawLeadSystem(parts);
  const start = lead.hooklinkStart;
  const isHelicopter = parts.leadSystem === 'helicopter';
  const endX = Math.max(start.x + lineScale * getHooklinkSpan(parts), lead.body.end.x + 22);
  const end = { x: endX, y: isHelicopter ? 12 : 0 };
  const span = end.x - start.x;
  const slack = parts.isHooklinkStiff ? 0 : 0.14 * span;
  const startControl = isHelicopter
    ? offsetVector(start, 10, 18)
    : offsetVector(start, 0.4 * span, 6 - slack);
  const curve: Curve = [start, startControl, offsetVector(end, -0.4 * span, slack), end];
  const midpoint = getCurveMidpoint(curve);
  const putty = parts.isCarpRig
    ? [drawPutty({ ...getCurveMidpoint(curve), scale: 0.85, angleDeg: isHelicopter ? 0 : 12 })]
    : [];
  const layout = combineParts(
    lead,
    [...drawHooklink(curve, parts), ...putty],
    midpoint,
    drawEndTackle(parts, end),
  );
  if (parts.pattern !== 'solid_pva_bag') return layout;
  return addPvaBag(layout, offsetVector(end, -16, 0));
}

/** The hooklink folds back, so that the hookbait sits on top of the inline lead or feeder. */
function layOutFolded(parts: RigParts): RigLayout {
  const lead = drawLeadSystem(parts);
  const isBag = parts.pattern === 'solid_pva_bag';
  const start = lead.hooklinkStart;
  const end = { x: start.x - (isBag ? -8 : 9), y: lead.body.top.y - (isBag ? 17 : 8) };
  const curve: Curve = [start, offsetVector(start, 28, 2), offsetVector(end, 30, 0), end];
  const endTackle = drawEndTackle(parts, { ...end, isMirrored: true, scale: isBag ? 0.7 : 0.85 });
  const layout: RigLayout = {
    ...combineParts(lead, drawHooklink(curve, parts), getCurveMidpoint(curve), endTackle),
    topParts: ['bait', 'hook', 'hooklink'],
    bottomPart: 'lead',
  };
  return isBag ? addPvaBag(layout, { x: 10, y: start.y }) : layout;
}

/** The stiff section stands on the leader itself, well above the lead. */
function layOutChod(parts: RigParts, lineScale: number): RigLayout {
  const lead = drawBeadedLeader(parts, 80 * lineScale, 36 + 80 * lineScale);
  const endTackle = drawEndTackle(parts, lead.hooklinkStart);
  return {
    ...combineParts(lead, [], endTackle.anchors.section, endTackle),
    topParts: ['hooklink', 'bait', 'hook'],
    bottomPart: 'lead',
  };
}

/** The hooklink rises from the lead to a hookbait below the surface. */
function layOutZig(parts: RigParts, lineScale: number): RigLayout {
  const lead = drawLeadSystem(parts);
  const start = lead.hooklinkStart;
  const end = { x: start.x + 30 + 30 * lineScale, y: -30 - 0.5 * getHooklinkSpan(parts) };
  const curve: Curve = [start, { x: end.x - 6, y: start.y }, offsetVector(end, -8, 60), end];
  const endTackle = drawEndTackle(parts, end);
  const layout = combineParts(lead, drawHooklink(curve, parts), getCurveMidpoint(curve), endTackle);
  const surfaceY = end.y - 58;
  const surfacePath = repeatPath('q10 -5 20 0t20 0'.repeat(24), [{ x: -400, y: surfaceY }]);
  return {
    ...layout,
    figures: [strokePath(surfacePath, 'ripple', 2), ...layout.figures],
    extent: [...layout.extent, { x: end.x, y: surfaceY + 4 }],
    topParts: ['hooklink', 'bait', 'hook'],
    bottomPart: 'lead',
  };
}

/** Arranges `parts` as they fish. `lineScale` below 1 shortens the lines, but not the tackle. */
export function layOutRig(parts: RigParts, lineScale: number): RigLayout {
  const { pattern, leadSystem, leadType, presentation, hooklinkLengthCm } = parts;
  if (presentation === 'pop_up') {
    if (pattern === 'zig') return layOutZig(parts, lineScale);
    if (pattern === 'chod' && leadSystem === 'helicopter') return layOutChod(parts, lineScale);
  }
  const isFlatFeeder = leadType === 'method_feeder' || leadType === 'hybrid_feeder';
  const isFoldable =
    pattern === 'solid_pva_bag' || (isFlatFeeder && hooklinkLengthCm <= MAX_FOLDED_HOOKLINK_CM);
  return leadSystem === 'inline' && isFoldable
    ? layOutFolded(parts)
    : layOutExtended(parts, lineScale);
}
