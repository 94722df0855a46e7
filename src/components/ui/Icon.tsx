import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { SIZES, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = SIZES.icon, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
