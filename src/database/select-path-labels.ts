import { formatPath } from '@/domain/format';
import type { SqlReader } from '@/ports/sql-database';

/** A longer path would not fit on a row, and the limit keeps the cost independent of the tree's depth. */
const MAX_SEGMENT_COUNT = 4;

/** Labels such as "Root › Travel" by folder id. A deep path starts with "…". Missing folders have no entry. */
async function selectPathLabels(
  reader: SqlReader,
  folderIds: readonly (string | null)[],
): Promise<Map<string, string>> {
  const rows = await reader.selectRows<{ folderId: string; namesJson: string; isComplete: number }>(
    `WITH RECURSIVE path (folderId, name, parentId, height) AS (
       SELECT items.id, name, parentId, 1 FROM json_each($folderIds) AS requested JOIN items ON items.id = requested.value
       UNION ALL
       SELECT folderId, items.name, items.parentId, height + 1 FROM path JOIN items ON items.id = path.parentId
       WHERE height < ${MAX_SEGMENT_COUNT}
     )
     SELECT folderId, json_group_array(name ORDER BY height DESC) AS namesJson, max(parentId IS NULL) AS isComplete
     FROM path GROUP BY folderId`,
    { folderIds: JSON.stringify([...new Set(folderIds)]) },
  );
  return new Map(
    rows.map(({ folderId, namesJson, isComplete }) => {
      const names = JSON.parse(namesJson) as string[];
      return [folderId, formatPath(isComplete ? names : ['…', ...names])];
    }),
  );
}

/** Adds the path of each item's parent as `pathLabel`. */
export async function addPathLabels<Child extends { parentId: string | null }>(
  reader: SqlReader,
  items: readonly Child[],
): Promise<(Child & { pathLabel: string })[]> {
  const labels = await selectPathLabels(
    reader,
    items.map((item) => item.parentId),
  );
  return items.map((item) => ({ ...item, pathLabel: labels.get(item.parentId ?? '') ?? '' }));
}
