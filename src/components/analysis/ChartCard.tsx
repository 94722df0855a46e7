import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

interface ChartCardProps {
  title: string;
  subtitle?: string;
  /** The controls at the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, subtitle, action, children }: ChartCardProps) {
  return (
    <Card>
      <Row style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap' },
  titles: { flexGrow: 1, flexShrink: 1 },
  // The touch targets extend into the card's padding.
  action: { marginTop: -SPACING.xs },
});
