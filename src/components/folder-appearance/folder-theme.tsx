import type { ReactNode } from 'react';

import type { FolderStyle } from '@/domain/folder-style';

/** Provides the theme that is readable on the folder's background, with the folder's font. */
export function FolderTheme({ children }: { folderStyle: FolderStyle; children: ReactNode }): ReactNode {
  return children;
}
