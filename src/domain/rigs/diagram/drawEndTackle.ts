import type { RigPattern } from '../rigComponents';
import { BAITS, type BaitName } from './baits';
import { drawBaitMount, type MountName } from './drawBaitMount';
import {
  offsetVector,
  ORIGIN,
  strokePath,
  transformFigures,
  transformVector,
  type Figure,
  type Transform,
  type Vector,
} from './figure';
import { drawSwivel, SWIVEL_LENGTH } from './fittings';
import { drawHook, HOOK_SHAPES } from './hooks';
import { HOOK_SECTIONS, type HookSectionName } from './hookSections';
import { createLinePath } from './paths';
import type { RigParts } from './resolveRigParts';

export interface EndTackle {
  figure: Figure;
  anchors: { section: Vector; hookTop: Vector; hookPoint: Vector; bait: Vector };
  /** Points that the view must contain. */
  extent: Vector[];
}

interface EndTackleStyle {
  mount: MountName;
  section: HookSectionName;
  bait: BaitName;
}

const TETHER_LENGTH = 11;
const FLOSS_LENGTH = 3;
const HAIR_GAP = 6;
const FEEDER_BAIT_SCALE = 0.62;

const PATTERN_STYLES: Partial<Record<RigPattern, Partial<EndTackleStyle>>> = {
  blowback: { mount: 'ring' },
  ronnie: { mount: 'swivel', section: 'spinner' },
  german: { mount: 'swivel' },
  multi: { mount: 'd_loop', section: 'loop' },
  hinged_stiff: { mount: 'd_loop', section: 'stiff' },
  chod: { mount: 'd_loop', section: 'stiff' },
};

function getStyle({ pattern, presentation, isCarpRig }: RigParts): EndTackleStyle {
  const isPopUp = presentation === 'pop_up';
  if (pattern === 'zig' && isPopUp) return { mount: 'aligner', section: 'none', bait: 'foam' };
  if (!isCarpRig && presentation === 'bottom_bait') {
    return pattern === 'method' || pattern === 'hybrid'
      ? { mount: 'hair', section: 'none', bait: 'pellet' }
      : { mount: 'direct', section: 'none', bait: 'maggots' };
  }
  const section = isPopUp ? 'counterweight' : 'none';
  return { mount: 'hair', section, bait: presentation, ...PATTERN_STYLES[pattern] };
}

/** A bait on a hair lies beyond `bend` unless it is a pop-up; any other floats above `attachment`. */
function getBaitTransform(
  { mount, bait }: EndTackleStyle,
  attachment: Transform,
  bend: Vector,
): Transform {
  if (mount === 'aligner' || mount === 'direct') return attachment;
  if (bait !== 'pop_up' && (mount === 'hair' || mount === 'ring'))
    return { x: bend.x + HAIR_GAP, y: -3, angleDeg: bait === 'wafter' ? -18 : 0 };
  const angleDeg = bait === 'pop_up' ? -92 : -52;
  const tetherLength = mount === 'd_loop' ? FLOSS_LENGTH : TETHER_LENGTH;
  return { ...transformVector({ x: tetherLength, y: 0 }, { ...attachment, angleDeg }), angleDeg };
}

/** Draws the hook section, the hook and the bait from the end of the hooklink, at `transform`. */
export function drawEndTackle(parts: RigParts, transform: Transform): EndTackle {
  const style = getStyle(parts);
  const isLifted = parts.presentation === 'pop_up';
  const section = HOOK_SECTIONS[style.section];
  const sectionTransform = { ...ORIGIN, angleDeg: isLifted ? section.liftedAngleDeg : 0 };

  const hook = HOOK_SHAPES[parts.hookShape];
  const eye = transformVector(section.end, sectionTransform);
  const angleDeg = isLifted ? section.liftedHookAngleDeg : 0;
  const hookTransform = { ...eye, angleDeg, scale: parts.hookScale };
  const bend = transformVector(hook.bend, hookTransform);
  const point = transformVector(hook.point, hookTransform);
  const mount = drawBaitMount(
    style.mount,
    hook,
    style.section === 'stiff' ? 'stiffLink' : 'hooklink',
  );
  const attachment = transformVector(mount.attachment, hookTransform);

  const bait = BAITS[style.bait];
  const scale = parts.isCarpRig || style.bait === 'maggots' ? 1 : FEEDER_BAIT_SCALE;
  const baitTransform = { ...getBaitTransform(style, { ...attachment, angleDeg }, bend), scale };
  const baitCentre = transformVector(bait.centre, baitTransform);
  const baitRadius = bait.radius * scale;
  const tether =
    style.mount === 'swivel'
      ? drawSwivel({ ...baitTransform, ...attachment, scale: TETHER_LENGTH / SWIVEL_LENGTH })
      : strokePath(createLinePath(attachment, baitTransform), 'hooklink', 1.2);

  const figures = [
    transformFigures(section.figures, sectionTransform),
    tether,
    transformFigures([...drawHook(hook, parts.hookBarb), ...mount.figures], hookTransform),
    transformFigures(bait.figures, baitTransform),
  ];
  const extent = [
    ORIGIN,
    bend,
    point,
    offsetVector(baitCentre, -baitRadius, -baitRadius),
    offsetVector(baitCentre, baitRadius, baitRadius),
  ];
  return {
    figure: transformFigures(figures, transform),
    anchors: {
      section: transformVector({ x: -7, y: eye.y * 0.6 }, transform),
      hookTop: transformVector(
        isLifted ? bend : transformVector(hook.shank, hookTransform),
        transform,
      ),
      hookPoint: transformVector(point, transform),
      bait: transformVector(baitCentre, transform),
    },
    extent: extent.map((vector) => transformVector(vector, transform)),
  };
}
