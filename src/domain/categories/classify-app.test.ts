import { classifyApp, getAndroidCategory, getPackageCategory } from './classify-app';

test('finds a listed package that has upper-case letters', () => {
  expect(getPackageCategory('com.Slack')).toBe('productivity');
});

test('returns null for an unlisted package of a known publisher', () => {
  expect(getPackageCategory('com.supercell.xq')).toBeNull();
});

test.each([
  ['audio', 'media'],
  ['maps', 'travel'],
  [null, null],
] as const)('maps the Android category %s to %s', (appCategory, expectedCategory) => {
  expect(getAndroidCategory(appCategory)).toBe(expectedCategory);
});

test("a phone maker's app is classified by its name before its publisher", () => {
  expect(classifyApp({ name: 'Music Player', packageName: 'com.motorola.exampleplayer' })).toBe('media');
});
