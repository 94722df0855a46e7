import { SPECIES, type Species } from '../domain/catches/catch';
import type { Discipline } from '../domain/session/session';

export const SPECIES_LABELS: Record<Species, string> = {
  common: 'Common carp',
  mirror: 'Mirror carp',
  leather: 'Leather carp',
  grass: 'Grass carp',
  bream: 'Bream',
  roach: 'Roach',
  rudd: 'Rudd',
  tench: 'Tench',
  crucian: 'Crucian',
  f1: 'F1',
  barbel: 'Barbel',
  chub: 'Chub',
  ide: 'Ide',
  other: 'Other',
};

/** Every species, the likeliest for the discipline first. */
export const SPECIES_BY_DISCIPLINE: Record<Discipline, readonly Species[]> = {
  carp: SPECIES,
  feeder: [
    'bream',
    'roach',
    'f1',
    'tench',
    'rudd',
    'crucian',
    'ide',
    'chub',
    'barbel',
    'common',
    'mirror',
    'leather',
    'grass',
    'other',
  ],
};
