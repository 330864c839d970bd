import { screen, waitFor } from '@testing-library/react-native';

import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getChildNames, insertBookmark, insertFolder, setSettings } from '@test/support/items';
import { pressControl, renderApp, typeText } from '@test/support/render-app';

import type { FakeShare } from '../../dev/fakes/fake-share-intent-source';

const ARTICLE = { text: 'https://a.example/article', subject: 'Article' };
const OVERSIZED_FILE = { displayName: 'Film.mp4', content: '', sizeBytes: 200_000_001 };

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function shareToRunningApp(share: FakeShare) {
  await renderApp(dependencies);
  dependencies.shareIntentSource.sendShare(share);
  await screen.findByText('Save to a folder');
}

function waitForReturnToSender() {
  return waitFor(() => expect(dependencies.activityLog.getEntries()).toHaveLength(1));
}

test('saves to the last destination that still exists', async () => {
  const folder = await insertFolder(dependencies, { name: 'Reading' });
  await setSettings(dependencies, { recentDestinationIds: ['deleted', folder.id] });
  await shareToRunningApp(ARTICLE);

  await pressControl('Save');

  await screen.findByRole('button', { name: /^Article/ });
  expect(await getChildNames(dependencies, folder.id)).toEqual(['Article']);
});

test('shows the saved item under its edited name', async () => {
  await shareToRunningApp(ARTICLE);

  await typeText('Name', 'For the train');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^For the train/ })).toBeOnTheScreen();
});

test('consumes a cancelled share without saving it', async () => {
  await shareToRunningApp(ARTICLE);

  await pressControl('Cancel');

  await waitForReturnToSender();
  expect(await dependencies.shareIntentSource.listPendingShares()).toEqual([]);
  expect(await getChildNames(dependencies)).toEqual([]);
});

test('asks before it discards an edited name', async () => {
  await shareToRunningApp(ARTICLE);
  await typeText('Name', 'Edited');

  await pressControl('Cancel');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('says where a link is already saved', async () => {
  await insertBookmark(dependencies, { name: 'Old', target: ARTICLE.text });

  await shareToRunningApp(ARTICLE);

  expect(await screen.findByText('Already saved in Root as “Old”')).toBeOnTheScreen();
});

test('saves the tabs that stay checked', async () => {
  await shareToRunningApp({ text: 'One https://a.example/\nTwo https://b.example/\nThree https://c.example/' });

  await pressControl(/^Two/, 'checkbox');
  await pressControl('Save 2 items');

  await waitForReturnToSender();
  expect(await getChildNames(dependencies)).toEqual(['One', 'Three']);
});

test('keeps a share that arrives while another is open', async () => {
  await shareToRunningApp(ARTICLE);
  dependencies.shareIntentSource.sendShare({ text: 'https://b.example/', subject: 'Later' });
  await screen.findByText('1 more share waiting');

  await pressControl('Save');
  await screen.findByDisplayValue('Later');
  await pressControl('Save');

  await waitForReturnToSender();
  expect(await getChildNames(dependencies)).toEqual(['Article', 'Later']);
});

test('names the size limit for a file above it', async () => {
  await shareToRunningApp({ files: [OVERSIZED_FILE] });

  expect(screen.getByText(/can be up to 200 MB/)).toBeOnTheScreen();
});

test('disables Save for a file above the size limit', async () => {
  await shareToRunningApp({ files: [OVERSIZED_FILE] });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('names the file that could not be copied', async () => {
  await shareToRunningApp({ files: [{ displayName: 'Scan.pdf', content: '', uri: 'content://sender.example/gone' }] });

  await pressControl('Save');

  expect(await screen.findByText("“Scan.pdf” can't be read anymore. Share it again.")).toBeOnTheScreen();
});
