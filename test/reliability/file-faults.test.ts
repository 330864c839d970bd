import { selectSettings } from '@/database/settings';
import { DAY_MS } from '@/domain/durations';
import { createFileLink } from '@/domain/files/file-shortcut';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { disableWeeklyExport, enableWeeklyExport, runWeeklyExportIfDue } from '@/services/backup/weekly-export';
import { deleteEntries } from '@/services/file-operations/delete-entries';
import { createDirectory, renameEntry } from '@/services/file-operations/name-entries';
import { discardAbandonedFiles } from '@/services/file-operations/partial-files';
import { addGrantedDirectory, removeGrantedDirectory } from '@/services/file-operations/storage-roots';
import { addFileShortcuts } from '@/services/file-shortcuts/add-file-shortcuts';
import { findMissingDocuments } from '@/services/file-shortcuts/find-missing-documents';
import { releaseUnusedGrants } from '@/services/file-shortcuts/release-unused-grants';
import { relinkDocuments } from '@/services/file-shortcuts/relink-documents';
import { relinkItem } from '@/services/file-shortcuts/relink-item';
import { saveToDevice } from '@/services/file-shortcuts/save-to-device';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { chooseReplace, runTransfer } from '@test/support/file-transfers';
import { getEntry, getGrantedUris, getUri, insertFileShortcut, readFiles, writeFiles } from '@test/support/files';
import { grantPro } from '@test/support/grant-pro';
import { injectFaults, readTables, type FaultScenario } from '@test/support/inject-faults';
import { setSettings } from '@test/support/items';

/** A directory with a shortcut to one of its files, and a shortcut whose file has moved. */
async function createInitialState(dependencies: TestDependencies) {
  writeFiles(dependencies, { 'A/one.txt': '1', 'A/two.txt': '2', 'lease.pdf': '3', 'Documents/lease.pdf': '3' });
  const item = await insertFileShortcut(dependencies, 'A/one.txt');
  const missingItem = await insertFileShortcut(dependencies, 'lease.pdf');
  dependencies.fileSystem.deleteFile(getUri('lease.pdf'));
  dependencies.documentPicker.queueStoredFiles(['Documents/lease.pdf']);
  return { item, missingItem };
}

async function readState(dependencies: TestDependencies) {
  return { files: readFiles(dependencies), items: (await readTables(dependencies)).items };
}

/** A process that is killed before it records a new partial file leaves that file, hidden and empty. */
function readNonEmptyFiles(dependencies: TestDependencies) {
  return Object.entries(readFiles(dependencies))
    .filter(([, content]) => content !== '')
    .sort();
}

/** A source that cannot be deleted stays beside its copy, so equal contents count once. */
async function readMoveState(dependencies: TestDependencies) {
  return {
    contents: new Set(readNonEmptyFiles(dependencies).map(([, content]) => content)),
    missingCount: (await findMissingDocuments(dependencies)).length,
    items: (await readTables(dependencies)).items,
  };
}

function transferDirectory(dependencies: TestDependencies, mode: 'copy' | 'move', destinationPath: string) {
  return runTransfer(dependencies, mode, ['A'], destinationPath);
}

const OPERATIONS: Record<string, FaultScenario<Awaited<ReturnType<typeof createInitialState>>>['runOperation']> = {
  addFileShortcuts: (dependencies) =>
    addFileShortcuts(dependencies, {
      parentId: ROOT_FOLDER_ID,
      type: 'file',
      links: [createFileLink(getEntry(dependencies, 'A'))],
    }),
  relinkItem: (dependencies, { missingItem }) =>
    relinkItem(dependencies, { item: missingItem, confirmDirectoryGrant: jest.fn() }),
  relinkDocuments: (dependencies) => relinkDocuments(dependencies, {}),
  saveToDevice: (dependencies, { item }) => saveToDevice(dependencies, item),
  renameEntry: (dependencies) =>
    renameEntry(dependencies, { directoryUri: getUri(''), entry: getEntry(dependencies, 'A'), name: 'B' }),
  'a change of letter case': (dependencies) =>
    renameEntry(dependencies, { directoryUri: getUri(''), entry: getEntry(dependencies, 'A'), name: 'a' }),
  'a copy': (dependencies) => transferDirectory(dependencies, 'copy', 'card'),
  'a move within a volume': (dependencies) => transferDirectory(dependencies, 'move', 'Documents'),
};

test.each(Object.entries(OPERATIONS))(
  '%s changes files and shortcuts together, or neither',
  async (_name, runOperation) => {
    const { violations } = await injectFaults({ createInitialState, runOperation, readState });

    expect(violations).toEqual([]);
  },
);

test('a failed move between volumes leaves every file and a shortcut that opens', async () => {
  const { violations } = await injectFaults({
    createInitialState,
    runOperation: (dependencies) => transferDirectory(dependencies, 'move', 'card'),
    readState: readMoveState,
  });

  expect(violations).toEqual([]);
});

test('a move between volumes that is killed leaves a shortcut that opens', async () => {
  const { violations } = await injectFaults({
    createInitialState,
    runOperation: (dependencies) => transferDirectory(dependencies, 'move', 'card'),
    isFaultPermanent: true,
    recover: (dependencies) => discardAbandonedFiles(dependencies, []),
    readState: readMoveState,
  });

  expect(violations).toEqual([]);
});

test.each([false, true])(
  'Replace leaves the old file or the new one, with isFaultPermanent=%s',
  async (isFaultPermanent) => {
    const { violations } = await injectFaults({
      createInitialState: async (dependencies) =>
        writeFiles(dependencies, { 'a.txt': 'new', 'Documents/a.txt': 'old' }),
      runOperation: (dependencies) =>
        runTransfer(dependencies, 'copy', ['a.txt'], 'Documents', { resolveConflict: chooseReplace }),
      isFaultPermanent,
      recover: (dependencies) => discardAbandonedFiles(dependencies, []),
      readState: async (dependencies) => readNonEmptyFiles(dependencies),
    });

    expect(violations).toEqual([]);
  },
);

test('createDirectory reports a failure', async () => {
  const { violations } = await injectFaults({
    createInitialState,
    runOperation: (dependencies) => createDirectory(dependencies, { directoryUri: getUri('A'), name: 'B' }),
    readState: async ({ fileSystem }) => fileSystem.hasDirectory(getUri('A/B')),
  });

  expect(violations).toEqual([]);
});

test('deleteEntries reports a failure', async () => {
  const { violations } = await injectFaults({
    createInitialState,
    runOperation: (dependencies) => deleteEntries(dependencies, [getEntry(dependencies, 'A')]),
    readState: async ({ fileSystem }) => fileSystem.hasDirectory(getUri('A')),
  });

  expect(violations).toEqual([]);
});

test('removeGrantedDirectory is atomic whichever statement fails', async () => {
  const { violations } = await injectFaults({
    createInitialState: addGrantedDirectory,
    runOperation: (dependencies, directory) => removeGrantedDirectory(dependencies, directory.uri),
  });

  expect(violations).toEqual([]);
});

test('addGrantedDirectory is atomic whichever statement fails', async () => {
  const { violations } = await injectFaults({ createInitialState, runOperation: addGrantedDirectory });

  expect(violations).toEqual([]);
});

test('enableWeeklyExport keeps the directory only after a whole export', async () => {
  const { violations } = await injectFaults({
    createInitialState: grantPro,
    runOperation: (dependencies) => enableWeeklyExport(dependencies),
    readState: async ({ database }) => ({ ...(await selectSettings(database)), weeklyExportPartialUri: null }),
  });

  expect(violations).toEqual([]);
});

describe('with a weekly export that is due', () => {
  async function arrangeDueExport(dependencies: TestDependencies) {
    await grantPro(dependencies);
    await enableWeeklyExport(dependencies);
    dependencies.clock.advanceTime(7 * DAY_MS);
  }

  test('disableWeeklyExport is atomic whichever statement fails', async () => {
    const { violations } = await injectFaults({
      createInitialState: arrangeDueExport,
      runOperation: disableWeeklyExport,
    });

    expect(violations).toEqual([]);
  });

  test('the launch after a killed export leaves one more export', async () => {
    const { violations } = await injectFaults({
      createInitialState: arrangeDueExport,
      runOperation: runWeeklyExportIfDue,
      isFaultPermanent: true,
      async recover(dependencies) {
        dependencies.clock.advanceTime(DAY_MS);
        await runWeeklyExportIfDue(dependencies);
      },
      readState: async (dependencies) => readNonEmptyFiles(dependencies).length,
    });

    expect(violations).toEqual([]);
  });
});

test('discardAbandonedFiles reports a file that it could not delete', async () => {
  const { violations } = await injectFaults({
    async createInitialState(dependencies) {
      writeFiles(dependencies, { '.partial-1': 'incomplete' });
      await setSettings(dependencies, { partialFileUris: [getUri('.partial-1')] });
    },
    runOperation: (dependencies) => discardAbandonedFiles(dependencies, []),
    readState,
  });

  expect(violations).toEqual([]);
});

test('releaseUnusedGrants releases nothing when it cannot read the references', async () => {
  const { violations } = await injectFaults({
    async createInitialState(dependencies) {
      await addGrantedDirectory(dependencies);
      await dependencies.uriGrants.persistGrant('content://cloud.example/document/1');
    },
    runOperation: (dependencies) => releaseUnusedGrants(dependencies, { grantedBefore: Infinity }),
    readState: getGrantedUris,
  });

  expect(violations).toEqual([]);
});
