import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { WIND_DIRECTION_LABELS } from '../../data/weather';
import { WIND_DIRECTIONS, type WindDirection } from '../../domain/entries/weatherEntry';
import { RADIANS_PER_DEGREE } from '../../domain/geometry/position';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DIAMETER = 192;
/** The smallest radius at which neighbouring touch targets do not overlap. */
const BUTTON_ORBIT_RADIUS = 68;
const DIAL_RADIUS = 40;
/** A northerly wind, which blows towards the foot of the dial. */
const ARROW_PATH = 'M0 30L-14 4H-4V-28H4V4H14Z';
const ROSE_PATH = 'M0 -28L6 -6L28 0L6 6L0 28L-6 6L-28 0L-6 -6Z';

interface WindCompassProps {
  value: WindDirection | null;
  /** Outlined for comparison. */
  previousValue: WindDirection | undefined;
  /** Receives null when the selected direction is pressed again. */
  onChange: (value: WindDirection | null) => void;
}

function getBearingDeg(direction: WindDirection): number {
  return (WIND_DIRECTIONS.indexOf(direction) * 360) / WIND_DIRECTIONS.length;
}

function getButtonPosition(direction: WindDirection) {
  const bearingRad = getBearingDeg(direction) * RADIANS_PER_DEGREE;
  const centreOffset = (DIAMETER - SIZES.touchTarget) / 2;
  return {
    left: Math.round(centreOffset + BUTTON_ORBIT_RADIUS * Math.sin(bearingRad)),
    top: Math.round(centreOffset - BUTTON_ORBIT_RADIUS * Math.cos(bearingRad)),
  };
}

export function WindCompass({ value, previousValue, onChange }: WindCompassProps) {
  const { colors } = useTheme();
  const radius = DIAMETER / 2;
  return (
    <View role="radiogroup" aria-label="Wind from" style={styles.compass}>
      <Svg
        aria-hidden
        width={DIAMETER}
        height={DIAMETER}
        viewBox={`${-radius} ${-radius} ${DIAMETER} ${DIAMETER}`}
      >
        <Circle r={radius - SIZES.border} fill={colors.surface} stroke={colors.border} />
        <Circle r={DIAL_RADIUS} fill={value ? colors.primaryTint : colors.surfaceRaised} />
        {value ? (
          <Path
            d={ARROW_PATH}
            fill={colors.primary}
            transform={`rotate(${getBearingDeg(value)})`}
          />
        ) : (
          <Path d={ROSE_PATH} fill={colors.borderStrong} />
        )}
      </Svg>
      {WIND_DIRECTIONS.map((direction) => {
        const isSelected = direction === value;
        const backgroundColor = isSelected ? colors.primary : colors.surface;
        const borderColor =
          !isSelected && direction === previousValue ? colors.textMuted : backgroundColor;
        return (
          <Touchable
            key={direction}
            role="radio"
            aria-label={WIND_DIRECTION_LABELS[direction]}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : direction)}
            style={[styles.button, getButtonPosition(direction)]}
          >
            <View style={[styles.disc, { backgroundColor, borderColor }]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {direction}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  compass: { width: DIAMETER, height: DIAMETER },
  button: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: SPACING.xs,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    borderStyle: 'dashed',
  },
});
