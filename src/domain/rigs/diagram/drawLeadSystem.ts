import type { LeadSystem } from '../tackle';
import {
  fillPath,
  offsetVector,
  strokePath,
  transformFigures,
  transformVector,
  type Figure,
  type Transform,
  type Vector,
} from './figure';
import { drawBead, drawRing, drawShadow, drawSleeve, drawSwivel, SWIVEL_LENGTH } from './fittings';
import { LEAD_BODIES } from './leadBodies';
import { createCurvePath, createLinePath, repeatPath } from './paths';
import type { RigParts } from './resolveRigParts';

interface PositionedBody {
  figures: Figure[];
  centre: Vector;
  top: Vector;
  end: Vector;
  /** Points that the view must contain. */
  extent: Vector[];
}

export interface LeadAssembly {
  figures: Figure[];
  body: PositionedBody;
  hooklinkStart: Vector;
  /** A point on the main line or leader, left of every fitting. */
  lineAnchor: Vector;
}

/** The main line lies behind the hooklink, which is higher in the picture. */
const LINE_Y = -18;
const LINE_END: Vector = { x: 0, y: LINE_Y };
const LINE_ANCHOR: Vector = { x: -16, y: LINE_Y };

function drawBody(parts: RigParts, position: Transform): PositionedBody {
  const { figures, length, topY, bottomY } = LEAD_BODIES[parts.leadType];
  const transform = { ...position, scale: parts.leadScale };
  const [centre, top, bottom] = [0, topY, bottomY].map((y) =>
    transformVector({ x: 0.58 * length, y }, transform),
  );
  const end = transformVector({ x: length, y: 0 }, transform);
  return {
    figures: [
      drawShadow(bottom, 0.46 * length * parts.leadScale),
      transformFigures(figures, transform),
    ],
    centre,
    top,
    end,
    extent: [top, bottom, end],
  };
}

function drawLine(path: string, { hasLeader }: RigParts): Figure[] {
  if (!hasLeader) return [strokePath(path, 'mainLine', 1.3)];
  return [
    strokePath(path, 'leader', 2.8),
    strokePath(path, 'shadow', 2.8, { dashArray: [2, 3.5], opacity: 0.35 }),
  ];
}

/** The main line or leader, from `endX` along the bed and then up towards the rod. */
function drawMainLine(endX: number, parts: RigParts): Figure[] {
  return drawLine(`M${endX} ${LINE_Y}H-24q-120 0 -400 -70`, parts);
}

function drawLeadClip(parts: RigParts): LeadAssembly {
  const body = drawBody(parts, { x: 35, y: LINE_Y + 13, angleDeg: -17, isMirrored: true });
  const figures = [
    ...body.figures,
    ...drawMainLine(0, parts),
    drawSwivel({ x: 43, y: LINE_Y }),
    drawRing({ x: 37, y: LINE_Y + 10.5 }, 3.4),
    strokePath(repeatPath('m47 3q0 5.4 -6 5.4q-7 0 -14 -5', [LINE_END]), 'plastic', 2.4),
    fillPath(
      repeatPath('m26 -3.4l14 -1h10q2 0 2 2v4.8q0 2 -2 2h-6l-18 -2z', [LINE_END]),
      'plastic',
    ),
    drawSleeve(LINE_END),
  ];
  return { figures, body, hooklinkStart: { x: 60, y: LINE_Y }, lineAnchor: LINE_ANCHOR };
}

function drawInline(parts: RigParts): LeadAssembly {
  const body = drawBody(parts, { x: 22, y: LINE_Y });
  const figures = [
    ...drawMainLine(0, parts),
    drawSwivel(offsetVector(body.end, -9, 0)),
    drawSleeve({ ...LINE_END, scale: 0.84 }),
    ...body.figures,
  ];
  return { figures, body, hooklinkStart: offsetVector(body.end, 8, 0), lineAnchor: LINE_ANCHOR };
}

function drawRunning(parts: RigParts): LeadAssembly {
  const link = { x: 45, y: LINE_Y + 4, angleDeg: 128 };
  const linkEnd = transformVector({ x: SWIVEL_LENGTH, y: 0 }, link);
  const body = drawBody(parts, { ...linkEnd, angleDeg: -10, isMirrored: true });
  const figures = [
    ...body.figures,
    ...drawMainLine(62, parts),
    drawSwivel(link),
    drawRing({ x: 46, y: LINE_Y + 1 }, 5),
    drawSwivel({ x: 61, y: LINE_Y }),
    ...drawBead({ x: 59, y: LINE_Y }, 5),
  ];
  return { figures, body, hooklinkStart: { x: 78, y: LINE_Y }, lineAnchor: LINE_ANCHOR };
}

function drawPaternoster(parts: RigParts): LeadAssembly {
  const junction = { x: 20, y: -50 };
  const linkEnd = { x: 36, y: -6 };
  const body = drawBody(parts, { ...offsetVector(linkEnd, 3, 2), angleDeg: 10 });
  const linkPath = createCurvePath([junction, { x: 24, y: -34 }, { x: 24, y: -16 }, linkEnd]);
  const figures = [
    ...body.figures,
    ...drawLine(createLinePath(junction, offsetVector(junction, -400, -120)), parts),
    strokePath(linkPath, 'mainLine', 1.6),
    drawRing(offsetVector(linkEnd, 1, 1), 2.6),
    drawSwivel({ ...junction, angleDeg: 4 }),
    ...drawBead(junction, 3.4),
  ];
  return {
    figures,
    body,
    hooklinkStart: offsetVector(junction, SWIVEL_LENGTH, 1),
    lineAnchor: offsetVector(junction, -30, -9),
  };
}

/** A leader that ends at the lead, `leadDistance` beyond two beads either side of `ringX`. */
export function drawBeadedLeader(
  parts: RigParts,
  ringX: number,
  leadDistance: number,
): LeadAssembly {
  const leadX = ringX + leadDistance;
  const body = drawBody(parts, { x: leadX, y: LINE_Y });
  const figures = [
    ...drawMainLine(leadX, parts),
    ...body.figures,
    drawSleeve({ x: leadX - 20, y: LINE_Y, scale: 0.8 }),
    ...drawBead({ x: ringX - 12, y: LINE_Y }),
    ...drawBead({ x: ringX + 10, y: LINE_Y }),
  ];
  return { figures, body, hooklinkStart: { x: ringX, y: LINE_Y }, lineAnchor: LINE_ANCHOR };
}

function drawHelicopter(parts: RigParts): LeadAssembly {
  const leader = drawBeadedLeader(parts, 14, 34);
  const swivel = { ...offsetVector(leader.hooklinkStart, 1, 3), angleDeg: 62 };
  return {
    ...leader,
    figures: [...leader.figures, drawRing(leader.hooklinkStart, 4), drawSwivel(swivel)],
    hooklinkStart: transformVector({ x: SWIVEL_LENGTH, y: 0 }, swivel),
  };
}

const DRAW_FUNCTIONS: Record<LeadSystem, (parts: RigParts) => LeadAssembly> = {
  lead_clip: drawLeadClip,
  helicopter: drawHelicopter,
  inline: drawInline,
  running: drawRunning,
  paternoster: drawPaternoster,
};

export function drawLeadSystem(parts: RigParts): LeadAssembly {
  return DRAW_FUNCTIONS[parts.leadSystem](parts);
}
