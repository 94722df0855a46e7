import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenPoint } from '../../domain/map/viewport';

const UNSCALED_LENGTH = 240;
const DASH_COUNT = 30;
const MAX_THICKNESS = 2;

interface ScreenLineProps {
  start: ScreenPoint;
  end: ScreenPoint;
  color: string;
  isDashed?: boolean;
}

/** A line made of a transformed view, so that moving it redraws neither the SVG nor the GL map. */
export function ScreenLine({ start, end, color, isDashed }: ScreenLineProps) {
  const transform = [
    { translateX: (start.x + end.x - UNSCALED_LENGTH) / 2 },
    { translateY: (start.y + end.y - MAX_THICKNESS) / 2 },
    { rotate: `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(5)}rad` },
    { scaleX: Math.hypot(end.x - start.x, end.y - start.y) / UNSCALED_LENGTH },
  ];
  return (
    <View style={[styles.line, !isDashed && { backgroundColor: color }, { transform }]}>
      {isDashed && <Dashes color={color} />}
    </View>
  );
}

const Dashes = memo(function Dashes({ color }: { color: string }) {
  return Array.from({ length: DASH_COUNT }, (_, index) => (
    <View key={index} style={[styles.dash, { backgroundColor: color }]} />
  ));
});

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: UNSCALED_LENGTH,
    height: MAX_THICKNESS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  dash: { width: UNSCALED_LENGTH / DASH_COUNT / 2, height: 1, opacity: 0.5 },
});
