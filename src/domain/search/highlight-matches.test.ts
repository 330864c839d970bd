import { createItem } from '../create-item';
import { getMatchExcerpt, highlightMatches } from './highlight-matches';
import { parseSearchWords } from './search-query';

function bracketMatches(text: string, query: string): string {
  return highlightMatches(text, parseSearchWords(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['Lisbon list', 'lis', '[Lis]bon [lis]t'],
  ['Lisbon trip', 'trip lis', '[Lis]bon [trip]'],
  ['Cafe\u0301 Lisboa', 'cafe', '[Cafe\u0301] Lisboa'],
  ['Straße 12', '12', 'Straße [12]'],
  ['Straße', 'ss', 'Stra[ß]e'],
  ['İstanbul', 'ist', '[İst]anbul'],
  ['𠮷野家', '野', '𠮷[野]家'],
  ['banana', 'ban nan', '[banan]a'],
  ['Lisbon', '', 'Lisbon'],
])('highlights "%s" for "%s" as "%s"', (text, query, expectedText) => {
  expect(bracketMatches(text, query)).toBe(expectedText);
});

test.each([
  ['events', null],
  ['lisboa', 'visitlisboa.com'],
  ['october', '…alendar/october'],
])('the excerpt for "%s" is %j', (word, expectedExcerpt) => {
  const link = createItem(
    { type: 'bookmark', name: 'Events', target: 'https://www.visitlisboa.com/en/calendar/october' },
    { id: 'a', parentId: 'b', sortIndex: 0, createdAt: 0 },
  );

  expect(getMatchExcerpt(link, [word])).toBe(expectedExcerpt);
});
