import type { Item } from '@/domain/item';
import { parseTypedName } from '@/domain/validate-name';
import type { Dependencies } from '@/ports/dependencies';

import { appendItem } from './append-items';

export function createFolder(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { parentId, name }: { parentId: string; name: string },
): Promise<Item> {
  return dependencies.database.runTransaction((transaction) =>
    appendItem(dependencies, transaction, { parentId, draft: { type: 'folder', name: parseTypedName(name) } }),
  );
}
