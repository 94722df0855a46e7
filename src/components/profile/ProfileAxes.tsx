import { G, Text as SvgText } from 'react-native-svg';

import { FONTS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import type { ProfileScale } from '../../domain/profile/createProfileScale';
import type { Swim } from '../../domain/venues/swim';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';

export function ProfileAxes({ scale, swim }: { scale: ProfileScale; swim: Swim }) {
  const { colors } = useTheme();
  const lengthUnit = useSetting('lengthUnit');
  const depthAxisX = scale.plot.left - SPACING.sm;
  const distanceAxisY = scale.plot.bottom + SPACING.lg;
  return (
    <G fill={colors.textMuted} fontFamily={FONTS.regular} fontSize={TYPOGRAPHY.caption.fontSize}>
      {scale.depthTicks.map(({ value, offset }) => (
        <SvgText
          key={value}
          x={depthAxisX}
          y={offset + SPACING.xs}
          textAnchor="end"
        >{`${value} ${lengthUnit}`}</SvgText>
      ))}
      <SvgText x={depthAxisX} y={distanceAxisY} textAnchor="end">
        {swim.distanceMode === 'wraps' ? 'wraps' : `${lengthUnit} out`}
      </SvgText>
      {scale.distanceTicks
        .filter(({ offset }) => offset >= scale.plot.left + SPACING.sm)
        .map(({ value, offset }) => (
          <SvgText key={value} x={offset} y={distanceAxisY} textAnchor="middle">
            {String(value)}
          </SvgText>
        ))}
    </G>
  );
}
