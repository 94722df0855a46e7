import { SPECIES_LABELS } from '../../data/species';
import type { SpeciesCount } from '../../domain/session/countSpecies';

/** "12 bream, 3 F1" */
export function describeSpeciesCounts(speciesCounts: readonly SpeciesCount[]): string {
  return speciesCounts
    .map(({ species, fishCount }) => {
      const label = SPECIES_LABELS[species];
      return `${fishCount} ${species === 'f1' ? label : label.toLowerCase()}`;
    })
    .join(', ');
}
