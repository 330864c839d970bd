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

test('ignores a game theme beside a word that games rarely use', () => {
  expect(classifyApp({ name: 'Dinosaur Finder', packageName: 'com.example.xq' })).toBe('tools');
});

test('keeps a decisive game keyword beside a word that games rarely use', () => {
  expect(classifyApp({ name: 'Sudoku App', packageName: 'com.example.xq' })).toBe('games');
});

test('prefers a phrase to the generic keyword inside it', () => {
  expect(classifyApp({ name: 'Piano Keyboard', packageName: 'com.example.xq' })).toBe('media');
});

test("classifies an app without keywords by its publisher's website", () => {
  expect(classifyApp({ name: 'Xq', packageName: 'com.wayfair.xq' })).toBe('shopping');
});

test("prefers keywords to the publisher's website", () => {
  expect(classifyApp({ name: 'Xq Timesheet', packageName: 'com.wayfair.xq' })).toBe('productivity');
});

test.each(['Ashes of Xq', 'Ashes of the Xq: Zq', 'Xq Them All!'])('classifies the title %s as a game', (name) => {
  expect(classifyApp({ name, packageName: 'com.example.xq' })).toBe('games');
});

test.each(['County of Xq', 'Xq!'])('does not classify the title %s as a game', (name) => {
  expect(classifyApp({ name, packageName: 'com.example.xq' })).toBeNull();
});
