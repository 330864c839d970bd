import { selectSettings } from '@/database/settings';
import { DAY_MS } from '@/domain/durations';
import { StorageFullError } from '@/domain/errors';
import { createProDependencies } from '@test/support/backups';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { readFiles } from '@test/support/files';

import { disableWeeklyExport, enableWeeklyExport, runWeeklyExportIfDue } from './weekly-export';
import { GrantLimitError } from '../file-shortcuts/grant-directory';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createProDependencies();
  await enableWeeklyExport(dependencies);
  dependencies.clock.advanceTime(7 * DAY_MS);
});

/** Runs `listener` when the next export has created its file. */
function interceptNextWrite(listener: () => Promise<unknown>) {
  const { fileStreams } = dependencies;
  const original = { ...fileStreams };
  fileStreams.openWriter = async (uri) => {
    fileStreams.openWriter = original.openWriter;
    await listener();
    return original.openWriter(uri);
  };
}

/** Resolves when an export has created its file. That export never continues. */
function runKilledExport() {
  return new Promise((resolve) => {
    interceptNextWrite(() => new Promise(() => resolve(undefined)));
    void runWeeklyExportIfDue(dependencies);
  });
}

test('stays off when it is turned off during an export', async () => {
  interceptNextWrite(() => disableWeeklyExport(dependencies));

  await runWeeklyExportIfDue(dependencies);

  expect((await selectSettings(dependencies.database)).weeklyExportDirectoryUri).toBeNull();
});

test('records no failure of an export that was turned off meanwhile', async () => {
  interceptNextWrite(() => disableWeeklyExport(dependencies).then(() => dependencies.fileSystem.setFreeBytes(0)));

  await Promise.allSettled([runWeeklyExportIfDue(dependencies)]);

  expect((await selectSettings(dependencies.database)).weeklyExportFailedAt).toBeNull();
});

test('deletes the incomplete zip that a killed process left among the exports', async () => {
  await runKilledExport();
  dependencies.clock.advanceTime(DAY_MS);

  await runWeeklyExportIfDue(dependencies);

  expect(Object.keys(readFiles(dependencies))).toHaveLength(2);
});

test('rejects with the cause when the failure cannot be recorded', async () => {
  interceptNextWrite(async () => {
    dependencies.fileSystem.setFreeBytes(0);
    dependencies.database.runTransaction = () => Promise.reject(new Error('disk I/O error'));
  });

  await expect(runWeeklyExportIfDue(dependencies)).rejects.toBeInstanceOf(StorageFullError);
});

test("refuses a directory whose grant would make Android drop a document's", async () => {
  dependencies.uriGrants.setMaxGrantCount(1);

  await expect(enableWeeklyExport(dependencies)).rejects.toBeInstanceOf(GrantLimitError);
});
