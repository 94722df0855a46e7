import { isTallyWithoutDetails, type Species } from '../catches/catch';
import type { EntryDraft } from '../entries/EntryDraft';
import type { Timeline, TimelineEntry } from '../entries/timeline';
import { getCatchSetup } from '../rods/getCatchSetup';
import type { RodState } from '../rods/getRodState';

const PAD_SPECIES_COUNT = 5;

/** An unweighed, released catch with the set-up of `rod`. */
export function createTallyDraft(species: Species, rod: RodState): EntryDraft {
  return {
    ...getCatchSetup(rod),
    kind: 'catch',
    species,
    rodNo: rod.rodNo,
    weightKg: null,
    released: true,
    isTallied: true,
  };
}

/** Counts tallied and weighed catches alike. */
export function countCatches(timeline: Timeline, species: readonly Species[]): number {
  return timeline.filter((entry) => entry.kind === 'catch' && species.includes(entry.species))
    .length;
}

/**
 * The species that have a button on the pad: initially the first of `rankedSpecies`. Any other
 * tallied species takes over the last unused button, so a used button never changes its index.
 */
export function listPadSpecies(timeline: Timeline, rankedSpecies: readonly Species[]): Species[] {
  const padSpecies = rankedSpecies.slice(0, PAD_SPECIES_COUNT);
  const talliedSpecies = new Set<Species>();
  for (const entry of timeline) {
    if (entry.kind !== 'catch' || !entry.isTallied) continue;
    talliedSpecies.add(entry.species);
    if (padSpecies.includes(entry.species)) continue;
    const unusedSpecies = padSpecies.filter((species) => !talliedSpecies.has(species)).at(-1);
    if (unusedSpecies) padSpecies[padSpecies.indexOf(unusedSpecies)] = entry.species;
  }
  return padSpecies;
}

/**
 * Returns the latest entry when it is a cast or a tallied catch, otherwise null.
 * An entry that has since been given a weight, a photo or a note is not undoable.
 */
export function findUndoableEntry(timeline: Timeline): TimelineEntry | null {
  const entry = timeline.at(-1);
  if (entry?.kind === 'rod') return entry.type === 'cast' && entry.note === null ? entry : null;
  return entry?.kind === 'catch' && isTallyWithoutDetails(entry) ? entry : null;
}
