import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { AnalysisFilter } from '../../domain/analysis/analysisFilter';
import type { SetupDimension } from '../../domain/analysis/catchSelection';
import { listBestGroups, type CatchGroup } from '../../domain/analysis/groupTotals';
import { openCatchList } from '../../hooks/openCatchList';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SETUP_PRESENTATIONS } from './setupPresentations';

/** The characters of the `stat` variant that fit across half of a 360 dp screen. */
const MAX_LARGE_NAME_LENGTH = 11;
/** Longer names would take more than three lines, so their card takes the full width. */
const MAX_HALF_WIDTH_NAME_LENGTH = 30;

interface BestCardProps {
  dimension: SetupDimension;
  groups: readonly CatchGroup[];
  totalFishCount: number;
  filter: AnalysisFilter;
}

/** Names the value of `dimension` with the most fish, or all that tie for it. */
export function BestCard({ dimension, groups, totalFishCount, filter }: BestCardProps) {
  const title = `Best ${dimension}`;
  const heading = (
    <Text variant="label" color="textMuted">
      {title}
    </Text>
  );
  const bestGroups = listBestGroups(groups);
  if (bestGroups.length === 0) {
    return (
      <Card style={styles.card}>
        {heading}
        <Text variant="stat" color="textMuted">
          –
        </Text>
        <Text variant="secondary" color="textMuted">{`No ${dimension} logged`}</Text>
      </Card>
    );
  }

  const names = bestGroups.map(({ label }) => label).join(', ');
  const sample = `${bestGroups[0].fishCount} of ${totalFishCount} fish${bestGroups.length > 1 ? ' each' : ''}`;
  const values = bestGroups.flatMap((group) => group.values);
  return (
    <Card
      aria-label={`${title}: ${names}, ${sample}`}
      onPress={() => openCatchList(names, filter, { dimension, values })}
      style={[styles.card, names.length > MAX_HALF_WIDTH_NAME_LENGTH && styles.fullWidth]}
    >
      {heading}
      <Text
        variant={names.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'stat'}
        color={SETUP_PRESENTATIONS[dimension].accent}
      >
        {names}
      </Text>
      <Text variant="secondary" color="textMuted">
        {sample}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    gap: 0,
    paddingVertical: SPACING.md,
  },
  fullWidth: { flexBasis: '100%' },
});
