import { deleteBackup } from '@/database/backups';
import { DAY_MS } from '@/domain/durations';
import { insertFullLayout, storeText } from '@test/support/backups';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getChildren, insertBookmark, setSettings } from '@test/support/items';

import { createManualBackup } from './backup/create-local-backup';
import { deleteUnusedAppFiles } from './delete-unused-app-files';
import { trashItems } from './organize/trash-items';

async function cleanUpOnNextDay(phone: TestDependencies) {
  phone.clock.advanceTime(DAY_MS);
  await deleteUnusedAppFiles(phone, phone.clock.getTime());
  return phone.appFiles.listFiles();
}

async function createPhoneWithBackedUpIcon() {
  const phone = await createTestDependencies();
  await insertBookmark(phone, { name: 'News', iconKind: 'image', iconRef: await storeText(phone, 'icon') });
  const backup = await createManualBackup(phone);
  await phone.database.runTransaction((transaction) => transaction.execute("DELETE FROM items WHERE name = 'News'"));
  return { phone, backup };
}

test('deletes a file that nothing references', async () => {
  const phone = await createTestDependencies();
  await storeText(phone, 'unused');

  expect(await cleanUpOnNextDay(phone)).toEqual([]);
});

test('keeps the files of items and styles', async () => {
  const phone = await createTestDependencies();
  await insertFullLayout(phone);
  await setSettings(phone, { font: 'default', customFonts: [] });

  expect(await cleanUpOnNextDay(phone)).toHaveLength(5);
});

test('keeps the files of Trash', async () => {
  const phone = await createTestDependencies();
  await insertFullLayout(phone);
  await setSettings(phone, { font: 'default', customFonts: [] });
  await trashItems(phone, { itemIds: (await getChildren(phone)).map((item) => item.id) });

  expect(await cleanUpOnNextDay(phone)).toHaveLength(5);
});

test('keeps the fonts of the settings', async () => {
  const phone = await createTestDependencies();
  const customFonts = [{ reference: await storeText(phone, 'listed', 'ttf'), name: 'Listed' }];
  await setSettings(phone, { font: await storeText(phone, 'selected', 'ttf'), customFonts });

  expect(await cleanUpOnNextDay(phone)).toHaveLength(2);
});

test('keeps a local backup and the file that only it references', async () => {
  const { phone } = await createPhoneWithBackedUpIcon();

  expect(await cleanUpOnNextDay(phone)).toHaveLength(2);
});

test('deletes both once that backup is deleted', async () => {
  const { phone, backup } = await createPhoneWithBackedUpIcon();
  await phone.database.runTransaction((transaction) => deleteBackup(transaction, backup.id));

  expect(await cleanUpOnNextDay(phone)).toEqual([]);
});

test('keeps an unsaved file for as long as the app runs, even when its content is old', async () => {
  const phone = await createTestDependencies();
  await storeText(phone, 'picked');
  phone.clock.advanceTime(DAY_MS);
  const launchedAt = phone.clock.getTime();
  const reference = await storeText(phone, 'picked');
  phone.clock.advanceTime(30 * DAY_MS);

  await deleteUnusedAppFiles(phone, launchedAt);

  expect(await phone.appFiles.hasFile(reference)).toBe(true);
});

test('deletes the remains of an interrupted write', async () => {
  const phone = await createTestDependencies();
  const uri = 'file:///data/user/0/app.homeorganizer/files/app-files/7.partial';
  phone.fileSystem.writeFile(uri, 'half', phone.clock.getTime());

  await cleanUpOnNextDay(phone);

  expect(phone.fileSystem.hasFile(uri)).toBe(false);
});
