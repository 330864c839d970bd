import { deleteBackup, selectBackups } from '@/database/backups';
import { BackupNotFoundError } from '@/domain/backup/backup-errors';
import { DAY_MS } from '@/domain/durations';
import { insertFullLayout, readLibrary } from '@test/support/backups';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getChildren, insertBookmark, setSettings } from '@test/support/items';

import { createDailyBackupIfDue, createManualBackup } from './create-local-backup';
import { restoreBackup } from './import-layout';
import { trashItems } from '../organize/trash-items';

async function listKinds({ database }: TestDependencies) {
  return (await selectBackups(database)).map((backup) => backup.kind);
}

async function runChangedDays(phone: TestDependencies, dayCount: number) {
  for (let day = 0; day < dayCount; day++) {
    phone.clock.advanceTime(DAY_MS);
    await insertBookmark(phone, { name: `Day ${day}` });
    await setSettings(phone, { hasUnsavedLayoutChanges: true });
    await createDailyBackupIfDue(phone);
  }
}

async function restoreRepeatedly(phone: TestDependencies, backupId: string, restoreCount: number) {
  for (let index = 0; index < restoreCount; index++) {
    await restoreBackup(phone, backupId);
  }
}

test('restores every field without Pro', async () => {
  const phone = await createTestDependencies();
  phone.installedApps.setApps([{ label: 'Mail', packageName: 'com.example.mail' }]);
  await insertFullLayout(phone);
  const library = await readLibrary(phone);
  const backup = await createManualBackup(phone);
  await trashItems(phone, { itemIds: (await getChildren(phone)).map((item) => item.id) });

  await restoreBackup(phone, backup.id);

  expect(await readLibrary(phone)).toEqual(library);
});

test('rejects the restore of a deleted backup', async () => {
  const phone = await createTestDependencies();
  const backup = await createManualBackup(phone);
  await phone.database.runTransaction((transaction) => deleteBackup(transaction, backup.id));

  await expect(restoreBackup(phone, backup.id)).rejects.toBeInstanceOf(BackupNotFoundError);
});

test('writes no daily backup while the layout is unchanged', async () => {
  const phone = await createTestDependencies();
  await runChangedDays(phone, 1);
  phone.clock.advanceTime(2 * DAY_MS);

  await createDailyBackupIfDue(phone);

  expect(await listKinds(phone)).toEqual(['daily']);
});

test('writes at most one daily backup a day', async () => {
  const phone = await createTestDependencies();
  await runChangedDays(phone, 1);
  phone.clock.advanceTime(DAY_MS - 1);
  await setSettings(phone, { hasUnsavedLayoutChanges: true });

  await createDailyBackupIfDue(phone);

  expect(await listKinds(phone)).toEqual(['daily']);
});

test('keeps the newest seven daily backups and every manual one', async () => {
  const phone = await createTestDependencies();
  await createManualBackup(phone);

  await runChangedDays(phone, 9);

  expect((await selectBackups(phone.database)).map((backup) => backup.itemCount)).toEqual([9, 8, 7, 6, 5, 4, 3, 0]);
});

test('keeps three backups from before a restore, apart from the daily ones', async () => {
  const phone = await createTestDependencies();
  await runChangedDays(phone, 1);

  await restoreRepeatedly(phone, (await selectBackups(phone.database))[0].id, 4);

  expect(await listKinds(phone)).toEqual(['beforeRestore', 'beforeRestore', 'beforeRestore', 'daily']);
});

test('writes no daily backup of an empty library', async () => {
  const phone = await createTestDependencies();
  await setSettings(phone, { hasUnsavedLayoutChanges: true });

  await createDailyBackupIfDue(phone);

  expect(await selectBackups(phone.database)).toEqual([]);
});
