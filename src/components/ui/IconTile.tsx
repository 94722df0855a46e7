import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, type AccentName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, accent = 'primary' }: { icon: IconName; accent?: AccentName }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${accent}Tint`] }]}>
      <Icon name={icon} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.tile,
    height: SIZES.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
});
