import { offsetVector, strokePath, type Figure, type PaintName, type Vector } from './figure';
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
  const shrinkTube = strokePath(`M-5 1.6L2 -0.6${hook.knotPath}`, 'rubber', 5.6);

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
          strokePath('M13 -2C20 -15 -1 -16 -3 -2', linkPaint, 1.7),
          ...knot,
          drawRing({ x: 13.5, y: -11.5 }, 2.8),
        ],
        attachment: { x: 15.5, y: -13.5 },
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
