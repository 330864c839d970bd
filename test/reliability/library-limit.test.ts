import { LibraryLimitError } from '@/domain/errors';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { createFolder } from '@/services/create-folder';
import { copyItems } from '@/services/organize/copy-items';
import { syncAllPlaylists } from '@/services/playlists/sync-playlists';
import { saveShare } from '@/services/share/save-share';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { createLinkedPlaylist } from '@test/support/playlists';

const SHARED_LINK = { kind: 'web', name: 'News', originalTitle: null, url: 'https://example.com/' } as const;

let dependencies: TestDependencies;
let folderId: string;

// Filling the library takes seconds and a refusal changes nothing, so the tests share one.
beforeAll(async () => {
  ({ dependencies, folderId } = await createLinkedPlaylist());
  await dependencies.database.runTransaction((transaction) =>
    transaction.execute(
      `WITH RECURSIVE counter (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM counter LIMIT 249998)
       INSERT INTO items (id, parentId, type, name, target, iconKind, sortIndex, source, createdAt, updatedAt, targetKey, searchName, searchDetails)
       SELECT value, $rootId, 'folder', 'F', '', 'auto', value, 'manual', 0, 0, '', 'f', '' FROM counter`,
      { rootId: ROOT_FOLDER_ID },
    ),
  );
  await createFolder(dependencies, { parentId: ROOT_FOLDER_ID, name: 'Item 250,000' });
}, 60_000);

test.each([
  ['a new folder', () => createFolder(dependencies, { parentId: ROOT_FOLDER_ID, name: 'New' })],
  ['a paste', () => copyItems(dependencies, { itemIds: [folderId], destinationId: ROOT_FOLDER_ID })],
  ['a share', () => saveShare(dependencies, { entries: [SHARED_LINK], destinationId: ROOT_FOLDER_ID })],
  ['a sync', () => syncAllPlaylists(dependencies)],
])('a library of 250,000 items refuses %s', async (_name, addItems) => {
  await expect(addItems()).rejects.toBeInstanceOf(LibraryLimitError);
});
