import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createAndroidSystemTheme } from './android-system-theme';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies themeMode=%s as the color scheme %s', (themeMode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createAndroidSystemTheme().setThemeMode(themeMode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('sets the window color', () => {
  createAndroidSystemTheme().setWindowColor('#121318');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#121318');
});
