import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getUri, insertFileShortcut, reloadItem, writeFiles } from '@test/support/files';
import { insertBookmark, insertItem } from '@test/support/items';

import { AppLaunchError, openItem } from './open-item';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

test('records when a shortcut was opened', async () => {
  const item = await insertBookmark(dependencies, { name: 'News' });

  await openItem(dependencies, item);

  expect((await reloadItem(dependencies, item)).openedAt).toBe(Date.UTC(2027, 0, 10, 12));
});

test.each([
  ['bookmark', 'https://example.com/', 'link'],
  ['shared', 'geo:38.7,-9.1', 'map'],
  ['video', 'abc123XYZ00', 'video'],
] as const)('reports the content kind when no app handles %s %s', async (type, target, contentKind) => {
  const item = await insertItem(dependencies, { type, name: 'Item', target });
  dependencies.targetLauncher.setHasHandler(false);

  await expect(openItem(dependencies, item)).rejects.toMatchObject({ contentKind });
});

test('reports a file type that nothing can open', async () => {
  writeFiles(dependencies, { 'a.xyz': '1' });
  const item = await insertFileShortcut(dependencies, 'a.xyz');
  dependencies.targetLauncher.setHasHandler(false);

  await expect(openItem(dependencies, item)).rejects.toMatchObject({ contentKind: 'file' });
});

test('rejects an app that is not launchable', async () => {
  const item = await insertItem(dependencies, { type: 'app', name: 'Gone', target: 'com.example.gone' });

  await expect(openItem(dependencies, item)).rejects.toBeInstanceOf(AppLaunchError);
});

test('opens an app-owned file under its display name', async () => {
  const { reference } = await dependencies.appFiles.writeBytes(new Uint8Array([1]), 'pdf');
  const fileInfo = { displayName: 'Ticket.pdf', sizeBytes: 1, mimeType: null, relativePath: null };
  const item = await insertItem(dependencies, { type: 'document', name: 'Ticket', target: reference, fileInfo });
  const openFile = jest.spyOn(dependencies.targetLauncher, 'openFile');

  await openItem(dependencies, item);

  expect(openFile).toHaveBeenCalledWith({
    uri: 'file:///data/user/0/app.homeorganizer/files/app-files/55a54008ad1ba589aa210d2629c1df41.pdf',
    displayName: 'Ticket.pdf',
    mimeType: 'application/pdf',
  });
});

test.each([
  ['notFound', () => dependencies.fileSystem.deleteFile(getUri('card/a.pdf'))],
  ['cardRemoved', () => dependencies.fileSystem.setCardInserted(false)],
  ['permissionDenied', () => dependencies.deviceStorage.setPermission('denied')],
])('reports an unavailable file as %s', async (reason, makeUnavailable) => {
  writeFiles(dependencies, { 'card/a.pdf': '1' });
  const item = await insertFileShortcut(dependencies, 'card/a.pdf');
  makeUnavailable();

  await expect(openItem(dependencies, item)).rejects.toMatchObject({ reason });
});

test('hands no directory to another app', async () => {
  const item = await insertFileShortcut(dependencies, 'Documents');

  await openItem(dependencies, item);

  expect(dependencies.activityLog.getEntries()).toEqual([]);
});
