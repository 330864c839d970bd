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

test('accepts a medium keyword that is a whole word of the name', () => {
  expect(classifyApp({ name: 'Xq Block', packageName: 'com.example.xq' })).toBe('games');
});

test('ignores a medium keyword inside a brand name', () => {
  expect(classifyApp({ name: 'Blocket', packageName: 'com.example.xq' })).toBeNull();
});

test('returns null for a single medium keyword in the package name', () => {
  expect(classifyApp({ name: 'Xq', packageName: 'com.penguin.xq' })).toBeNull();
});

test.each([
  ['Unity', 'com.Example.Xq'],
  ['Adobe AIR', 'air.com.example.xq'],
])('classifies a default %s package name as a game', (_engine, packageName) => {
  expect(classifyApp({ name: 'Xq', packageName })).toBe('games');
});

test("prefers keywords to a game engine's package name", () => {
  expect(classifyApp({ name: 'Flashlight', packageName: 'com.Example.Xq' })).toBe('tools');
});
