import type { Item } from '@/domain/item';
import { splitIntoBatches, throwIfCancelled } from '@/domain/long-task';
import type { SqlReader } from '@/ports/sql-database';

import { selectItems } from './select-items';
import { selectJsonArray } from './select-json-array';

/** The `sourceRef` of the folder that holds one import. It identifies that folder after a rename. */
export const IMPORT_FOLDER_SOURCE_REF = 'bookmarkImport';

const BATCH_SIZE = 2_000;

// The type test repeats the expression of the itemsByParent index, so that no shortcut is read.
const FOLDER_SUBTREE = `WITH RECURSIVE subtree (id, parentId, name) AS (
  SELECT id, parentId, name FROM items WHERE id = $folderId
  UNION ALL
  SELECT items.id, items.parentId, items.name
  FROM subtree JOIN items ON items.parentId = subtree.id AND (items.type <> 'folder') = 0
)`;

/** The newest import directly in `folderId`, or that folder when it is an import itself. */
export async function selectEarlierImport(reader: SqlReader, folderId: string): Promise<Item | null> {
  const [folder] = await selectItems(
    reader,
    `WHERE (id = $folderId OR (parentId = $folderId AND (type <> 'folder') = 0)) AND sourceRef = $sourceRef
     ORDER BY createdAt DESC, sortIndex DESC LIMIT 1`,
    { folderId, sourceRef: IMPORT_FOLDER_SOURCE_REF },
  );
  return folder ?? null;
}

type SubtreeFolder = { id: string; parentId: string; name: string; nextSortIndex: number };

/** `folderId` and every folder below it. */
export function selectSubtreeFolders(reader: SqlReader, folderId: string): Promise<SubtreeFolder[]> {
  return selectJsonArray(
    reader,
    `${FOLDER_SUBTREE}
     SELECT json_group_array(json_object(
       'id', id, 'parentId', parentId, 'name', name,
       'nextSortIndex', (SELECT coalesce(max(sortIndex) + 1, 0) FROM items WHERE items.parentId = subtree.id)
     )) AS json FROM subtree`,
    { folderId },
  );
}

/** The `links` whose target exists nowhere under `folderId`, in their original order. */
export async function selectNewLinks<Link extends { targetKey: string }>(
  reader: SqlReader,
  { links, folderId, signal }: { links: readonly Link[]; folderId: string; signal?: AbortSignal },
): Promise<Link[]> {
  const folderIds = new Set(
    await selectJsonArray<string>(reader, `${FOLDER_SUBTREE} SELECT json_group_array(id) AS json FROM subtree`, {
      folderId,
    }),
  );
  const newLinks: Link[] = [];
  for (const batch of splitIntoBatches(links, BATCH_SIZE)) {
    throwIfCancelled(signal);
    const matches = await selectJsonArray<[targetKey: string, parentId: string]>(
      reader,
      `SELECT json_group_array(json_array(targetKey, parentId)) AS json
       FROM items WHERE targetKey IN (SELECT value FROM json_each($targetKeys))`,
      { targetKeys: JSON.stringify(batch.map((link) => link.targetKey)) },
    );
    const storedKeys = new Set(matches.filter(([, parentId]) => folderIds.has(parentId)).map(([key]) => key));
    newLinks.push(...batch.filter((link) => !storedKeys.has(link.targetKey)));
  }
  return newLinks;
}
