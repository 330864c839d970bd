import { createPartialFile } from '@/services/file-operations/partial-files';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getUri, readFiles } from '@test/support/files';

import { startPartialFileCleanup } from './start-partial-file-cleanup';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('deletes at launch what a killed process left behind', async () => {
  await createPartialFile(dependencies, getUri('Documents'));

  startPartialFileCleanup(dependencies);
  await jest.runAllTimersAsync();

  expect(readFiles(dependencies)).toEqual({});
});

test('deletes a partial file when its card is inserted again', async () => {
  await createPartialFile(dependencies, getUri('card'));
  dependencies.fileSystem.setCardInserted(false);
  startPartialFileCleanup(dependencies);
  await jest.runAllTimersAsync();

  dependencies.fileSystem.setCardInserted(true);
  await jest.runAllTimersAsync();

  expect(readFiles(dependencies)).toEqual({});
});

test('keeps the file of a running copy when another volume changes', async () => {
  startPartialFileCleanup(dependencies);
  await jest.runAllTimersAsync();
  const { uri } = await createPartialFile(dependencies, getUri('Documents'));

  dependencies.fileSystem.setCardInserted(false);
  await jest.runAllTimersAsync();

  expect(dependencies.fileSystem.hasFile(uri)).toBe(true);
});
