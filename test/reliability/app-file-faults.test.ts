import { deleteBackup, selectBackups } from '@/database/backups';
import { selectUsedAppFiles } from '@/database/select-used-app-files';
import { selectSettings } from '@/database/settings';
import { DAY_MS } from '@/domain/durations';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { listShareEntries } from '@/domain/share/list-share-entries';
import { addCustomFont } from '@/services/appearance/custom-fonts';
import { pickImage } from '@/services/appearance/pick-image';
import { createDailyBackupIfDue, createManualBackup } from '@/services/backup/create-local-backup';
import { exportBookmarks, exportLayout } from '@/services/backup/export-layout';
import { deleteUnusedAppFiles } from '@/services/delete-unused-app-files';
import { saveShare } from '@/services/share/save-share';
import { FONT_FILE, PNG_FILE } from '@test/support/asset-files';
import { storeText } from '@test/support/backups';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { grantPro } from '@test/support/grant-pro';
import { injectFaults, readTables } from '@test/support/inject-faults';
import { insertBookmark, setSettings } from '@test/support/items';

/** A file that nothing references yet is not a partial state, since cleanup deletes it. A dangling reference is. */
async function findMissingFiles({ appFiles, database }: TestDependencies) {
  const storedReferences = (await appFiles.listFiles()).map((file) => file.reference);
  return [...(await database.runTransaction(selectUsedAppFiles))].filter((used) => !storedReferences.includes(used));
}

/** A backup's file name is omitted, because its zip holds the wall-clock time. */
async function readBackupState(dependencies: TestDependencies) {
  return {
    backupKinds: (await selectBackups(dependencies.database)).map((backup) => backup.kind),
    referenceCount: (await readTables(dependencies)).backupReferences.length,
    settings: await selectSettings(dependencies.database),
    missingFiles: await findMissingFiles(dependencies),
  };
}

async function insertChangedLayout(dependencies: TestDependencies) {
  await insertBookmark(dependencies, {
    name: 'News',
    iconKind: 'image',
    iconRef: await storeText(dependencies, 'icon'),
  });
  await setSettings(dependencies, { hasUnsavedLayoutChanges: true });
}

test('saveShare adds every entry with its file, or none', async () => {
  const { violations } = await injectFaults({
    async createInitialState({ fileSystem }) {
      const file = { uri: 'content://sender.example/1', displayName: 'a.pdf', mimeType: null, sizeBytes: 3 };
      fileSystem.writeFile(file.uri, 'pdf');
      return listShareEntries({ id: '1', text: 'A note', subject: '', files: [file] });
    },
    runOperation: (dependencies, entries) => saveShare(dependencies, { entries, destinationId: ROOT_FOLDER_ID }),
    readState: async (dependencies) => [
      await readTables(dependencies, ['settings']),
      await findMissingFiles(dependencies),
    ],
  });

  expect(violations).toEqual([]);
});

test('addCustomFont lists no font whose file is missing', async () => {
  const { violations } = await injectFaults({
    createInitialState: async ({ documentPicker }) => documentPicker.queueFiles([FONT_FILE]),
    runOperation: addCustomFont,
    readState: async (dependencies) => [await readTables(dependencies), await findMissingFiles(dependencies)],
  });

  expect(violations).toEqual([]);
});

test('pickImage leaves no temporary or partial file', async () => {
  const { violations } = await injectFaults({
    createInitialState: async ({ documentPicker }) => documentPicker.queueFiles([PNG_FILE]),
    runOperation: (dependencies) => pickImage(dependencies, 'icon'),
    readState: async ({ fileSystem }) => fileSystem.listUris(),
  });

  expect(violations).toEqual([]);
});

test.each([createManualBackup, createDailyBackupIfDue])(
  '%p records a whole backup or nothing',
  async (createBackup) => {
    const { violations } = await injectFaults({
      createInitialState: insertChangedLayout,
      runOperation: (dependencies) => createBackup(dependencies),
      readState: readBackupState,
    });

    expect(violations).toEqual([]);
  },
);

test('deleteBackup removes the backup together with its references', async () => {
  const { violations } = await injectFaults({
    createInitialState: (dependencies) => createManualBackup(dependencies),
    runOperation: ({ database }, backup) =>
      database.runTransaction((transaction) => deleteBackup(transaction, backup.id)),
    readState: readBackupState,
  });

  expect(violations).toEqual([]);
});

test.each([exportLayout, exportBookmarks])('%p leaves no incomplete document', async (runExport) => {
  const { violations } = await injectFaults({
    createInitialState: (dependencies) => insertChangedLayout(dependencies).then(() => grantPro(dependencies)),
    runOperation: (dependencies) => runExport(dependencies),
    readState: async ({ fileSystem }) =>
      fileSystem.listUris().map((uri) => [uri, fileSystem.readFile(uri).bytes.length > 0]),
  });

  expect(violations).toEqual([]);
});

test('deleteUnusedAppFiles deletes nothing when it cannot read the references', async () => {
  const { violations } = await injectFaults({
    async createInitialState(dependencies) {
      await insertChangedLayout(dependencies);
      await storeText(dependencies, 'unused');
    },
    runOperation: (dependencies) => deleteUnusedAppFiles(dependencies, dependencies.clock.getTime() + DAY_MS),
    readState: ({ appFiles }) => appFiles.listFiles(),
  });

  expect(violations).toEqual([]);
});
