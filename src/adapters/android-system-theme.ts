import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemTheme } from '@/ports/system-theme';

export function createAndroidSystemTheme(): SystemTheme {
  return {
    setThemeMode: (themeMode) => Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
    setWindowColor: (color) => void setBackgroundColorAsync(color),
  };
}
