import { DEFAULT_FOLDER_STYLE, type FolderStyle } from '@/domain/folder-style';

import type { TestDependencies } from './create-test-dependencies';
import { insertFolder } from './items';

export const DUSK_STYLE = { backgroundKind: 'animated', animationId: 'dusk' } as const;
export const MISSING_FONT_FILE = `appfile:${'0'.repeat(32)}.ttf`;

/** Inserts the folder Trip. */
export function insertStyledFolder(dependencies: TestDependencies, style: Partial<FolderStyle>) {
  return insertFolder(dependencies, { name: 'Trip', folderStyle: { ...DEFAULT_FOLDER_STYLE, ...style } });
}
