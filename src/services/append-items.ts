import { requireFolder, selectNextSortIndex } from '@/database/select-items';
import { insertItems } from '@/database/write-items';
import { createItem } from '@/domain/create-item';
import type { Item, ItemDraft } from '@/domain/item';
import type { UndoStep } from '@/domain/undo-step';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlTransaction } from '@/ports/sql-database';

/** Inserts `drafts` at the end of folder `parentId`, as one step of the caller's transaction. */
export async function appendItems(
  { clock, idGenerator }: Pick<Dependencies, 'clock' | 'idGenerator'>,
  transaction: SqlTransaction,
  { parentId, drafts }: { parentId: string; drafts: readonly ItemDraft[] },
): Promise<Item[]> {
  await requireFolder(transaction, parentId);
  const firstSortIndex = await selectNextSortIndex(transaction, parentId);
  const createdAt = clock.getTime();
  const items = drafts.map((draft, index) =>
    createItem(draft, { id: idGenerator.createId(), parentId, sortIndex: firstSortIndex + index, createdAt }),
  );
  await insertItems(transaction, items);
  return items;
}

export async function appendItem(
  dependencies: Pick<Dependencies, 'clock' | 'idGenerator'>,
  transaction: SqlTransaction,
  { parentId, draft }: { parentId: string; draft: ItemDraft },
): Promise<Item> {
  const [item] = (await appendItems(dependencies, transaction, { parentId, drafts: [draft] })) as [Item];
  return item;
}

export function createInsertionUndoStep(items: readonly Pick<Item, 'id'>[]): UndoStep {
  return { kind: 'removeInsertedItems', itemIds: items.map((item) => item.id) };
}
