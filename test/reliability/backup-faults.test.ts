import { selectBackups } from '@/database/backups';
import { createManualBackup } from '@/services/backup/create-local-backup';
import { importLayout, restoreBackup, undoImport } from '@/services/backup/import-layout';
import { exportFullLayout, insertFullLayout, MAIL_APP, previewArchive, readLibrary } from '@test/support/backups';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { grantPro } from '@test/support/grant-pro';
import { injectFaults, readTables } from '@test/support/inject-faults';
import { insertBookmark, insertItem, setSettings } from '@test/support/items';

/** A backup's file name is omitted, because its zip holds the wall-clock time. */
async function readState(dependencies: TestDependencies) {
  return {
    tables: await readTables(dependencies, ['backups', 'backupReferences']),
    backupKinds: (await selectBackups(dependencies.database)).map((backup) => backup.kind),
    files: (await readLibrary(dependencies)).files,
  };
}

test.each(['replace', 'merge'] as const)(
  'a %s import leaves the whole old state or the whole new one',
  async (mode) => {
    const { archive } = await exportFullLayout();

    const { faultCount, violations } = await injectFaults({
      async createInitialState(dependencies) {
        await grantPro(dependencies);
        await insertItem(dependencies, {
          id: 'auto-added',
          type: 'app',
          name: 'Mail',
          target: MAIL_APP.packageName,
          source: 'appScan',
        });
        return previewArchive(dependencies, archive);
      },
      runOperation: (dependencies, preview) => importLayout(dependencies, { preview, mode }),
      readState,
    });

    expect(violations).toEqual([]);
    expect(faultCount).toBeGreaterThan(25);
  },
);

test('a restore leaves the whole old state or the whole new one', async () => {
  const { faultCount, violations } = await injectFaults({
    async createInitialState(dependencies) {
      await insertFullLayout(dependencies);
      const backup = await createManualBackup(dependencies);
      await insertBookmark(dependencies, { name: 'Added later' });
      await setSettings(dependencies, { themeMode: 'light' });
      return backup.id;
    },
    runOperation: restoreBackup,
    readState,
  });

  expect(violations).toEqual([]);
  expect(faultCount).toBeGreaterThan(25);
});

test.each(['replace', 'merge'] as const)('the Undo of a %s import is atomic whichever step fails', async (mode) => {
  const { archive } = await exportFullLayout();

  const { violations } = await injectFaults({
    async createInitialState(dependencies) {
      await grantPro(dependencies);
      return (await importLayout(dependencies, { preview: await previewArchive(dependencies, archive), mode })).undo;
    },
    runOperation: undoImport,
    readState,
  });

  expect(violations).toEqual([]);
});
