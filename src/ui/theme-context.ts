import { createContext, use } from 'react';

import { createTheme, DEFAULT_SEED_COLOR, type Theme } from './create-theme';

export const ThemeContext = createContext<Theme>(createTheme({ seedColor: DEFAULT_SEED_COLOR, isDark: false }));

export function useTheme(): Theme {
  return use(ThemeContext);
}
