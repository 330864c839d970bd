import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { requireFolder } from '@/database/select-items';
import { type FolderStyle } from '@/domain/folder-style';
import { FONT_FILE, GIF_FILE } from '@test/support/asset-files';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { DUSK_STYLE, insertStyledFolder, MISSING_FONT_FILE } from '@test/support/folder-styles';
import { setSettings } from '@test/support/items';
import { pressControl, pressSystemBack, renderApp, typeText } from '@test/support/render-app';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function openFolderStyle(style: Partial<FolderStyle> = {}) {
  const folder = await insertStyledFolder(dependencies, style);
  await renderApp(dependencies, `/folder-style?folderId=${folder.id}`);
  return folder.id;
}

async function saveFolderStyle(folderId: string) {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByText('Folder style')).not.toBeOnTheScreen());
  return (await requireFolder(dependencies.database, folderId)).folderStyle;
}

test('saves a typed background color', async () => {
  const folderId = await openFolderStyle();

  await pressControl('Color');
  await pressControl('Custom background color');
  await typeText('Hex code', '1A2B3C');
  await pressControl('Use this color');

  expect(await saveFolderStyle(folderId)).toMatchObject({ backgroundKind: 'color', backgroundColor: '#1a2b3c' });
});

test('Reset removes the background and the font', async () => {
  const folderId = await openFolderStyle({ ...DUSK_STYLE, font: 'lora' });

  await pressControl('Reset');

  expect(await saveFolderStyle(folderId)).toMatchObject({ backgroundKind: 'none', animationId: null, font: null });
});

test('asks before system Back discards a change', async () => {
  await openFolderStyle();
  await pressControl('Coral');

  await pressSystemBack(dependencies);

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('saving an animated background without Pro opens Pro Upgrade', async () => {
  await openFolderStyle();
  await pressControl('Animated');

  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
});

test('warns about a name color that is hard to read', async () => {
  await openFolderStyle();

  await pressControl(/^Name color/);
  await pressControl('White');

  expect(await screen.findByText('Hard to read as the title and in Root')).toBeOnTheScreen();
});

test('announces a failure to remove a font as an alert', async () => {
  await setSettings(dependencies, { customFonts: [{ name: 'Script', reference: MISSING_FONT_FILE }] });
  await openFolderStyle();
  await pressControl(/^Font/);
  await pressControl('Remove Script');
  const confirmButton = await screen.findByRole('button', { name: 'Remove' });
  jest.spyOn(dependencies.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

  fireEvent.press(confirmButton);

  expect(await screen.findByRole('alert', { name: /^Not enough free storage/ })).toBeOnTheScreen();
});

test('explains that a file is not a font', async () => {
  await openFolderStyle();
  dependencies.documentPicker.queueFiles([{ ...GIF_FILE, name: FONT_FILE.name }]);

  await pressControl(/^Font/);
  await pressControl('Add a font file');

  expect(await screen.findByText("That file isn't a font. Choose a .ttf or .otf file.")).toBeOnTheScreen();
});
