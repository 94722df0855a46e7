import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';

/** A read-only label and value, for a RowGroup. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible gap="lg" style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text variant="bodyStrong" align="right" style={layoutStyles.fill}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
