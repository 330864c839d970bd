import { DEFAULT_FOLDER_REF_PREFIX } from '@/domain/default-folders/default-folder';
import type { Item } from '@/domain/item';
import type { SqlReader } from '@/ports/sql-database';

import { selectItems } from './select-items';

/** The folders that were created as default app folders, anywhere in the tree, oldest first. */
export function selectGeneratedFolders(reader: SqlReader): Promise<Item[]> {
  return selectItems(reader, `WHERE type = 'folder' AND sourceRef GLOB $pattern ORDER BY createdAt, sortIndex`, {
    pattern: `${DEFAULT_FOLDER_REF_PREFIX}*`,
  });
}
