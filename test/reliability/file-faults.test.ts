import { createFileLink } from '@/domain/files/file-shortcut';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { enableWeeklyExport } from '@/services/backup/weekly-export';
import { renameEntry } from '@/services/file-operations/name-entries';
import { discardAbandonedFiles } from '@/services/file-operations/partial-files';
import { addGrantedDirectory } from '@/services/file-operations/storage-roots';
import { transferEntries } from '@/services/file-operations/transfer-entries';
import { addFileShortcuts } from '@/services/file-shortcuts/add-file-shortcuts';
import { findMissingDocuments } from '@/services/file-shortcuts/find-missing-documents';
import { releaseUnusedGrants } from '@/services/file-shortcuts/release-unused-grants';
import { relinkDocuments } from '@/services/file-shortcuts/relink-documents';
import { relinkItem } from '@/services/file-shortcuts/relink-item';
import { saveToDevice } from '@/services/file-shortcuts/save-to-device';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { getEntry, getGrantedUris, getUri, insertFileShortcut, readFiles, writeFiles } from '@test/support/files';
import { grantPro } from '@test/support/grant-pro';
import { injectFaults, readTables, type FaultScenario } from '@test/support/inject-faults';
import { setSettings } from '@test/support/items';

/** A directory with a shortcut to one of its files, and a shortcut whose file has moved. */
async function arrange(dependencies: TestDependencies) {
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

function transferDirectory(dependencies: TestDependencies, mode: 'copy' | 'move', destinationPath: string) {
  const entries = [getEntry(dependencies, 'A')];
  return transferEntries(dependencies, {
    mode,
    entries,
    destinationUri: getUri(destinationPath),
    resolveConflict: jest.fn(),
  });
}

const OPERATIONS: Record<string, FaultScenario<Awaited<ReturnType<typeof arrange>>>['act']> = {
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
};

test.each(Object.entries(OPERATIONS))('%s changes files and shortcuts together, or neither', async (_name, act) => {
  const { violations } = await injectFaults({ arrange, act, readState });

  expect(violations).toEqual([]);
});

// A move is not undone when its shortcuts cannot be stored, because moving the files back can fail too.
test.each(['Documents', 'card'])('a failed move to %s loses no file, and Relink repairs its shortcut', async (path) => {
  const { violations } = await injectFaults({
    arrange,
    async act(dependencies) {
      try {
        await transferDirectory(dependencies, 'move', path);
      } finally {
        await relinkDocuments(dependencies, {}).catch(() => relinkDocuments(dependencies, {}));
      }
    },
    readState: async (dependencies) => ({
      contents: Object.values(readFiles(dependencies)).sort(),
      missingCount: (await findMissingDocuments(dependencies)).length,
    }),
  });

  expect(violations).toEqual([]);
});

test('addGrantedDirectory is atomic whichever statement fails', async () => {
  const { violations } = await injectFaults({ arrange, act: addGrantedDirectory });

  expect(violations).toEqual([]);
});

test('enableWeeklyExport keeps the directory only after a whole export', async () => {
  const { violations } = await injectFaults({
    arrange: grantPro,
    act: (dependencies) => enableWeeklyExport(dependencies),
  });

  expect(violations).toEqual([]);
});

test('discardAbandonedFiles reports a file that it could not delete', async () => {
  const { violations } = await injectFaults({
    async arrange(dependencies) {
      writeFiles(dependencies, { '.partial-1': 'incomplete' });
      await setSettings(dependencies, { partialFileUris: [getUri('.partial-1')] });
    },
    act: (dependencies) => discardAbandonedFiles(dependencies, []),
    readState,
  });

  expect(violations).toEqual([]);
});

test('releaseUnusedGrants releases nothing when it cannot read the references', async () => {
  const { violations } = await injectFaults({
    async arrange(dependencies) {
      await addGrantedDirectory(dependencies);
      await dependencies.uriGrants.persistGrant('content://cloud.example/document/1');
    },
    act: (dependencies) => releaseUnusedGrants(dependencies, { grantedBefore: Infinity }),
    readState: getGrantedUris,
  });

  expect(violations).toEqual([]);
});
