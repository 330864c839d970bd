import { FileExistsError } from '@/domain/files/file-errors';
import { InvalidFileNameError } from '@/domain/files/file-names';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getEntry, getUri, insertFileShortcut, readFiles, reloadItem, writeFiles } from '@test/support/files';

import { createDirectory, renameEntry } from './name-entries';
import { trashItems } from '../organize/trash-items';
import { undoChanges } from '../undo-changes';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  writeFiles(dependencies, { 'Documents/report.pdf': '1' });
});

function renameReport(name: string) {
  const entry = getEntry(dependencies, 'Documents/report.pdf');
  return renameEntry(dependencies, { directoryUri: getUri('Documents'), entry, name });
}

test('creates a directory with the trimmed name', async () => {
  await createDirectory(dependencies, { directoryUri: getUri('Documents'), name: ' Taxes ' });

  expect(dependencies.fileSystem.hasDirectory(getUri('Documents/Taxes'))).toBe(true);
});

test('rejects a directory name that leaves its parent', async () => {
  const creation = createDirectory(dependencies, { directoryUri: getUri('Documents'), name: '../Taxes' });

  await expect(creation).rejects.toBeInstanceOf(InvalidFileNameError);
});

test('renames a file when only the letter case changes', async () => {
  await renameReport('Report.PDF');

  expect(readFiles(dependencies)).toEqual({ 'Documents/Report.PDF': '1' });
});

test('rejects the name of another file in any letter case', async () => {
  writeFiles(dependencies, { 'Documents/notes.pdf': '2' });

  await expect(renameReport('NOTES.pdf')).rejects.toBeInstanceOf(FileExistsError);
});

test('updates a shortcut that was added through the picker', async () => {
  const target = 'content://com.android.externalstorage.documents/document/primary%3ADocuments%2Freport.pdf';
  const shortcut = await insertFileShortcut(dependencies, 'Documents/report.pdf', { target });

  await renameReport('Summary.txt');

  expect(await reloadItem(dependencies, shortcut)).toMatchObject({
    name: 'Summary',
    target: 'file:///storage/emulated/0/Documents/Summary.txt',
    fileInfo: { displayName: 'Summary.txt', relativePath: 'Documents/Summary.txt', mimeType: 'text/plain' },
  });
});

test('updates the type of a shortcut whose file size is unknown', async () => {
  const fileInfo = { displayName: 'report.pdf', sizeBytes: null, mimeType: 'application/pdf', relativePath: null };
  const shortcut = await insertFileShortcut(dependencies, 'Documents/report.pdf', { fileInfo });

  await renameReport('report.txt');

  expect((await reloadItem(dependencies, shortcut)).fileInfo?.mimeType).toBe('text/plain');
});

test('keeps a shortcut name that the user chose', async () => {
  const shortcut = await insertFileShortcut(dependencies, 'Documents/report.pdf', { name: 'For Monday' });

  await renameReport('Summary.pdf');

  expect((await reloadItem(dependencies, shortcut)).name).toBe('For Monday');
});

test.each([
  ['a shortcut', {}],
  ['a shortcut with a typed address', { fileInfo: null }],
])('updates %s in Trash', async (_description, fields) => {
  const shortcut = await insertFileShortcut(dependencies, 'Documents/report.pdf', fields);
  const { undoSteps } = await trashItems(dependencies, { itemIds: [shortcut.id] });

  await renameReport('Summary.pdf');
  await undoChanges(dependencies, undoSteps);

  expect((await reloadItem(dependencies, shortcut)).target).toBe('file:///storage/emulated/0/Documents/Summary.pdf');
});
