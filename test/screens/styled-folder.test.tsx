import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { type FolderStyle } from '@/domain/folder-style';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { DUSK_STYLE, insertStyledFolder, MISSING_FONT_FILE } from '@test/support/folder-styles';
import { grantPro } from '@test/support/grant-pro';
import { setSettings } from '@test/support/items';
import { pressControl, renderApp } from '@test/support/render-app';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

afterEach(() => {
  AppState.currentState = 'active';
});

async function launchInStyledFolder(style: Partial<FolderStyle>) {
  await setSettings(dependencies, { lastFolderId: (await insertStyledFolder(dependencies, style)).id });
  await renderApp(dependencies);
  await screen.findByRole('heading', { name: 'Trip' });
}

function getPlayState() {
  return screen.getAllByTestId('glow', { includeHiddenElements: true })[0].props.style.animationPlayState;
}

async function launchInAnimatedFolder() {
  await grantPro(dependencies);
  await launchInStyledFolder(DUSK_STYLE);
  await waitFor(() => expect(getPlayState()).toBe('running'));
}

function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => calls.forEach(([, listener]) => listener(state)));
}

test('a folder renders its title in its font', async () => {
  await launchInStyledFolder({ font: 'lora' });

  await waitFor(() => expect(screen.getByRole('heading', { name: 'Trip' })).toHaveStyle({ fontFamily: 'lora_bold' }));
});

test.each(['unknown', MISSING_FONT_FILE])('a folder uses the default font in place of font=%s', async (font) => {
  await launchInStyledFolder({ font });

  expect(screen.getByRole('heading', { name: 'Trip' })).toHaveStyle({ fontFamily: 'Outfit_600SemiBold' });
});

test('the animation stops after a refund', async () => {
  await launchInAnimatedFolder();

  dependencies.proStore.setPurchaseState('none');

  await waitFor(() => expect(getPlayState()).toBe('paused'));
});

test('the animation stops below another screen', async () => {
  await launchInAnimatedFolder();

  await pressControl('Menu');
  await pressControl('Settings');

  await waitFor(() => expect(getPlayState()).toBe('paused'));
});

test('the animation stops while the app is in the background', async () => {
  await launchInAnimatedFolder();

  changeAppState('background');

  expect(getPlayState()).toBe('paused');
});
