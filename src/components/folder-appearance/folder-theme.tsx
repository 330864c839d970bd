import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import type { FolderStyle } from '@/domain/folder-style';
import { ThemeContext } from '@/ui/theme-context';

import { useFolderTheme } from './use-folder-theme';

/** Applies the folder's theme to a whole screen, the status bar included. */
export function FolderTheme({ folderStyle, children }: { folderStyle: FolderStyle; children: ReactNode }): ReactNode {
  const theme = useFolderTheme(folderStyle);
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={theme}>
      {isFocused && <StatusBar style={theme.isDark ? 'light' : 'dark'} />}
      {children}
    </ThemeContext>
  );
}
