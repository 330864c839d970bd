import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useDependencies } from '@/state/dependencies-context';
import { useSetting } from '@/state/use-settings';
import { createTheme, DEFAULT_SEED_COLOR } from '@/ui/create-theme';
import { ThemeContext } from '@/ui/theme-context';

/** The theme that the settings, the system's dark mode and the wallpaper select. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const seedColor = useDependencies().configuration.wallpaperColor ?? DEFAULT_SEED_COLOR;
  const themeMode = useSetting('themeMode');
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const theme = useMemo(() => createTheme({ seedColor, isDark }), [seedColor, isDark]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
