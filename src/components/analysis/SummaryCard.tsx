import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { SPECIES_LABELS } from '../../data/species';
import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import { SPECIES } from '../../domain/catches/catch';
import { inflectNoun } from '../../domain/text/formatCount';
import { formatOptionalWeight } from '../../domain/units/formatWeight';
import { openCatchList } from '../../hooks/openCatchList';
import { useSetting } from '../../hooks/useSetting';
import type { Overview } from '../../services/analysis/getOverview';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layout';
import { RowGroup } from '../ui/RowGroup';
import { StatStrip } from '../ui/StatStrip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function SummaryCard({ overview, filter }: { overview: Overview; filter: AnalysisFilter }) {
  const { fishCount, weighedFishCount, heaviestCatches, sessionCounts } = overview;
  const weightUnit = useSetting('weightUnit');
  const heaviestCatch = heaviestCatches.at(0);
  const speciesNames = heaviestCatches.map(({ species }) => SPECIES_LABELS[species]).join(', ');
  const sampleText = heaviestCatch
    ? `${speciesNames} · best of ${weighedFishCount} weighed`
    : 'No fish weighed';
  return (
    <RowGroup>
      <StatStrip
        stats={[
          { label: 'Fish', value: String(fishCount) },
          {
            label: 'Heaviest',
            value: formatOptionalWeight(heaviestCatch?.weightKg ?? null, weightUnit),
          },
          {
            label: inflectNoun(sessionCounts.length, 'Session'),
            value: String(sessionCounts.length),
          },
        ]}
      />
      <Touchable
        aria-label={sampleText}
        onPress={() =>
          openCatchList('All catches', filter, { dimension: 'species', values: [...SPECIES] })
        }
        style={[layoutStyles.row, styles.sampleRow]}
      >
        <Icon
          name={heaviestCatch ? 'trophy-outline' : 'fish'}
          size={SIZES.iconSmall}
          color="highlight"
        />
        <Text variant="secondary" color="textMuted" style={layoutStyles.fill}>
          {sampleText}
        </Text>
        <Icon name="chevron-right" size={SIZES.iconSmall} color="textMuted" />
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  sampleRow: {
    minHeight: SIZES.touchTarget,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
