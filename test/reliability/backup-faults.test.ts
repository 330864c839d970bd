import { selectBackups } from '@/database/backups';
import { createManualBackup } from '@/services/backup/create-local-backup';
import { importLayout, restoreBackup } from '@/services/backup/import-layout';
import { exportFullLayout, insertFullLayout, MAIL_APP, previewArchive, readLibrary } from '@test/support/backups';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { grantPro } from '@test/support/grant-pro';
import { injectFaults, readTables } from '@test/support/inject-faults';
import { insertBookmark, insertItem, setSettings } from '@test/support/items';

/** A backup's file name is omitted, because its zip holds the wall-clock time. */
async function readState(phone: TestDependencies) {
  return {
    tables: await readTables(phone, ['backups', 'backupReferences']),
    backupKinds: (await selectBackups(phone.database)).map((backup) => backup.kind),
    files: (await readLibrary(phone)).files,
  };
}

test.each(['replace', 'merge'] as const)(
  'a %s import leaves the whole old state or the whole new one',
  async (mode) => {
    const { archive } = await exportFullLayout();

    const { faultCount, violations } = await injectFaults({
      async arrange(phone) {
        await grantPro(phone);
        await insertItem(phone, {
          id: 'auto-added',
          type: 'app',
          name: 'Mail',
          target: MAIL_APP.packageName,
          source: 'appScan',
        });
        return previewArchive(phone, archive);
      },
      act: (phone, preview) => importLayout(phone, { preview, mode }),
      readState,
    });

    expect(violations).toEqual([]);
    expect(faultCount).toBeGreaterThan(25);
  },
);

test('a restore leaves the whole old state or the whole new one', async () => {
  const { faultCount, violations } = await injectFaults({
    async arrange(phone) {
      await insertFullLayout(phone);
      const backup = await createManualBackup(phone);
      await insertBookmark(phone, { name: 'Added later' });
      await setSettings(phone, { themeMode: 'light' });
      return backup.id;
    },
    act: restoreBackup,
    readState,
  });

  expect(violations).toEqual([]);
  expect(faultCount).toBeGreaterThan(25);
});
