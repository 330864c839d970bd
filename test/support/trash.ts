import { selectTrashEntries } from '@/database/select-trash';
import { trashItems } from '@/services/organize/trash-items';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { insertFolder } from '@test/support/items';

export function getTrashEntries({ database }: TestDependencies) {
  return selectTrashEntries(database, { offset: 0, limit: 50 });
}

export async function trashItem(dependencies: TestDependencies, itemId: string) {
  await trashItems(dependencies, { itemIds: [itemId] });
  const [entry] = await getTrashEntries(dependencies);
  return entry;
}

export function executeSql({ database }: TestDependencies, sql: string) {
  return database.runTransaction((transaction) => transaction.execute(sql));
}

export async function insertLinkedFolder(dependencies: TestDependencies) {
  const folder = await insertFolder(dependencies, { name: 'Cooking' });
  await executeSql(
    dependencies,
    `INSERT INTO playlistLinks (folderId, playlistId, title, status) VALUES ('${folder.id}', 'PL1', 'Cooking', 'ok')`,
  );
  return folder;
}
