import type { ReactNode } from 'react';

import type { FolderStyle } from '@/domain/folder-style';

/** Fills its parent, behind the content. */
export function FolderBackground(_props: { folderStyle: FolderStyle }): ReactNode {
  return null;
}
