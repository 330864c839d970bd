import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';

import { requireFolder } from '@/database/select-items';
import { DEFAULT_FOLDER_STYLE, type FolderStyle } from '@/domain/folder-style';
import { FONT_FILE, GIF_FILE } from '@test/support/asset-files';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { grantPro } from '@test/support/grant-pro';
import { getChildren, insertBookmark, insertFolder, setSettings } from '@test/support/items';
import { pressControl, pressSystemBack, renderApp, typeText } from '@test/support/render-app';

const DUSK = { backgroundKind: 'animated', animationId: 'dusk' } as const;
const MISSING_FILE = `appfile:${'0'.repeat(32)}.ttf`;

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function insertStyledFolder(style: Partial<FolderStyle>) {
  return insertFolder(dependencies, { name: 'Trip', folderStyle: { ...DEFAULT_FOLDER_STYLE, ...style } });
}

async function openFolderStyle(style: Partial<FolderStyle> = {}) {
  const folder = await insertStyledFolder(style);
  await renderApp(dependencies, `/folder-style?folderId=${folder.id}`);
  return folder.id;
}

async function saveFolderStyle(folderId: string) {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByText('Folder style')).toBeNull());
  return (await requireFolder(dependencies.database, folderId)).folderStyle;
}

async function launchInStyledFolder(style: Partial<FolderStyle>) {
  await setSettings(dependencies, { lastFolderId: (await insertStyledFolder(style)).id });
  await renderApp(dependencies);
  await screen.findByRole('heading', { name: 'Trip' });
}

function getPlayState() {
  return screen.getAllByTestId('glow', { includeHiddenElements: true })[0].props.style.animationPlayState;
}

async function launchInAnimatedFolder() {
  await grantPro(dependencies);
  await launchInStyledFolder(DUSK);
  await waitFor(() => expect(getPlayState()).toBe('running'));
}

function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => calls.forEach(([, listener]) => listener(state)));
}

describe('Folder Style', () => {
  test('saves a typed background color', async () => {
    const folderId = await openFolderStyle();

    await pressControl('Color');
    await pressControl('Custom background color');
    await typeText('Hex code', '1A2B3C');
    await pressControl('Use this color');

    expect(await saveFolderStyle(folderId)).toMatchObject({ backgroundKind: 'color', backgroundColor: '#1a2b3c' });
  });

  test('Reset removes the background and the font', async () => {
    const folderId = await openFolderStyle({ ...DUSK, font: 'lora' });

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
    await setSettings(dependencies, { customFonts: [{ name: 'Script', reference: MISSING_FILE }] });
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
});

describe('a styled folder', () => {
  afterEach(() => {
    AppState.currentState = 'active';
  });

  test('renders its title in its font', async () => {
    await launchInStyledFolder({ font: 'lora' });

    await waitFor(() => expect(screen.getByRole('heading', { name: 'Trip' })).toHaveStyle({ fontFamily: 'lora_bold' }));
  });

  test.each(['unknown', MISSING_FILE])('uses the default font in place of font=%s', async (font) => {
    await launchInStyledFolder({ font });

    expect(screen.getByRole('heading', { name: 'Trip' })).toHaveStyle({ fontFamily: 'Outfit_600SemiBold' });
  });

  test('stops its animation after a refund', async () => {
    await launchInAnimatedFolder();

    dependencies.proStore.setPurchaseState('none');

    await waitFor(() => expect(getPlayState()).toBe('paused'));
  });

  test('stops its animation below another screen', async () => {
    await launchInAnimatedFolder();

    await pressControl('Menu');
    await pressControl('Settings');

    await waitFor(() => expect(getPlayState()).toBe('paused'));
  });

  test('stops its animation while the app is in the background', async () => {
    await launchInAnimatedFolder();

    changeAppState('background');

    expect(getPlayState()).toBe('paused');
  });
});

describe('a custom icon', () => {
  test('is saved with its glyph and motion', async () => {
    const item = await insertBookmark(dependencies, { name: 'Flights' });
    await renderApp(dependencies, `/edit?itemId=${item.id}`);

    await pressControl(/^Icon/);
    await pressControl(/^Symbol/);
    await typeText('Search symbols', 'takeoff');
    await pressControl('Airplane takeoff');
    await pressControl(/^Motion/);
    await pressControl('Swing');
    await pressControl('Save');

    await waitFor(async () =>
      expect(await getChildren(dependencies)).toMatchObject([
        { iconKind: 'glyph', iconRef: 'airplane-takeoff', iconMotion: 'swing' },
      ]),
    );
  });

  test.each([
    [false, true],
    [true, false],
  ])('that is a GIF, with reduced motion %j, has autoplay=%j', async (isMotionReduced, expectedAutoplay) => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isMotionReduced);
    const { reference } = await dependencies.appFiles.writeBytes(GIF_FILE.content, 'gif');
    await insertBookmark(dependencies, { name: 'Flights', iconKind: 'image', iconRef: reference });

    await renderApp(dependencies);

    await screen.findByText('Flights');
    await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.autoplay).toBe(expectedAutoplay));
  });

  test.each(['glyph', 'image', 'app'] as const)(
    'of iconKind=%s with an unknown reference shows the monogram',
    async (iconKind) => {
      await insertBookmark(dependencies, { name: 'Flights', iconKind, iconRef: 'no.such.icon' });

      await renderApp(dependencies);

      expect(await screen.findByText('E', { includeHiddenElements: true })).toBeOnTheScreen();
    },
  );
});

test('the theme setting is applied to the system bars', async () => {
  await renderApp(dependencies, '/settings');

  await pressControl(/^Theme/);
  await pressControl('Dark');

  await waitFor(() =>
    expect(dependencies.systemTheme.getAppliedTheme()).toEqual({ themeMode: 'dark', windowColor: '#12131a' }),
  );
});
