import {
  offsetVector,
  ORIGIN,
  strokePath,
  transformVector,
  type Figure,
  type PaintName,
  type Vector,
} from './figure';
import { drawBead, drawRing } from './fittings';
import type { HookShape } from './hooks';
import { createLinePath } from './paths';

/** How the bait is attached to the hook. */
export type MountName = 'hair' | 'ring' | 'swivel' | 'd_loop' | 'aligner' | 'direct';

interface BaitMount {
  /** In the hook's coordinates, like `attachment`. */
  figures: Figure[];
  /** Where the bait or its tether starts. */
  attachment: Vector;
}

export function drawBaitMount(mount: MountName, hook: HookShape, linkPaint: PaintName): BaitMount {
  const shankTop = offsetVector(hook.shank, 0, -2);
  const knot = [
    strokePath(hook.knotPath, linkPaint, 4.6),
    strokePath(hook.knotPath, 'shadow', 4.6, { dashArray: [0.6, 1.5], opacity: 0.45 }),
  ];
  const tubeEnd = transformVector({ x: 5, y: 0 }, { ...ORIGIN, angleDeg: hook.eyeAngleDeg });
  const shrinkTube = strokePath(createLinePath(tubeEnd, ORIGIN) + hook.knotPath, 'rubber', 6.4);

  switch (mount) {
    case 'hair':
      return { figures: [drawHairAlongShank(hook), ...knot], attachment: shankTop };
    case 'ring':
      return {
        figures: [drawHairAlongShank(hook), shrinkTube, drawRing(shankTop, 4)],
        attachment: offsetVector(shankTop, 1, -3.6),
      };
    case 'swivel':
      return {
        figures: [shrinkTube, ...drawBead(offsetVector(hook.shank, 5, 0.5), 3)],
        attachment: hook.shank,
      };
    case 'd_loop':
      return {
        figures: [
          strokePath('M22 -1.4C22 -12 -1 -12 -2 -3', linkPaint, 1.5),
          ...knot,
          drawRing({ x: 19.5, y: -7.5 }, 2.6),
        ],
        attachment: { x: 21.5, y: -9 },
      };
    case 'aligner':
      return {
        figures: [strokePath(createLinePath({ x: -6, y: 1 }, hook.shank), 'redMaggot', 4.8)],
        attachment: shankTop,
      };
    case 'direct':
      return { figures: knot, attachment: hook.bend };
  }
}

function drawHairAlongShank({ shank }: HookShape): Figure {
  return strokePath(
    createLinePath({ x: 10, y: shank.y - 1 }, offsetVector(shank, 0, -2)),
    'hooklink',
    1.3,
  );
}
