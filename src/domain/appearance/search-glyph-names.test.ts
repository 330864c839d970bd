import { searchGlyphNames } from './search-glyph-names';

test('ranks a leading word before a later word before a substring', () => {
  expect(searchGlyphNames(['cart', 'electric-car', 'car', 'car-key', 'bus'], 'car')).toEqual([
    'car',
    'car-key',
    'electric-car',
    'cart',
  ]);
});

test('matches all words in any order and case', () => {
  expect(searchGlyphNames(['map', 'map-marker', 'marker'], 'Marker MAP')).toEqual(['map-marker']);
});

test('treats pattern characters as literals', () => {
  expect(searchGlyphNames(['map'], '.*')).toEqual([]);
});
