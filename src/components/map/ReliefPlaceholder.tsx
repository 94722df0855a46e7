import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { OPACITIES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const CONTOUR_PATH = 'M-74 6C-72-26-28-38 16-40S82-26 76 0S26 40-20 40S-76 28-74 6z';
const CONTOUR_SCALES = [1, 1.4, 1.85, 2.35, 2.9];

/** Empty contours, for a swim that has too few readings for a relief. */
export function ReliefPlaceholder() {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-180 -70 360 140"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" stroke={colors.primary} strokeOpacity={OPACITIES.ring}>
          {CONTOUR_SCALES.map((scale) => (
            <Path
              key={scale}
              d={CONTOUR_PATH}
              transform={`rotate(${-4 * scale}) scale(${scale})`}
              strokeWidth={1.5 / scale}
            />
          ))}
        </G>
      </Svg>
      <Icon name="waves" color="primary" />
      <Text variant="secondaryStrong" color="textMuted">
        No relief yet
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
