import type { Species } from '../catches/catch';
import { groupBy } from '../collections/groupBy';
import type { Timeline } from '../entries/timeline';

export interface SpeciesCount {
  species: Species;
  fishCount: number;
}

/** The most numerous species first. */
export function countSpecies(timeline: Timeline): SpeciesCount[] {
  const catches = timeline.filter((entry) => entry.kind === 'catch');
  return [...groupBy(catches, ({ species }) => species)]
    .map(([species, group]) => ({ species, fishCount: group.length }))
    .sort((a, b) => b.fishCount - a.fishCount);
}
