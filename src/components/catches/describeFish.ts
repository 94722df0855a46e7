import { SPECIES_LABELS } from '../../data/species';
import type { Catch } from '../../domain/catches/catch';
import { formatWeight } from '../../domain/units/formatWeight';
import type { WeightUnit } from '../../domain/units/units';

/** "Mirror carp, 12.5 kg", or the species alone for an unweighed fish. */
export function describeFish({ species, weightKg }: Catch, weightUnit: WeightUnit): string {
  const label = SPECIES_LABELS[species];
  return weightKg === null ? label : `${label}, ${formatWeight(weightKg, weightUnit)}`;
}
