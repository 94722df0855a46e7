import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/map/viewport';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';

interface MeasuredMapProps {
  testID: string;
  /** Subtracted from the height that `renderMap` receives. */
  reservedHeight?: number;
  renderMap: (size: Size) => ReactNode;
}

/** Fills its parent, and renders a map once the available size is known. */
export function MeasuredMap({ testID, reservedHeight = 0, renderMap }: MeasuredMapProps) {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const mapSize = useMemo(
    () => size && { width: size.width, height: Math.max(1, size.height - reservedHeight) },
    [size, reservedHeight],
  );
  return (
    <View
      testID={testID}
      onLayout={onLayout}
      style={[mapStyles.container, { backgroundColor: colors.background }]}
    >
      <View style={StyleSheet.absoluteFill}>{mapSize && renderMap(mapSize)}</View>
    </View>
  );
}

export const mapStyles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
