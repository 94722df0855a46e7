import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITIES } from '../../constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the button role, and the pressed and disabled appearance. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITIES.pressed },
        disabled && { opacity: OPACITIES.disabled },
      ]}
    />
  );
}
