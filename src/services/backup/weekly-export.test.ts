import { selectSettings } from '@/database/settings';
import { DAY_MS } from '@/domain/durations';
import { ProRequiredError } from '@/domain/errors';
import { createProDependencies, importArchive, insertFullLayout, readLibrary } from '@test/support/backups';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { setSettings } from '@test/support/items';

import { disableWeeklyExport, enableWeeklyExport, runWeeklyExportIfDue } from './weekly-export';

const DIRECTORY_URI = 'file:///storage/emulated/0/Documents';

function listExportUris({ fileSystem }: TestDependencies) {
  return fileSystem.listUris().filter((uri) => uri.startsWith(`${DIRECTORY_URI}/home-organizer-`));
}

async function createDependenciesWithWeeklyExport(elapsedMs: number) {
  const dependencies = await createProDependencies();
  dependencies.fileSystem.createDirectory(DIRECTORY_URI);
  await insertFullLayout(dependencies);
  await enableWeeklyExport(dependencies);
  dependencies.clock.advanceTime(elapsedMs);
  return dependencies;
}

async function createDependenciesWithFailedExport() {
  const dependencies = await createDependenciesWithWeeklyExport(7 * DAY_MS);
  dependencies.fileSystem.setFreeBytes(10);
  await Promise.allSettled([runWeeklyExportIfDue(dependencies)]);
  dependencies.fileSystem.setFreeBytes(1_000_000);
  return dependencies;
}

test('writes a full export as soon as it is enabled', async () => {
  const [dependencies, destination] = [await createDependenciesWithWeeklyExport(0), await createProDependencies(2)];

  await importArchive(destination, dependencies.fileSystem.readFile(listExportUris(dependencies)[0]).bytes);

  expect(await readLibrary(destination)).toEqual(await readLibrary(dependencies));
});

test.each([
  [7 * DAY_MS - 1, 1],
  [7 * DAY_MS, 2],
])('after %i ms, the directory holds %i exports', async (elapsedMs, expectedCount) => {
  const dependencies = await createDependenciesWithWeeklyExport(elapsedMs);

  await runWeeklyExportIfDue(dependencies);

  expect(listExportUris(dependencies)).toHaveLength(expectedCount);
});

test.each([
  ['after Pro is lost', (dependencies) => setSettings(dependencies, { isPro: false })],
  ['after it is disabled', disableWeeklyExport],
])('writes nothing %s', async (_description, changeState) => {
  const dependencies = await createDependenciesWithWeeklyExport(7 * DAY_MS);
  await changeState(dependencies);

  await runWeeklyExportIfDue(dependencies);

  expect(listExportUris(dependencies)).toHaveLength(1);
});

test('records the time of a failure', async () => {
  const dependencies = await createDependenciesWithFailedExport();

  expect((await selectSettings(dependencies.database)).weeklyExportFailedAt).toBe(Date.UTC(2027, 0, 17, 12));
});

test('clears the failure when a retry succeeds', async () => {
  const dependencies = await createDependenciesWithFailedExport();
  dependencies.clock.advanceTime(DAY_MS);

  await runWeeklyExportIfDue(dependencies);

  expect((await selectSettings(dependencies.database)).weeklyExportFailedAt).toBeNull();
});

test('requires Pro', async () => {
  await expect(enableWeeklyExport(await createTestDependencies())).rejects.toBeInstanceOf(ProRequiredError);
});
