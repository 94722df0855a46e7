import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import { ThemeContext } from '../../hooks/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const appearance = useSetting('appearance');
  const systemColorScheme = useColorScheme();
  const isLight = (appearance === 'system' ? systemColorScheme : appearance) === 'light';
  const systemIconStyle = isLight ? 'dark' : 'light';
  return (
    <ThemeContext value={isLight ? LIGHT_THEME : DARK_THEME}>
      <StatusBar style={systemIconStyle} />
      <NavigationBar style={systemIconStyle} />
      {children}
    </ThemeContext>
  );
}
