import { selectChildren } from '@/database/select-children';
import { requireFolder } from '@/database/select-items';
import { saveSettings } from '@/database/settings';
import { insertItems } from '@/database/write-items';
import { createItem } from '@/domain/create-item';
import { ROOT_FOLDER_ID, type Item, type ItemDraft } from '@/domain/item';
import type { Settings } from '@/domain/settings';
import type { Dependencies } from '@/ports/dependencies';
import { appendItem, appendItems } from '@/services/append-items';

type StorageDependencies = Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>;
type Fields = Partial<Item> & { name: string };

export function insertItem(dependencies: StorageDependencies, { parentId, ...draft }: ItemDraft) {
  return dependencies.database.runTransaction((transaction) =>
    appendItem(dependencies, transaction, { parentId: parentId ?? ROOT_FOLDER_ID, draft }),
  );
}

export function insertFolder(dependencies: StorageDependencies, fields: Fields) {
  return insertItem(dependencies, { type: 'folder', ...fields });
}

export function insertBookmark(dependencies: StorageDependencies, fields: Fields) {
  return insertItem(dependencies, {
    type: 'bookmark',
    target: `https://example.com/${encodeURIComponent(fields.name)}`,
    ...fields,
  });
}

/** "Link 1" to "Link <count>". */
export function insertBookmarks(
  dependencies: StorageDependencies,
  { count, parentId = ROOT_FOLDER_ID }: { count: number; parentId?: string },
) {
  const drafts = Array.from({ length: count }, (_, index): ItemDraft => ({
    type: 'bookmark',
    name: `Link ${index + 1}`,
    target: `https://example.com/${index + 1}`,
  }));
  return dependencies.database.runTransaction((transaction) =>
    appendItems(dependencies, transaction, { parentId, drafts }),
  );
}

/** "Level 1" to "Level <depth>", each inside the previous one. */
export async function insertFolderChain({ database, clock, idGenerator }: StorageDependencies, depth: number) {
  const folders: Item[] = [];
  for (let level = 1; level <= depth; level++) {
    const placement = {
      id: idGenerator.createId(),
      parentId: folders.at(-1)?.id ?? ROOT_FOLDER_ID,
      sortIndex: 0,
      createdAt: clock.getTime(),
    };
    folders.push(createItem({ type: 'folder', name: `Level ${level}` }, placement));
  }
  await database.runTransaction((transaction) => insertItems(transaction, folders));
  return folders;
}

export async function getChildren({ database }: Pick<Dependencies, 'database'>, folderId = ROOT_FOLDER_ID) {
  return selectChildren(database, await requireFolder(database, folderId));
}

export async function getChildNames(dependencies: Pick<Dependencies, 'database'>, folderId = ROOT_FOLDER_ID) {
  return (await getChildren(dependencies, folderId)).map((item) => item.name);
}

export function setSettings({ database }: Pick<Dependencies, 'database'>, changes: Partial<Settings>) {
  return saveSettings(database, changes);
}
