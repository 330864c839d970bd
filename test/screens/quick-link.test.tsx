import { screen, waitFor } from '@testing-library/react-native';

import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getPinnedLabels } from '@test/support/home-screen';
import { insertBookmarks, insertFolder } from '@test/support/items';
import { pressControl, renderApp, typeText } from '@test/support/render-app';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function openQuickLinkCreator() {
  const folder = await insertFolder(dependencies, { name: 'Trips' });
  await insertBookmarks(dependencies, { count: 10, parentId: folder.id });
  await renderApp(dependencies, `/quick-link?folderId=${folder.id}`);
}

test('pins a link with the typed label', async () => {
  await openQuickLinkCreator();

  await typeText('Label', '  Holiday ');
  await pressControl('Add to home screen');

  await waitFor(() => expect(getPinnedLabels(dependencies)).toEqual(['Holiday']));
});

test('rejects an empty label', async () => {
  await openQuickLinkCreator();
  await screen.findByLabelText('Quick link preview: Trips');

  await typeText('Label', ' ');

  expect(screen.getByRole('button', { name: 'Add to home screen' })).toBeDisabled();
});

test('says when the launcher does not support quick links', async () => {
  dependencies.shortcutManager.setPinningSupported(false);

  await openQuickLinkCreator();

  expect(await screen.findByText("Your launcher doesn't support quick links")).toBeOnTheScreen();
});
