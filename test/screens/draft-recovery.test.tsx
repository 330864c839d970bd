import { screen, waitFor } from '@testing-library/react-native';

import { requireFolder } from '@/database/select-items';
import { selectSettings } from '@/database/settings';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { GIF_FILE } from '@test/support/asset-files';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getChildNames, insertFolder, setSettings } from '@test/support/items';
import { pressControl, renderApp, typeText } from '@test/support/render-app';

const ARTICLE = { text: 'https://a.example/article', subject: 'Article' };

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

/** The native queue of shares ends with the process. */
async function restartProcess() {
  const { shareIntentSource } = dependencies;
  screen.unmount();
  for (const { id } of await shareIntentSource.listPendingShares()) {
    await shareIntentSource.removeShare(id);
  }
  await renderApp(dependencies);
}

describe('Folder Style', () => {
  async function chooseBackgroundImage() {
    const folder = await insertFolder(dependencies, { name: 'Trip' });
    await renderApp(dependencies, `/folder-style?folderId=${folder.id}`);
    dependencies.documentPicker.queueFiles([GIF_FILE]);
    await pressControl('Image');
    await pressControl(/^Choose an image/);
    await screen.findByText('Change image');
    return folder;
  }

  test('continues with its changes after process death', async () => {
    const folder = await chooseBackgroundImage();
    await restartProcess();

    await pressControl('Continue');
    await pressControl('Save');

    await waitFor(async () =>
      expect((await requireFolder(dependencies.database, folder.id)).folderStyle?.backgroundKind).toBe('image'),
    );
  });

  test('clears its draft when the changes are discarded', async () => {
    await chooseBackgroundImage();
    await waitFor(async () => expect((await selectSettings(dependencies.database)).folderStyleDraft).not.toBeNull());

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(async () => expect((await selectSettings(dependencies.database)).folderStyleDraft).toBeNull());
  });

  test('returns to the unsaved edit from which it was opened', async () => {
    const { id } = await insertFolder(dependencies, { name: 'Trip' });
    await setSettings(dependencies, {
      editorDraft: { itemId: id, type: 'folder', parentId: ROOT_FOLDER_ID, changes: { name: 'Lisbon' } },
      folderStyleDraft: { folderId: id, changes: { folderColor: '#112233' } },
    });
    await renderApp(dependencies);

    await pressControl('Continue');
    await screen.findByText('Folder color');
    await pressControl('Save');

    expect(await screen.findByDisplayValue('Lisbon')).toBeOnTheScreen();
  });
});

describe('the Share Receiver', () => {
  async function receiveArticle() {
    dependencies.shareIntentSource.sendShare(ARTICLE);
    await renderApp(dependencies);
    await screen.findByDisplayValue('Article');
  }

  test('shows the share with its edited name after process death', async () => {
    await receiveArticle();
    await typeText('Name', 'For the train');
    await screen.findByDisplayValue('For the train');

    await restartProcess();

    expect(await screen.findByDisplayValue('For the train')).toBeOnTheScreen();
  });

  test('stays in this app after it saves a share from an earlier process', async () => {
    await receiveArticle();
    await restartProcess();

    await pressControl('Save');

    await waitFor(() => expect(screen.queryByText('Save to a folder')).not.toBeOnTheScreen());
    expect(dependencies.activityLog.getEntries()).toEqual([]);
  });

  test('saves a share from an earlier process', async () => {
    await receiveArticle();
    await restartProcess();

    await pressControl('Save');

    await waitFor(async () => expect(await getChildNames(dependencies)).toEqual(['Article']));
  });
});
