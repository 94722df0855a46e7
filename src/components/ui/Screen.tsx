import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SIZES } from '../../constants/theme';
import { navigateBack } from '../../hooks/navigateBack';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  /** The control at the right of the header. */
  headerAction?: ReactNode;
  children: ReactNode;
}

export interface StackScreenProps extends TabScreenProps {
  subtitle?: string;
  /** Buttons, pinned in a row at the bottom. */
  footer?: ReactNode;
}

/** The background and safe-area padding, without a header. */
export function Screen({ hasTabBar, children }: { hasTabBar?: boolean; children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        layoutStyles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      {children}
    </View>
  );
}

export function TabScreen({ title, headerAction, children }: TabScreenProps) {
  return (
    <Screen hasTabBar>
      <Row style={styles.header}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={layoutStyles.fill}
        >
          {title}
        </Text>
        {headerAction}
      </Row>
      {children}
    </Screen>
  );
}

export function StackScreen({ title, subtitle, headerAction, footer, children }: StackScreenProps) {
  const { colors } = useTheme();
  return (
    <Screen>
      <Row style={styles.header}>
        <IconButton icon="chevron-left" label="Back" onPress={navigateBack} />
        <View style={layoutStyles.fill}>
          <Text role="heading" variant="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted" align="center" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.headerAction}>{headerAction}</View>
      </Row>
      <View style={layoutStyles.fill}>{children}</View>
      {footer && <Row style={[layoutStyles.footer, { borderColor: colors.border }]}>{footer}</Row>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.header, paddingHorizontal: GUTTER },
  headerAction: { minWidth: SIZES.touchTarget },
});
