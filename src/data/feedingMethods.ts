import type { FeedingMethod } from '../domain/entries/feedingEntry';
import type { Discipline } from '../domain/session/session';

export const FEEDING_METHOD_LABELS: Record<FeedingMethod, string> = {
  spod: 'Spod',
  spomb: 'Spomb',
  pva: 'PVA',
  throwing_stick: 'Throwing stick',
  catapult: 'Catapult',
  method_feeder: 'Method feeder',
  cage_feeder: 'Cage feeder',
  bait_boat: 'Bait boat',
  hand: 'By hand',
  other: 'Other',
};

/** What `feedCastCount` counts with each method. */
export const FEED_CAST_NOUNS: Record<FeedingMethod, { singular: string; plural: string }> = {
  spod: { singular: 'spod', plural: 'spods' },
  spomb: { singular: 'spomb', plural: 'spombs' },
  pva: { singular: 'PVA bag', plural: 'PVA bags' },
  throwing_stick: { singular: 'throw', plural: 'throws' },
  catapult: { singular: 'pouch', plural: 'pouches' },
  method_feeder: { singular: 'method feeder', plural: 'method feeders' },
  cage_feeder: { singular: 'cage feeder', plural: 'cage feeders' },
  bait_boat: { singular: 'boat load', plural: 'boat loads' },
  hand: { singular: 'handful', plural: 'handfuls' },
  other: { singular: 'cast', plural: 'casts' },
};

/** Every method, the likeliest for the discipline first. */
export const FEEDING_METHODS_BY_DISCIPLINE: Record<Discipline, readonly FeedingMethod[]> = {
  carp: [
    'spomb',
    'spod',
    'pva',
    'catapult',
    'throwing_stick',
    'bait_boat',
    'hand',
    'method_feeder',
    'cage_feeder',
    'other',
  ],
  feeder: [
    'cage_feeder',
    'method_feeder',
    'catapult',
    'hand',
    'pva',
    'spomb',
    'spod',
    'throwing_stick',
    'bait_boat',
    'other',
  ],
};
