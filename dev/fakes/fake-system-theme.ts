import type { ThemeMode } from '@/domain/settings';
import type { SystemTheme } from '@/ports/system-theme';

type AppliedTheme = { themeMode: ThemeMode; windowColor: string | null };

export type FakeSystemTheme = SystemTheme & { getAppliedTheme(): AppliedTheme };

export function createFakeSystemTheme(): FakeSystemTheme {
  const appliedTheme: AppliedTheme = { themeMode: 'system', windowColor: null };
  return {
    getAppliedTheme: () => ({ ...appliedTheme }),
    setThemeMode(themeMode) {
      appliedTheme.themeMode = themeMode;
    },
    setWindowColor(color) {
      appliedTheme.windowColor = color;
    },
  };
}
