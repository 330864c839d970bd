import { getWallpaperColor } from './android-wallpaper-color';

const mockNativeModule = { getAccentColor: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

test.each([
  [0xff4156c6 | 0, '#4156c6'],
  [0xff00080f | 0, '#00080f'],
  [null, null],
])('converts the accent %s to %s', (argb, expectedColor) => {
  mockNativeModule.getAccentColor.mockReturnValue(argb);

  expect(getWallpaperColor()).toBe(expectedColor);
});
