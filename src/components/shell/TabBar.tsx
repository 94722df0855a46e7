import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ActiveSessionBanner } from './ActiveSessionBanner';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Venues', icon: 'waves' },
  { routeName: 'session', label: 'Session', icon: 'timer-outline' },
  { routeName: 'analysis', label: 'Analysis', icon: 'chart-box-outline' },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const currentRouteName = state.routes[state.index].name;
  return (
    <View style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}>
      {currentRouteName !== 'session' && (
        <ActiveSessionBanner onPress={() => navigation.navigate('session')} />
      )}
      <View role="tablist" style={[styles.tabs, { borderColor: colors.border }]}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = routeName === currentRouteName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={icon} size={SPACING.xl} color={color} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.5}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderTopWidth: SIZES.border },
  tab: {
    flex: 1,
    minHeight: SIZES.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
  },
});
