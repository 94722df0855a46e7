import { createContext, useContext } from 'react';

import { DARK_THEME, type Theme } from '../constants/theme';

/** The default applies to screens shown before the settings can be read. */
export const ThemeContext = createContext(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
