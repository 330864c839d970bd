import type { SqlTransaction } from '@/ports/sql-database';

/** Deletes `itemIds`, except folders that hold any other item at any depth. Resolves to the number deleted. */
export function deleteInsertedItems(transaction: SqlTransaction, itemIds: readonly string[]): Promise<number> {
  return transaction.execute(
    `WITH RECURSIVE
       inserted (id) AS MATERIALIZED (SELECT value FROM json_each($itemIds)),
       occupiedFolders (id) AS (
         SELECT parentId FROM items WHERE parentId IN inserted AND id NOT IN inserted
         UNION
         SELECT parentId FROM occupiedFolders CROSS JOIN items USING (id) WHERE parentId IS NOT NULL
       )
     DELETE FROM items WHERE id IN inserted AND id NOT IN occupiedFolders`,
    { itemIds: JSON.stringify(itemIds) },
  );
}
