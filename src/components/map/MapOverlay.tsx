import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '../../constants/theme';
import type { Annotations } from '../../domain/map/layOutAnnotations';
import { COLLAPSED_PIN_RADIUS } from '../../domain/map/pins';
import { useTheme } from '../../hooks/useTheme';
import { HotspotPin } from './HotspotPin';
import { MapDot } from './MapDot';
import { MapLabelView } from './MapLabelView';
import { ScreenLine } from './ScreenLine';

const SWIM_DOT_RADIUS = 6;

/** The landmark line, rod lines, swim, pins and labels, as views over the SVG or GL map. */
export const MapOverlay = memo(function MapOverlay({ annotations }: { annotations: Annotations }) {
  const { colors } = useTheme();
  const { swimPoint, landmarkPoint, pins, labels } = annotations;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ScreenLine start={swimPoint} end={landmarkPoint} color={colors.text} isDashed />
      {pins
        .filter(({ rodNumbers }) => rodNumbers.length > 0)
        .map(({ hotspot, tip }) => (
          <ScreenLine key={hotspot.id} start={swimPoint} end={tip} color={MAP_COLORS.hotspot} />
        ))}
      <MapDot centre={swimPoint} radius={SWIM_DOT_RADIUS} color={colors.primary} />
      {pins
        .filter(({ isCollapsed }) => isCollapsed)
        .map(({ hotspot, tip }) => (
          <MapDot
            key={hotspot.id}
            centre={tip}
            radius={COLLAPSED_PIN_RADIUS}
            color={MAP_COLORS.hotspot}
          />
        ))}
      {pins
        .filter(({ isCollapsed }) => !isCollapsed)
        .map(({ hotspot, tip, isSelected }) => (
          <HotspotPin
            key={hotspot.id}
            testID={`hotspot-pin-${hotspot.label}`}
            tip={tip}
            type={hotspot.type}
            isSelected={isSelected}
          />
        ))}
      {labels.map((label) => (
        <MapLabelView key={label.key} label={label} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
