import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { RADII, SPACING, type AccentName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  accent?: AccentName;
  icon?: IconName;
}

/** An inline message. The `danger` accent marks an error. */
export function Notice({ message, accent = 'primary', icon }: NoticeProps) {
  const { colors } = useTheme();
  const isError = accent === 'danger';

  // iOS does not implement aria-live.
  useEffect(() => {
    if (isError && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <Row
      accessible
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      gap="md"
      style={[styles.notice, { backgroundColor: colors[`${accent}Tint`] }]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        color={accent}
      />
      <Text variant="secondary" style={layoutStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, borderRadius: RADII.control } });
