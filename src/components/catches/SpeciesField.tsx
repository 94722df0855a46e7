import type { Control } from 'react-hook-form';

import { SPECIES_BY_DISCIPLINE, SPECIES_LABELS } from '../../data/species';
import type { Catch } from '../../domain/catches/catch';
import type { Discipline } from '../../domain/session/session';
import { RankedChipField } from '../form/RankedChipField';
import { getShortSpeciesLabel } from './getShortSpeciesLabel';

/** Short labels in three columns keep the likeliest species above the keyboard at 360×640. */
export function SpeciesField({
  control,
  discipline,
}: {
  control: Control<Catch>;
  discipline: Discipline;
}) {
  const options = SPECIES_BY_DISCIPLINE[discipline].map((species) => ({
    value: species,
    label: getShortSpeciesLabel(species),
    'aria-label': SPECIES_LABELS[species],
  }));
  return (
    <RankedChipField
      control={control}
      name="species"
      label="Species"
      options={options}
      columnCount={3}
      expandLabel="More species"
    />
  );
}
