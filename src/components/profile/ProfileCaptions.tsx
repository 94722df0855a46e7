import { G, Text as SvgText } from 'react-native-svg';

import { FONTS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { listProfileGaps, type Profile } from '../../domain/profile/computeProfile';
import type { ProfileScale } from '../../domain/profile/createProfileScale';
import type { Swim } from '../../domain/venues/swim';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';

const MIN_CAPTIONED_GAP_WIDTH = 80;

interface ProfileCaptionsProps {
  profile: Profile;
  scale: ProfileScale;
  swim: Swim;
}

/** The labels of both axes, and of each stretch that has no reading in range. */
export function ProfileCaptions({ profile, scale, swim }: ProfileCaptionsProps) {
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
      {listProfileGaps(profile)
        .filter(({ min, max }) => scale.getX(max) - scale.getX(min) >= MIN_CAPTIONED_GAP_WIDTH)
        .map(({ min, max }) => (
          <SvgText
            key={min}
            x={scale.getX((min + max) / 2)}
            y={(scale.plot.top + scale.plot.bottom) / 2}
            textAnchor="middle"
          >
            Not plumbed
          </SvgText>
        ))}
    </G>
  );
}
