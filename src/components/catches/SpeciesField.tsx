import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { SPECIES_BY_DISCIPLINE, SPECIES_LABELS } from '../../data/species';
import type { Catch } from '../../domain/catches/catch';
import type { Discipline } from '../../domain/session/session';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';

/** With the More chip these fill two rows, which fit above the keyboard at 360×640. */
const COLLAPSED_SPECIES_COUNT = 5;

export function SpeciesField({
  control,
  discipline,
}: {
  control: Control<Catch>;
  discipline: Discipline;
}) {
  const { field, fieldState } = useController({ control, name: 'species' });
  const [isExpanded, setIsExpanded] = useState(false);
  const allSpecies = SPECIES_BY_DISCIPLINE[discipline];
  if (!isExpanded && allSpecies.indexOf(field.value) >= COLLAPSED_SPECIES_COUNT)
    setIsExpanded(true);
  const visibleSpecies = isExpanded ? allSpecies : allSpecies.slice(0, COLLAPSED_SPECIES_COUNT);

  function expandSpecies() {
    Keyboard.dismiss();
    setIsExpanded(true);
  }

  return (
    <Field label="Species" error={fieldState.error?.message}>
      <ChipRow role="radiogroup" aria-label="Species">
        {visibleSpecies.map((species) => (
          <Chip
            key={species}
            role="radio"
            label={SPECIES_LABELS[species].replace(' carp', '')}
            aria-label={SPECIES_LABELS[species]}
            isSelected={species === field.value}
            onPress={() => field.onChange(species)}
            style={styles.chip}
          />
        ))}
        {!isExpanded && (
          <Chip
            label="More"
            aria-label="More species"
            trailingIcon="chevron-down"
            onPress={expandSpecies}
            style={styles.chip}
          />
        )}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({ chip: { minWidth: '31%', flexGrow: 1 } });
