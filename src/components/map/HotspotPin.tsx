import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MAP_COLORS, SIZES } from '../../constants/theme';
import type { HotspotType } from '../../domain/hotspots/hotspot';
import { PIN_SIZE } from '../../domain/map/pins';
import type { ScreenPoint } from '../../domain/map/viewport';
import { HOTSPOT_ICONS } from '../hotspots/hotspotIcons';

const PIN_PATH = 'M14 35C9 28 1.5 22 1.5 14a12.5 12.5 0 0 1 25 0C26.5 22 19 28 14 35z';

interface PinShapeProps {
  type: HotspotType;
  isSelected?: boolean;
}

const PinShape = memo(function PinShape({ type, isSelected }: PinShapeProps) {
  return (
    <>
      <Svg {...PIN_SIZE}>
        <Path
          d={PIN_PATH}
          fill={MAP_COLORS.hotspot}
          stroke={isSelected ? MAP_COLORS.light : MAP_COLORS.dark}
          strokeWidth={isSelected ? 2.5 : 1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <MaterialCommunityIcons
        name={HOTSPOT_ICONS[type]}
        size={SIZES.iconSmall}
        color={MAP_COLORS.dark}
        style={styles.icon}
      />
    </>
  );
});

/** A pin whose point is at `tip`. */
export function HotspotPin({
  tip,
  testID,
  ...shapeProps
}: PinShapeProps & { tip: ScreenPoint; testID?: string }) {
  return (
    <View
      testID={testID}
      style={[styles.pin, { left: tip.x - PIN_SIZE.width / 2, top: tip.y - PIN_SIZE.height }]}
    >
      <PinShape {...shapeProps} />
    </View>
  );
}

const ICON_INSET = (PIN_SIZE.width - SIZES.iconSmall) / 2;

const styles = StyleSheet.create({
  pin: { position: 'absolute', ...PIN_SIZE },
  icon: { position: 'absolute', left: ICON_INSET, top: ICON_INSET - 1 },
});
