import { SPECIES_LABELS } from '../../data/species';
import type { Species } from '../../domain/catches/catch';

/** "Mirror" for "Mirror carp", to fit a narrow button. */
export function getShortSpeciesLabel(species: Species): string {
  return SPECIES_LABELS[species].replace(' carp', '');
}
