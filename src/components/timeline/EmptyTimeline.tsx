import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';

/** Lower than an EmptyState, because it shares a small screen with the hero and the buttons. */
export function EmptyTimeline({ hint }: { hint: string }) {
  return (
    <Column gap="xs" style={styles.container}>
      <Icon name="timeline-text-outline" size={SIZES.iconLarge} color="primary" />
      <Text role="heading" variant="heading" align="center">
        Nothing logged yet
      </Text>
      <Text variant="secondary" color="textMuted" align="center">
        {hint}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.lg,
  },
});
