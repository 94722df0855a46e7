import { StyleSheet, View } from 'react-native';

import { MAP_COLORS, RADII } from '../../constants/theme';
import type { ScreenPoint } from '../../domain/map/viewport';

export function MapDot({
  centre,
  radius,
  color,
}: {
  centre: ScreenPoint;
  radius: number;
  color: string;
}) {
  return (
    <View
      style={[
        styles.dot,
        {
          left: centre.x - radius,
          top: centre.y - radius,
          width: 2 * radius,
          height: 2 * radius,
          borderWidth: radius / 4,
          backgroundColor: color,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', borderRadius: RADII.pill, borderColor: MAP_COLORS.light },
});
