import type { Discipline } from '../domain/session/session';

// Suggestions that follow the angler's own earlier values, the likeliest for the discipline first.

export const COMMON_BAITS: Record<Discipline, readonly string[]> = {
  carp: [
    'Boilie',
    'Pop-up',
    'Wafter',
    'Tiger nut',
    'Sweetcorn',
    'Pellet',
    'Maize',
    'Bread',
    'Luncheon meat',
    'Maggot',
    'Worm',
    'Caster',
  ],
  feeder: [
    'Maggot',
    'Caster',
    'Worm',
    'Sweetcorn',
    'Pellet',
    'Wafter',
    'Luncheon meat',
    'Bread',
    'Boilie',
    'Pop-up',
    'Maize',
    'Tiger nut',
  ],
};

export const COMMON_BAIT_SIZES: Record<Discipline, readonly string[]> = {
  carp: ['12 mm', '15 mm', '18 mm', '20 mm', '24 mm'],
  feeder: ['Single', 'Double', '6 mm', '8 mm', '10 mm'],
};

export const COMMON_FEEDS: Record<Discipline, readonly string[]> = {
  carp: ['Boilies', 'Pellets', 'Hemp', 'Sweetcorn', 'Particle mix', 'Tiger nuts', 'Groundbait'],
  feeder: [
    'Groundbait',
    'Micro pellets',
    'Casters',
    'Chopped worm',
    'Maggots',
    'Hemp',
    'Sweetcorn',
  ],
};
