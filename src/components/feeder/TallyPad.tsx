import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { SPECIES_BY_DISCIPLINE, SPECIES_LABELS } from '../../data/species';
import type { Species } from '../../domain/catches/catch';
import type { Timeline } from '../../domain/entries/timeline';
import { countCatches, listPadSpecies } from '../../domain/feeder/tally';
import { getShortSpeciesLabel } from '../catches/getShortSpeciesLabel';
import { layoutStyles } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { TallyButton } from './TallyButton';

interface TallyPadProps {
  timeline: Timeline;
  onTally: (species: Species) => void;
}

export function TallyPad({ timeline, onTally }: TallyPadProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rankedSpecies = SPECIES_BY_DISCIPLINE.feeder;
  const padSpecies = listPadSpecies(timeline, rankedSpecies);
  const sheetSpecies = rankedSpecies.filter((species) => !padSpecies.includes(species));

  function renderButton(species: Species) {
    const count = countCatches(timeline, [species]);
    return (
      <TallyButton
        key={species}
        aria-label={`Tally ${SPECIES_LABELS[species]}: ${count}`}
        label={getShortSpeciesLabel(species)}
        count={count}
        onPress={() => {
          setIsSheetOpen(false);
          onTally(species);
        }}
      />
    );
  }

  return (
    <View style={[styles.grid, layoutStyles.fill]}>
      {padSpecies.map(renderButton)}
      <TallyButton
        aria-label="More species"
        label="More"
        count={countCatches(timeline, sheetSpecies) || null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Tally a fish" onClose={() => setIsSheetOpen(false)}>
          <View style={styles.grid}>{sheetSpecies.map(renderButton)}</View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
