import { selectBackups } from '@/database/backups';
import { selectSettings } from '@/database/settings';
import { createTestDependencies } from '@test/support/create-test-dependencies';
import { insertBookmark } from '@test/support/items';

import { startAutomaticBackup } from './start-automatic-backup';

async function startOnNewPhone() {
  const phone = await createTestDependencies();
  jest.useFakeTimers();
  startAutomaticBackup(phone);
  await jest.runAllTimersAsync();
  return phone;
}

afterEach(() => jest.useRealTimers());

test('backs up a changed layout on the next return to the app', async () => {
  const phone = await startOnNewPhone();
  await insertBookmark(phone, { name: 'News' });

  phone.appLifecycle.enterForeground();
  await jest.runAllTimersAsync();

  expect(await selectBackups(phone.database)).toMatchObject([{ kind: 'daily', itemCount: 1 }]);
});

test('does not count its own backup as a change', async () => {
  const phone = await startOnNewPhone();
  await insertBookmark(phone, { name: 'News' });

  phone.appLifecycle.enterForeground();
  await jest.runAllTimersAsync();

  expect((await selectSettings(phone.database)).hasUnsavedLayoutChanges).toBe(false);
});

test('remembers a change that happens while the backup is written', async () => {
  const phone = await startOnNewPhone();
  const { writeChunks } = phone.appFiles;
  phone.appFiles.writeChunks = async (...parameters) => {
    await insertBookmark(phone, { name: 'Late' });
    await new Promise((resolve) => setTimeout(resolve, 100));
    return writeChunks(...parameters);
  };
  await insertBookmark(phone, { name: 'News' });

  phone.appLifecycle.enterForeground();
  await jest.runAllTimersAsync();

  expect((await selectSettings(phone.database)).hasUnsavedLayoutChanges).toBe(true);
});
