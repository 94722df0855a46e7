import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; 'aria-label'?: string; icon?: IconName; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="label" color="textMuted" style={layoutStyles.fill}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" isCompact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  // The touch target extends into the gaps around the header.
  action: { marginVertical: -SPACING.md, paddingHorizontal: SPACING.xs },
});
