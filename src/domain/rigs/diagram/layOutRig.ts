import { clampToRange, type Range } from '../../numbers/range';
import { drawCruisingCarp } from './drawCruisingCarp';
import { drawEndTackle, type EndTackle } from './drawEndTackle';
import { drawHooklink, drawHooklinkFittings } from './drawHooklink';
import { drawBeadedLeader, drawLeadSystem, type LeadAssembly } from './drawLeadSystem';
import { drawPvaBag, PVA_BAG_LENGTH } from './drawPvaBag';
import { offsetVector, type Figure, type Transform, type Vector } from './figure';
import { sampleCurve, type Curve } from './paths';
import type { RigParts } from './resolveRigParts';

export const PART_NAMES = ['leader', 'lead', 'hooklink', 'hook', 'bait'] as const;
export type PartName = (typeof PART_NAMES)[number];

export interface RigLayout {
  figures: Figure[];
  /** Where the callout of each part ends. */
  anchors: Record<PartName, Vector>;
  /** Points that the view must contain. */
  extent: Vector[];
  /** The parts that a callout reaches from above without crossing another. The rest go below. */
  topParts: PartName[];
}

/** A longer hooklink does not fold back onto a method or hybrid feeder. */
const MAX_FOLDED_HOOKLINK_CM = 16;
const HOOKLINK_SPAN_RANGE: Range = { min: 50, max: 200 };
const HOOKLINK_SPAN_PER_LOG_CM = 39;

/** Hooklinks range from 5 cm to several metres, so the drawn length is logarithmic. */
function getHooklinkSpan({ hooklinkLengthCm }: RigParts): number {
  return clampToRange(HOOKLINK_SPAN_PER_LOG_CM * Math.log(hooklinkLengthCm), HOOKLINK_SPAN_RANGE);
}

/** `hooklink` is null when the end tackle is attached directly to the leader. */
function combineParts(
  parts: RigParts,
  lead: LeadAssembly,
  hooklink: Curve | null,
  endTackle: EndTackle,
  topParts: PartName[],
): RigLayout {
  const { section, hookTop, hookPoint, bait } = endTackle.anchors;
  const anchors = {
    leader: lead.lineAnchor,
    lead: lead.body.centre,
    hooklink: hooklink ? sampleCurve(hooklink, 0.5) : section,
    hook: topParts.includes('hook') ? hookTop : hookPoint,
    bait,
  };
  return {
    figures: [
      ...lead.figures,
      ...(hooklink ? drawHooklink(hooklink, parts) : []),
      endTackle.figure,
    ],
    anchors,
    extent: [lead.hooklinkStart, anchors.hooklink, ...lead.body.extent, ...endTackle.extent],
    topParts,
  };
}

function addPvaBag(layout: RigLayout, transform: Transform): RigLayout {
  const { contents, film, extent } = drawPvaBag(transform);
  return {
    ...layout,
    figures: [contents, ...layout.figures, film],
    extent: [...layout.extent, ...extent],
  };
}

/** The hooklink lies along the bed, away from the lead; on a helicopter it passes in front of it. */
function layOutExtended(parts: RigParts, lineScale: number): RigLayout {
  const lead = drawLeadSystem(parts);
  const start = lead.hooklinkStart;
  const isHelicopter = parts.leadSystem === 'helicopter';
  const span = Math.max(lineScale * getHooklinkSpan(parts), lead.body.end.x + 22 - start.x);
  const end = { x: start.x + span, y: isHelicopter ? 12 : 0 };
  const slack = parts.isHooklinkStiff ? 0 : 0.1 * span;
  const startControl = offsetVector(start, 0.35 * span, isHelicopter ? 16 : 8 - slack);
  const curve: Curve = [start, startControl, offsetVector(end, -0.4 * span, slack), end];
  const topParts: PartName[] = ['leader', isHelicopter ? 'lead' : 'hooklink', 'bait'];
  const layout = combineParts(parts, lead, curve, drawEndTackle(parts, end), topParts);
  layout.figures.push(...drawHooklinkFittings(curve, parts));
  // Room for the label directly below a lifted hook; a slanted callout would merge with its point.
  if (parts.presentation === 'pop_up')
    layout.extent.push(offsetVector(layout.anchors.hook, 44 * lineScale, 0));
  return parts.pattern === 'solid_pva_bag' ? addPvaBag(layout, offsetVector(end, -20, 0)) : layout;
}

/** The hooklink folds back, so that the hookbait sits on top of the inline lead or feeder. */
function layOutFolded(parts: RigParts): RigLayout {
  const lead = drawLeadSystem(parts);
  const isBag = parts.pattern === 'solid_pva_bag';
  const start = lead.hooklinkStart;
  const isPopUp = parts.presentation === 'pop_up';
  const restingEnd = offsetVector(lead.body.top, isBag ? 42 : 28, isBag ? -18 : -2);
  const end = isPopUp ? offsetVector(lead.body.top, 12, 0) : restingEnd;
  const curve: Curve = [
    start,
    offsetVector(start, 24, 2),
    { x: start.x + (isBag ? 40 : 22), y: end.y },
    end,
  ];
  const endTackle = drawEndTackle(parts, {
    ...end,
    isMirrored: !isPopUp,
    scale: isPopUp ? 0.56 : 0.7,
  });
  const layout = combineParts(parts, lead, curve, endTackle, ['bait', 'hook']);
  layout.anchors.hooklink = sampleCurve(curve, 0.22);
  if (!isBag) return layout;
  const scale = Math.max(1, sampleCurve(curve, 0.5).x / PVA_BAG_LENGTH);
  return addPvaBag(layout, { x: 10, y: start.y, scale });
}

/** The stiff section stands on the leader itself, well above the lead. */
function layOutChod(parts: RigParts, lineScale: number): RigLayout {
  const lead = drawBeadedLeader(parts, 20 + 85 * lineScale, 36 + 65 * lineScale);
  const endTackle = drawEndTackle(parts, lead.hooklinkStart);
  return combineParts(parts, lead, null, endTackle, ['hooklink', 'bait', 'hook']);
}

/** The hooklink rises from the lead to a hookbait in mid-water. */
function layOutZig(parts: RigParts, lineScale: number): RigLayout {
  const lead = drawLeadSystem(parts);
  const start = lead.hooklinkStart;
  const rise = getHooklinkSpan(parts) * (0.3 + 0.16 * Math.min(1, lineScale));
  const end = { x: Math.max(start.x + 44, lead.body.end.x + 26), y: Math.min(start.y, -24) - rise };
  const curve: Curve = [start, { x: end.x, y: start.y }, offsetVector(end, -8, 0.6 * rise), end];
  const endTackle = drawEndTackle(parts, end);
  const layout = combineParts(parts, lead, curve, endTackle, ['bait', 'hook']);
  const carp = drawCruisingCarp(offsetVector(end, -34, -10));
  return { ...layout, figures: [carp, ...layout.figures] };
}

/** Arranges `parts` as they fish. `lineScale` scales the length of the lines, but not the tackle. */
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
