import { selectBackups } from '@/database/backups';
import { DAY_MS } from '@/domain/durations';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { EditorDraft } from '@/domain/item-edit';
import { createDailyBackupIfDue, createManualBackup } from '@/services/backup/create-local-backup';
import { restoreBackup, undoImport } from '@/services/backup/import-layout';
import { deleteUnusedAppFiles } from '@/services/delete-unused-app-files';
import { releaseUnusedGrants } from '@/services/file-shortcuts/release-unused-grants';
import { moveItems } from '@/services/organize/move-items';
import { trashItems } from '@/services/organize/trash-items';
import { syncAllPlaylists } from '@/services/playlists/sync-playlists';
import { undoChanges } from '@/services/undo-changes';
import { GMAIL, scanApps, SIGNAL } from '@test/support/apps';
import { createProPhone, exportArchive, exportFullLayout, importArchive, storeText } from '@test/support/backups';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { acceptDefaultFolders } from '@test/support/default-folders';
import { getGrantedUris } from '@test/support/files';
import { readTables } from '@test/support/inject-faults';
import { getChildNames, insertFolder, setSettings } from '@test/support/items';
import { BREAD, createSyncedPlaylist, getItemIdByName, PASTA, setUpstreamItems, SOUP } from '@test/support/playlists';
import { getTreePaths, insertTree } from '@test/support/tree';

describe('the draft of an editor whose process ended', () => {
  function storeDraft(phone: TestDependencies, changes: EditorDraft['changes']) {
    return setSettings(phone, { editorDraft: { itemId: null, type: 'document', parentId: ROOT_FOLDER_ID, changes } });
  }

  test('keeps its icon through the file cleanup of the next day', async () => {
    const phone = await createTestDependencies();
    const iconRef = await storeText(phone, 'icon');
    await storeDraft(phone, { iconKind: 'image', iconRef });

    await deleteUnusedAppFiles(phone, phone.clock.getTime() + DAY_MS);

    expect(await phone.appFiles.hasFile(iconRef)).toBe(true);
  });

  test.each([
    ['content://cloud.example/document/1', 'content://cloud.example/document/1'],
    ['content://cloud.example/tree/2/document/3', 'content://cloud.example/tree/2'],
  ])('keeps the grant for %s', async (target, grantUri) => {
    const phone = await createTestDependencies();
    await phone.uriGrants.persistGrant(grantUri);
    await storeDraft(phone, { target });

    await releaseUnusedGrants(phone, { grantedBefore: phone.clock.getTime() + DAY_MS });

    expect(await getGrantedUris(phone)).toEqual([grantUri]);
  });
});

describe('a Merge that is undone', () => {
  test('leaves no playlist link on a folder that it joined', async () => {
    const phone = await createProPhone(2);
    await insertFolder(phone, { name: 'Cooking' });
    const { undo } = await importArchive(phone, (await exportFullLayout()).archive, 'merge');

    await undoImport(phone, undo);

    expect(await readTables(phone)).toMatchObject({ playlistLinks: [], playlistEntries: [] });
  });
});

describe('a Replace', () => {
  test('followed by the Undo of an earlier delete keeps both copies whole', async () => {
    const phone = await createTestDependencies();
    const ids = await insertTree(phone, ['A/', 'A/x']);
    const backup = await createManualBackup(phone);
    const { undoSteps } = await trashItems(phone, { itemIds: [ids.A] });
    await restoreBackup(phone, backup.id);

    await undoChanges(phone, undoSteps);

    expect(await getTreePaths(phone)).toEqual(['A/', 'A/x', 'A/', 'A/x']);
  });

  test('followed by the Undo of an earlier move puts nothing into a folder that is gone', async () => {
    const phone = await createTestDependencies();
    const { x: itemId } = await insertTree(phone, ['x']);
    const backup = await createManualBackup(phone);
    const folder = await insertFolder(phone, { name: 'A' });
    await moveItems(phone, { itemIds: [itemId], destinationId: folder.id });
    const { undoSteps } = await moveItems(phone, { itemIds: [itemId], destinationId: ROOT_FOLDER_ID });
    await restoreBackup(phone, backup.id);

    await Promise.allSettled([undoChanges(phone, undoSteps)]);

    expect(await getTreePaths(phone)).toEqual(['x']);
  });

  test('brings default folders that receive the next new app', async () => {
    const [source, phone] = [await createProPhone(1), await createProPhone(2)];
    source.installedApps.setApps([{ label: 'WhatsApp', packageName: 'com.whatsapp' }]);
    await acceptDefaultFolders(source, { sortsNewApps: true });
    phone.installedApps.setApps([GMAIL]);
    await scanApps(phone);
    await importArchive(phone, await exportArchive(source));
    phone.installedApps.setApps([GMAIL, SIGNAL]);

    await scanApps(phone);

    expect(await getTreePaths(phone)).toEqual(['Social/', 'Social/WhatsApp', 'Social/Signal']);
  });

  test('with an older backup lets the next sync add the newer videos again', async () => {
    const { dependencies: phone, folderId } = await createSyncedPlaylist([PASTA]);
    const backup = await createManualBackup(phone);
    setUpstreamItems(phone, [PASTA, SOUP]);
    await syncAllPlaylists(phone);
    await restoreBackup(phone, backup.id);

    await syncAllPlaylists(phone);

    expect(await getChildNames(phone, folderId)).toEqual(['Pasta', 'Soup']);
  });
});

describe('while a sync waits for its page', () => {
  async function syncDuring(phone: TestDependencies, change: () => Promise<unknown>) {
    const { listItems } = phone.playlistSource;
    setUpstreamItems(phone, [PASTA, SOUP, BREAD]);
    phone.playlistSource.listItems = (...request) => change().then(() => listItems(...request));
    await syncAllPlaylists(phone);
  }

  test('a video that is moved out does not return', async () => {
    const { dependencies: phone } = await createSyncedPlaylist();
    const itemIds = [await getItemIdByName(phone, 'Pasta')];

    await syncDuring(phone, () => moveItems(phone, { itemIds, destinationId: ROOT_FOLDER_ID }));

    expect(await getTreePaths(phone)).toEqual(['Cooking/', 'Cooking/Soup', 'Cooking/Bread', 'Pasta']);
  });

  test('a folder that is deleted gets no orphaned video', async () => {
    const { dependencies: phone, folderId } = await createSyncedPlaylist();

    await syncDuring(phone, () => trashItems(phone, { itemIds: [folderId] }));

    expect((await readTables(phone)).items).toHaveLength(1);
  });
});

test('an automatic backup that failed on a full disk is written by the next attempt', async () => {
  const phone = await createTestDependencies();
  await insertFolder(phone, { name: 'Travel' });
  await setSettings(phone, { hasUnsavedLayoutChanges: true });
  phone.fileSystem.setFreeBytes(0);
  await Promise.allSettled([createDailyBackupIfDue(phone)]);
  phone.fileSystem.setFreeBytes(1_000_000);

  await createDailyBackupIfDue(phone);

  expect(await selectBackups(phone.database)).toMatchObject([{ kind: 'daily' }]);
});
