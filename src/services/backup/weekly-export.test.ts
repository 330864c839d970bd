import { selectSettings } from '@/database/settings';
import { DAY_MS } from '@/domain/durations';
import { ProRequiredError } from '@/domain/errors';
import { createProPhone, importArchive, insertFullLayout, readLibrary } from '@test/support/backups';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { setSettings } from '@test/support/items';

import { disableWeeklyExport, enableWeeklyExport, runWeeklyExportIfDue } from './weekly-export';

const DIRECTORY_URI = 'file:///storage/emulated/0/Documents';

function listExportUris({ fileSystem }: TestDependencies) {
  return fileSystem.listUris().filter((uri) => uri.startsWith(`${DIRECTORY_URI}/home-organizer-`));
}

async function createEnabledPhone(elapsedMs: number) {
  const phone = await createProPhone();
  phone.fileSystem.createDirectory(DIRECTORY_URI);
  await insertFullLayout(phone);
  await enableWeeklyExport(phone);
  phone.clock.advanceTime(elapsedMs);
  return phone;
}

async function createFailedPhone() {
  const phone = await createEnabledPhone(7 * DAY_MS);
  phone.fileSystem.setFreeBytes(10);
  await Promise.allSettled([runWeeklyExportIfDue(phone)]);
  phone.fileSystem.setFreeBytes(1_000_000);
  return phone;
}

test('writes a full export as soon as it is enabled', async () => {
  const [phone, secondPhone] = [await createEnabledPhone(0), await createProPhone(2)];

  await importArchive(secondPhone, phone.fileSystem.readFile(listExportUris(phone)[0]).bytes);

  expect(await readLibrary(secondPhone)).toEqual(await readLibrary(phone));
});

test.each([
  [7 * DAY_MS - 1, 1],
  [7 * DAY_MS, 2],
])('after %i ms, the directory holds %i exports', async (elapsedMs, expectedCount) => {
  const phone = await createEnabledPhone(elapsedMs);

  await runWeeklyExportIfDue(phone);

  expect(listExportUris(phone)).toHaveLength(expectedCount);
});

test.each([
  ['after Pro is lost', (phone) => setSettings(phone, { isPro: false })],
  ['after it is disabled', disableWeeklyExport],
])('writes nothing %s', async (_description, changeState) => {
  const phone = await createEnabledPhone(7 * DAY_MS);
  await changeState(phone);

  await runWeeklyExportIfDue(phone);

  expect(listExportUris(phone)).toHaveLength(1);
});

test('records the time of a failure', async () => {
  const phone = await createFailedPhone();

  expect((await selectSettings(phone.database)).weeklyExportFailedAt).toBe(Date.UTC(2027, 0, 17, 12));
});

test('clears the failure when a retry succeeds', async () => {
  const phone = await createFailedPhone();
  phone.clock.advanceTime(DAY_MS);

  await runWeeklyExportIfDue(phone);

  expect((await selectSettings(phone.database)).weeklyExportFailedAt).toBeNull();
});

test('requires Pro', async () => {
  await expect(enableWeeklyExport(await createTestDependencies())).rejects.toBeInstanceOf(ProRequiredError);
});
