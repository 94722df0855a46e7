import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { RIG_PALETTES, type RigPalette } from '../../../constants/rigPalette';
import type { Figure } from '../../../domain/rigs/diagram/figure';
import type { Rectangle } from '../../../domain/rigs/diagram/paths';
import { useTheme } from '../../../hooks/useTheme';

function renderFigures(figures: Figure[], palette: RigPalette) {
  return figures.map((figure, index) =>
    'children' in figure ? (
      <G key={index} transform={figure.matrix}>
        {renderFigures(figure.children, palette)}
      </G>
    ) : (
      <Path
        key={index}
        d={figure.path}
        fill={figure.fill ? palette[figure.fill] : 'none'}
        fillOpacity={figure.opacity}
        stroke={figure.stroke && palette[figure.stroke]}
        strokeOpacity={figure.opacity}
        strokeWidth={figure.strokeWidth}
        strokeDasharray={figure.dashArray}
        strokeLinecap={figure.dashArray ? 'butt' : 'round'}
        strokeLinejoin="round"
      />
    ),
  );
}

/** Renders `figures` at the width of its parent. Decorative: the parent carries the summary. */
export function RigPicture({ viewBox, figures }: { viewBox: Rectangle; figures: Figure[] }) {
  const { colorScheme } = useTheme();
  const { x, y, width, height } = viewBox;
  return (
    <View aria-hidden style={[styles.picture, { aspectRatio: width / height }]}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        {renderFigures(figures, RIG_PALETTES[colorScheme])}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { width: '100%', pointerEvents: 'none' } });
