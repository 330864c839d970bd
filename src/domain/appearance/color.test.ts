import { compositeColors, ensureContrast, getContrastRatio, getDarkestBlend, parseHexColor } from './color';

test.each([
  ['#4156C6', '#4156c6'],
  [' 4156c6 ', '#4156c6'],
  ['#f80', '#ff8800'],
  ['#4156c', null],
  ['#4156c6ff', null],
  ['blue', null],
  ['', null],
])('parses the hex code %j as %j', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});

test.each([
  ['#000000', '#ffffff', 21],
  ['#ffffff', '#767676', 4.54],
  ['#ff0000', '#ffffff', 4],
  ['#4156c6', '#4156c6', 1],
])('computes the WCAG contrast of %s and %s as %d', (first, second, expectedRatio) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expectedRatio, 2);
});

test('composites a translucent color over an opaque one', () => {
  expect(compositeColors('#00000080', '#ffffff')).toBe('#7f7f7f');
});

test('takes the lowest value of each channel for the darkest blend', () => {
  expect(getDarkestBlend(['#ff2080', '#10ff90'])).toBe('#102080');
});

test('keeps a color that is readable already', () => {
  expect(ensureContrast('#4156c6', ['#ffffff'], '#000000')).toBe('#4156c6');
});

test('darkens a color only until it is readable', () => {
  expect(ensureContrast('#808080', ['#ffffff'], '#000000')).toBe('#737373');
});
