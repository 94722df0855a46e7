import type { Discipline } from '../domain/session/session';

export type TextComponentName = 'hookPattern' | 'hooklink' | 'leader';

export const COMMON_TACKLE_NAMES: Record<Discipline, Record<TextComponentName, string[]>> = {
  carp: {
    hookPattern: ['Wide gape', 'Curve shank', 'Long shank', 'Out-turned eye'],
    hooklink: ['Coated braid', 'Soft braid', 'Fluorocarbon', 'Stiff boom', 'Mono'],
    leader: ['Lead-free leader', 'Rig tubing', 'Fluorocarbon leader'],
  },
  feeder: {
    hookPattern: ['Fine wire', 'Wide gape', 'Long shank'],
    hooklink: ['Mono', 'Fluorocarbon'],
    leader: ['Shock leader', 'Feeder gum'],
  },
};
