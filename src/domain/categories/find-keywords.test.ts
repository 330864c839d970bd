import { findKeywords } from './find-keywords';

const KEYWORDS = new Set(['tv', 'mall', 'music', 'sport', 'transport', 'todo', 'cafe', '音楽']);

test.each([
  ['splits camel case', 'myTvApp', ['tv']],
  ['removes accents', 'Café', ['cafe']],
  ['joins adjacent words', 'To-Do', ['todo']],
  ['finds a long keyword inside a word', 'freemusicapp', ['music']],
  ['finds a four-letter keyword at the end of a word', 'citymall', ['mall']],
  ['skips a four-letter keyword inside a word', 'smallest', []],
  ['skips a shorter keyword that is not a whole word', 'outvote', []],
  ['skips a keyword inside a longer match', 'citytransport', ['transport']],
  ['finds a keyword in a script without spaces', '無料音楽アプリ', ['音楽']],
])('%s', (_description, text, expectedKeywords) => {
  expect([...findKeywords(text, KEYWORDS)]).toEqual(expectedKeywords);
});

test('skips a keyword inside a word when it is not a substring keyword', () => {
  expect([...findKeywords('freemusicapp', KEYWORDS, new Set())]).toEqual([]);
});
