import type { Species } from '../catches/catch';
import type { Timeline } from '../entries/timeline';

export interface SpeciesCount {
  species: Species;
  fishCount: number;
}

/** The most numerous species first. */
export function countSpecies(timeline: Timeline): SpeciesCount[] {
  const countsBySpecies = new Map<Species, number>();
  for (const entry of timeline) {
    if (entry.kind !== 'catch') continue;
    countsBySpecies.set(entry.species, (countsBySpecies.get(entry.species) ?? 0) + 1);
  }
  return [...countsBySpecies]
    .map(([species, fishCount]) => ({ species, fishCount }))
    .sort((a, b) => b.fishCount - a.fishCount);
}
