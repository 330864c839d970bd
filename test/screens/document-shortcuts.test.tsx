import { screen } from '@testing-library/react-native';

import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getUri, insertFileShortcut, reloadItem, writeFiles } from '@test/support/files';
import { getChildNames } from '@test/support/items';
import { pressControl, renderApp } from '@test/support/render-app';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function openMissingShortcut() {
  writeFiles(dependencies, { 'Lease.pdf': '1', 'Documents/Lease.pdf': '1' });
  const shortcut = await insertFileShortcut(dependencies, 'Lease.pdf');
  dependencies.fileSystem.deleteFile(getUri('Lease.pdf'));
  await renderApp(dependencies);
  await pressControl(/^Lease/);
  await screen.findByRole('heading', { name: 'File not found' });
  return shortcut;
}

test('adds several documents at once', async () => {
  writeFiles(dependencies, { 'Lease.pdf': '1', 'Budget.xlsx': '2' });
  dependencies.documentPicker.queueStoredFiles(['Lease.pdf', 'Budget.xlsx']);
  await renderApp(dependencies);

  await pressControl('Add');
  await pressControl(/^Document/);

  await screen.findByText('2 shortcuts added');
  expect(await getChildNames(dependencies)).toEqual(['Lease', 'Budget']);
});

test('shows the folder after adding documents from the Import Hub', async () => {
  writeFiles(dependencies, { 'Lease.pdf': '1' });
  dependencies.documentPicker.queueStoredFiles(['Lease.pdf']);
  await renderApp(dependencies, '/import');

  await pressControl(/^Documents/);

  expect(await screen.findByRole('button', { name: /^Lease/ })).toBeOnTheScreen();
});

test('removes the shortcut to a missing file', async () => {
  await openMissingShortcut();

  await pressControl(/^Remove/);

  await screen.findByText('Shortcut moved to Trash');
  expect(await getChildNames(dependencies)).toEqual([]);
});

test('relinks a missing file through the picker', async () => {
  const shortcut = await openMissingShortcut();
  dependencies.documentPicker.queueStoredFiles(['Documents/Lease.pdf']);

  await pressControl(/^Relink/);

  await screen.findByText('Shortcut relinked');
  expect((await reloadItem(dependencies, shortcut)).fileInfo?.relativePath).toBe('Documents/Lease.pdf');
});

test('relinks missing files in bulk', async () => {
  await openMissingShortcut();

  await pressControl(/^Find all missing files/);
  await pressControl('Search phone');

  expect(await screen.findByText('Every file is linked')).toBeOnTheScreen();
});

test('marks a shortcut as soon as its memory card is removed', async () => {
  writeFiles(dependencies, { 'card/Map.pdf': '1' });
  await insertFileShortcut(dependencies, 'card/Map.pdf');
  await renderApp(dependencies);
  await screen.findByText('Map');

  dependencies.fileSystem.setCardInserted(false);

  expect(await screen.findByRole('button', { name: 'Map, Memory card not inserted' })).toBeOnTheScreen();
});

test('opens a directory shortcut in the File Manager', async () => {
  writeFiles(dependencies, { 'Documents/Taxes/2025.pdf': '1' });
  await insertFileShortcut(dependencies, 'Documents/Taxes');
  await renderApp(dependencies);

  await pressControl(/^Taxes/);

  expect(await screen.findByText('2025.pdf')).toBeOnTheScreen();
});
