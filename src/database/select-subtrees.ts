import type { SqlParameters, SqlReader } from '@/ports/sql-database';

import { selectJsonArray } from './select-json-array';

/**
 * Table expressions over the selection `$itemIds`. CROSS JOIN fixes the join order, which keeps each one linear.
 * - `enclosedFolders`: the selected folders and every folder below them.
 * - `topLevelItems`: the selected items that exist and have no selected ancestor.
 * - `subtrees`: those items and their descendants. `siblingIndex` is the selection order at depth 0.
 */
export const WITH_SUBTREES = `WITH RECURSIVE
  selection (itemRowId, id, parentId, type, selectionIndex) AS MATERIALIZED (
    SELECT items.rowid, items.id, items.parentId, items.type, requested.key
    FROM json_each($itemIds) AS requested CROSS JOIN items ON items.id = requested.value
  ),
  enclosedFolders (id) AS (
    SELECT id FROM selection WHERE type = 'folder'
    UNION
    SELECT items.id FROM enclosedFolders
    CROSS JOIN items ON items.parentId = enclosedFolders.id AND (items.type <> 'folder') = 0
  ),
  topLevelItems AS (SELECT * FROM selection WHERE parentId IS NULL OR parentId NOT IN enclosedFolders),
  subtrees (itemRowId, id, type, rootId, depth, siblingIndex) AS (
    SELECT itemRowId, id, type, id, 0, selectionIndex FROM topLevelItems
    UNION ALL
    SELECT items.rowid, items.id, items.type, rootId, depth + 1, items.sortIndex FROM subtrees
    CROSS JOIN items ON items.parentId = subtrees.id WHERE subtrees.type = 'folder'
  )`;

/** True for a row whose file may exist nowhere but in this app. */
export const IS_STORED_FILE = `target GLOB 'appfile:*'`;

export function createSelectionParameters(itemIds: readonly string[]): SqlParameters {
  return { itemIds: JSON.stringify([...new Set(itemIds)]) };
}

/** The shortcuts among `itemIds` in that order, then those inside the folders, level by level. Each appears once. */
export function selectSubtreeShortcutIds(reader: SqlReader, itemIds: readonly string[]): Promise<string[]> {
  return selectJsonArray(
    reader,
    `${WITH_SUBTREES}
     SELECT json_group_array(id ORDER BY depth, siblingIndex) AS json FROM subtrees WHERE type <> 'folder'`,
    createSelectionParameters(itemIds),
  );
}

export type SubtreeSummary = {
  /** Top-level items. */
  itemCount: number;
  descendantCount: number;
  /** Items at any depth whose target is an app-owned file. */
  storedFileCount: number;
};

export async function summarizeSubtrees(reader: SqlReader, itemIds: readonly string[]): Promise<SubtreeSummary> {
  const [summary] = (await reader.selectRows<SubtreeSummary>(
    `${WITH_SUBTREES}
     SELECT count(*) FILTER (WHERE depth = 0) AS itemCount,
            count(*) FILTER (WHERE depth > 0) AS descendantCount,
            count(*) FILTER (WHERE ${IS_STORED_FILE}) AS storedFileCount
     FROM subtrees CROSS JOIN items ON items.rowid = itemRowId`,
    createSelectionParameters(itemIds),
  )) as [SubtreeSummary];
  return summary;
}
