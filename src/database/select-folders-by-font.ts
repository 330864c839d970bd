import type { Item } from '@/domain/item';
import type { SqlReader } from '@/ports/sql-database';

import { selectItems } from './select-items';

export function selectFoldersByFont(reader: SqlReader, font: string): Promise<Item[]> {
  return selectItems(reader, `WHERE type = 'folder' AND folderStyle ->> 'font' = $font`, { font });
}
