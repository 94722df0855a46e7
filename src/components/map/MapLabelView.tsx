import { StyleSheet, View } from 'react-native';

import { MAP_COLORS, RADII, SPACING } from '../../constants/theme';
import type { MapLabel } from '../../domain/map/layOutAnnotations';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layout';
import { Text } from '../ui/Text';

export function MapLabelView({ label: { kind, text, box } }: { label: MapLabel }) {
  const { colors } = useTheme();
  const { color, backgroundColor } = {
    hotspot: { color: MAP_COLORS.light, backgroundColor: MAP_COLORS.dark },
    rod: { color: MAP_COLORS.dark, backgroundColor: MAP_COLORS.hotspot },
    depth: { color: MAP_COLORS.light, backgroundColor: MAP_COLORS.labelBackground },
    landmark: { color: colors.textMuted, backgroundColor: colors.background },
    ring: { color: colors.textMuted, backgroundColor: colors.background },
    swim: { color: colors.primary, backgroundColor: colors.background },
  }[kind];

  return (
    <View
      style={[
        styles.label,
        kind === 'hotspot' && styles.hotspotLabel,
        {
          left: box.x - box.width / 2,
          top: box.y - box.height / 2,
          width: box.width,
          height: box.height,
          backgroundColor,
        },
      ]}
    >
      {kind === 'landmark' && <Icon name="triangle" size={SPACING.md} color="textMuted" />}
      {/* The layout reserved a box for this font size. */}
      <Text
        variant="caption"
        allowFontScaling={false}
        numberOfLines={1}
        style={[layoutStyles.shrink, { color }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.pill,
  },
  hotspotLabel: { paddingHorizontal: SPACING.xs },
});
