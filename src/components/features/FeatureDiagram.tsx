import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BOTTOM_COLORS, DEPTH_RAMP, MAP_COLORS, RADII, SIZES } from '../../constants/theme';
import type { ReliefFeature, ReliefFeatureType } from '../../domain/features/reliefFeature';

/** In a 56×56 view box: the bed from left to right, the part that is the feature, and its spot. */
const SECTIONS: Record<ReliefFeatureType, { bed: string; feature: string; x: number; y: number }> =
  {
    ridge: {
      bed: 'M0 47H4C16 47 18 28 28 28S40 47 52 47H56',
      feature: 'M17 37.5C20 32.5 23 28 28 28S36 32.5 39 37.5',
      x: 28,
      y: 28,
    },
    depression: {
      bed: 'M0 28H4C16 28 18 47 28 47S40 28 52 28H56',
      feature: 'M17 37.5C20 42.5 23 47 28 47S36 42.5 39 37.5',
      x: 28,
      y: 47,
    },
    slope_base: {
      bed: 'M0 22H8C22 22 20 46 34 46H56',
      feature: 'M24 40C26 43.5 29 46 34 46H44',
      x: 34,
      y: 46,
    },
    hard_substrate: { bed: 'M0 41H56', feature: 'M17 41H39', x: 28, y: 41 },
  };
const FLOAT_Y = 11;

/** A schematic side section of the feature's type, with a marker float over it. */
export function FeatureDiagram({ type, bottom }: Pick<ReliefFeature, 'type' | 'bottom'>) {
  const { bed, feature, x, y } = SECTIONS[type];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZES.largeTouchTarget} height={SIZES.largeTouchTarget} viewBox="0 0 56 56">
        <Rect width={56} height={56} fill={DEPTH_RAMP[3]} />
        <Path d={`${bed}V56H0Z`} fill={DEPTH_RAMP[5]} />
        <Path d={`M${x} ${FLOAT_Y}V${y}`} stroke={MAP_COLORS.light} />
        <Path
          d={feature}
          fill="none"
          stroke={BOTTOM_COLORS[bottom]}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle
          cx={x}
          cy={FLOAT_Y}
          r={4.5}
          fill={MAP_COLORS.hotspot}
          stroke={MAP_COLORS.light}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.tile, overflow: 'hidden' } });
