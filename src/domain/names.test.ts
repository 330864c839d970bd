import { collapseWhitespace, countCharacters, createImportedName, getFirstCharacter } from './names';

test('collapses whitespace and control characters', () => {
  expect(collapseWhitespace(' a\r\n\tb\u0000c\u00a0')).toBe('a b c');
});

test.each(['😀', '👍🏽', '👩‍👩‍👧', '🇵🇹', 'e\u0301', '1️⃣'])('counts %s as one character', (character) => {
  expect(countCharacters(`a${character}b`)).toBe(3);
});

test.each([
  ['👩‍🚀 Space', '👩‍🚀'],
  ['', ''],
])('takes the first character of %j', (text, character) => {
  expect(getFirstCharacter(text)).toBe(character);
});

describe('createImportedName', () => {
  test('keeps a title of 80 characters', () => {
    expect(createImportedName('a'.repeat(80), 'x')).toEqual({ name: 'a'.repeat(80), originalTitle: null });
  });

  test('keeps the original of a truncated title', () => {
    expect(createImportedName('a'.repeat(81), 'x')).toEqual({ name: 'a'.repeat(80), originalTitle: 'a'.repeat(81) });
  });

  test('keeps an emoji that is the 80th code point', () => {
    expect(createImportedName(`${'a'.repeat(79)}😀b`, 'x').name).toBe(`${'a'.repeat(79)}😀`);
  });

  test.each(['👩‍🚀', '🇵🇹', 'e\u0301'])('drops %s whole when it spans the limit', (character) => {
    expect(createImportedName('a'.repeat(79) + character, 'x').name).toBe('a'.repeat(79));
  });

  test('leaves no trailing space', () => {
    expect(createImportedName(`${'a'.repeat(79)} b`, 'x').name).toBe('a'.repeat(79));
  });

  test('replaces a blank title with the fallback', () => {
    expect(createImportedName(' \n', 'a.example')).toEqual({ name: 'a.example', originalTitle: null });
  });
});
