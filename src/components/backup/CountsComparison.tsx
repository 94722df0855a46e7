import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { DiaryCounts } from '../../domain/backup/diaryCounts';
import { layoutStyles, Row } from '../ui/layout';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const COMPARED_COUNTS: { name: keyof DiaryCounts; label: string }[] = [
  { name: 'venues', label: 'Venues' },
  { name: 'swims', label: 'Swims' },
  { name: 'readings', label: 'Readings' },
  { name: 'sessions', label: 'Sessions' },
  { name: 'catches', label: 'Catches' },
  { name: 'photos', label: 'Photos' },
];

interface CountsComparisonProps {
  backupCounts: DiaryCounts;
  deviceCounts: DiaryCounts;
}

/** Highlights each count that the import would reduce. */
export function CountsComparison({ backupCounts, deviceCounts }: CountsComparisonProps) {
  return (
    <RowGroup>
      <Row aria-hidden style={styles.row}>
        <Text variant="label" color="textMuted" style={layoutStyles.fill}>
          Diary
        </Text>
        <Text variant="label" color="primary" align="right" style={layoutStyles.fill}>
          Backup
        </Text>
        <Text variant="label" color="textMuted" align="right" style={layoutStyles.fill}>
          This phone
        </Text>
      </Row>
      {COMPARED_COUNTS.map(({ name, label }) => (
        <Row
          key={name}
          accessible
          role="group"
          aria-label={`${label}: ${backupCounts[name]} in the backup, ${deviceCounts[name]} on this phone`}
          style={styles.row}
        >
          <Text color="textMuted" style={layoutStyles.fill}>
            {label}
          </Text>
          <Text variant="heading" align="right" style={layoutStyles.fill}>
            {backupCounts[name]}
          </Text>
          <Text
            variant="heading"
            color={deviceCounts[name] > backupCounts[name] ? 'danger' : 'textMuted'}
            align="right"
            style={layoutStyles.fill}
          >
            {deviceCounts[name]}
          </Text>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
