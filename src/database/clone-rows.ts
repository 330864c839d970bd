import { splitIntoBatches } from '@/domain/long-task';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

import { STORED_COLUMN_NAMES } from './item-row';
import { listJsonFields, selectJsonObjects } from './select-json-array';
import { createSelectionParameters, WITH_SUBTREES } from './select-subtrees';
import { assertLibraryCapacity } from './write-items';

/** Each statement journals every index page that it changes, so a few large ones are faster than many small ones. */
const BATCH_SIZE = 10_000;

/** The part of a row that places it in the tree. The other columns are copied inside SQLite. */
export type TreeNode = { rowId: number; id: string; parentId: string; sortIndex: number };

/** The select list for a `TreeNode` of the table aliased `original`. */
export const TREE_NODE_COLUMNS = 'original.rowid AS rowId, original.id, original.parentId, original.sortIndex';
export const TREE_NODE_FIELDS = listJsonFields(['rowId', 'id', 'parentId', 'sortIndex']);

// A row with a new id is no longer what an import or a sync created, nor is a synced video outside its folder.
const IS_DETACHED = `original.id <> node.value ->> 'id'
  OR (original.source = 'playlist' AND original.type = 'video' AND original.parentId <> node.value ->> 'parentId')`;

type ColumnExpressions = Partial<Record<(typeof STORED_COLUMN_NAMES)[number], string>>;

function createCloneSql(tableName: 'items' | 'trashedItems', overrides: ColumnExpressions = {}): string {
  const expressions: ColumnExpressions = {
    id: `node.value ->> 'id'`,
    parentId: `node.value ->> 'parentId'`,
    sortIndex: `node.value ->> 'sortIndex'`,
    source: `iif(${IS_DETACHED}, 'manual', original.source)`,
    sourceRef: `iif(${IS_DETACHED}, NULL, original.sourceRef)`,
    ...overrides,
  };
  return `INSERT INTO items (${STORED_COLUMN_NAMES.join(', ')})
    SELECT ${STORED_COLUMN_NAMES.map((name) => expressions[name] ?? `original.${name}`).join(', ')}
    FROM json_each($nodes) AS node CROSS JOIN ${tableName} AS original ON original.rowid = node.value ->> 'rowId'`;
}

const COPY_SQL = createCloneSql('items', { createdAt: '$createdAt', updatedAt: '$createdAt', openedAt: 'NULL' });
const RESTORE_SQL = createCloneSql('trashedItems');

async function cloneRows(
  transaction: SqlTransaction,
  nodes: readonly TreeNode[],
  insertBatch: (nodesJson: string) => Promise<number>,
): Promise<void> {
  await assertLibraryCapacity(transaction, nodes.length);
  for (const batch of splitIntoBatches(nodes, BATCH_SIZE)) {
    await insertBatch(JSON.stringify(batch));
  }
}

/** The top-level items in the order of `itemIds`, then their descendants, parents first. */
export function selectSubtreeNodes(reader: SqlReader, itemIds: readonly string[]): Promise<TreeNode[]> {
  const sql = `${WITH_SUBTREES}
    SELECT ${TREE_NODE_COLUMNS} FROM subtrees CROSS JOIN items AS original ON original.rowid = itemRowId
    ORDER BY depth, siblingIndex`;
  return selectJsonObjects(reader, { fields: TREE_NODE_FIELDS, sql }, createSelectionParameters(itemIds));
}

/** Inserts a copy of each item `rowId` with the node's id and position. Rejects a library above its limit. */
export function insertCopies(
  transaction: SqlTransaction,
  nodes: readonly TreeNode[],
  createdAt: number,
): Promise<void> {
  return cloneRows(transaction, nodes, (nodesJson) => transaction.execute(COPY_SQL, { nodes: nodesJson, createdAt }));
}

/** Like `insertCopies` for rows of `trashedItems`, whose timestamps are kept. */
export function insertTrashedRows(transaction: SqlTransaction, nodes: readonly TreeNode[]): Promise<void> {
  return cloneRows(transaction, nodes, (nodesJson) => transaction.execute(RESTORE_SQL, { nodes: nodesJson }));
}
