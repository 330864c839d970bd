import { createSearchShortcut } from '@/domain/home-screen/launcher-shortcut';
import { HOME_SCREEN_THEME } from '@test/support/home-screen';

import { createAndroidShortcutManager } from './android-shortcut-manager';

const mockNativeModule = { setDynamicShortcuts: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

test('sends shortcuts as JSON with their glyph characters', async () => {
  await createAndroidShortcutManager().setDynamicShortcuts([createSearchShortcut(HOME_SCREEN_THEME)]);

  expect(JSON.parse(mockNativeModule.setDynamicShortcuts.mock.calls[0][0])).toMatchObject([
    { id: 'search', label: 'Search', link: 'homeorganizer://search', icon: { symbol: { text: '\u{F0349}' } } },
  ]);
});
