import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { createRequiredContext } from '@/state/create-required-context';
import { useDependencies } from '@/state/dependencies-context';
import { useSetting } from '@/state/use-settings';
import { createTheme, DEFAULT_FONTS, DEFAULT_SEED_COLOR, type Theme } from '@/ui/create-theme';
import { ThemeContext } from '@/ui/theme-context';

import { useThemeFonts } from './fonts/use-theme-fonts';

/** Unlike `useTheme`, this ignores an enclosing folder's theme. */
const [AppThemeContext, useAppTheme] = createRequiredContext<Theme>('AppTheme');
export { useAppTheme };

/** The theme that the settings, the system's dark mode and the wallpaper select. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const { configuration, systemTheme } = useDependencies();
  const seedColor = configuration.wallpaperColor ?? DEFAULT_SEED_COLOR;
  const themeMode = useSetting('themeMode');
  const fonts = useThemeFonts(useSetting('font'), DEFAULT_FONTS);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const theme = useMemo(() => ({ ...createTheme({ seedColor, isDark }), fonts }), [seedColor, isDark, fonts]);

  useEffect(() => systemTheme.setThemeMode(themeMode), [systemTheme, themeMode]);
  useEffect(() => systemTheme.setWindowColor(theme.colors.background), [systemTheme, theme]);

  return (
    <AppThemeContext value={theme}>
      <ThemeContext value={theme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </AppThemeContext>
  );
}
