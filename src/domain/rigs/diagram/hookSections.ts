import { strokePath, type Figure, type Vector } from './figure';
import { drawPutty, drawRing, drawSwivel } from './fittings';

export type HookSectionName = 'none' | 'counterweight' | 'spinner' | 'loop' | 'stiff';

/** The part between the end of the hooklink, at the origin, and the hook's eye. */
interface HookSection {
  figures: Figure[];
  end: Vector;
  /** The direction of the section when a pop-up lifts it; otherwise it lies along +x. */
  liftedAngleDeg: number;
  /** The direction of the hook's shank when a pop-up lifts it. */
  liftedHookAngleDeg: number;
}

export const HOOK_SECTIONS: Record<HookSectionName, HookSection> = {
  none: { figures: [], end: { x: 3, y: 0 }, liftedAngleDeg: -80, liftedHookAngleDeg: -72 },
  counterweight: {
    figures: [strokePath('M0 0H18', 'hooklink', 2), drawPutty({ x: 2, y: 0, scale: 0.9 })],
    end: { x: 20, y: 0 },
    liftedAngleDeg: -80,
    liftedHookAngleDeg: -66,
  },
  spinner: {
    figures: [drawRing({ x: 1, y: 0 }, 4), drawSwivel({ x: 3, y: 0 })],
    end: { x: 25, y: 0 },
    liftedAngleDeg: -74,
    liftedHookAngleDeg: -52,
  },
  loop: {
    figures: [
      strokePath('M2 0Q13 -4.4 25 0Q13 4.4 2 0', 'hooklink', 1.6),
      drawPutty({ x: 1, y: 0, scale: 0.95 }),
    ],
    end: { x: 27, y: 1 },
    liftedAngleDeg: -80,
    liftedHookAngleDeg: -60,
  },
  stiff: {
    figures: [
      drawRing({ x: 0, y: 0 }, 4),
      strokePath('M18 0Q36 -7 49 6', 'stiffLink', 2),
      drawSwivel({ x: 2, y: 0 }),
      drawPutty({ x: 10.5, y: 0, scale: 0.7 }),
    ],
    end: { x: 50, y: 10 },
    liftedAngleDeg: -98,
    liftedHookAngleDeg: -42,
  },
};
