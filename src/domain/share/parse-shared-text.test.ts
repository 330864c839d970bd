import fc from 'fast-check';

import { parseSharedText } from './parse-shared-text';
import { isValidTarget } from '../targets/is-valid-target';
import { validateName } from '../validate-name';

const getUrls = (text: string, subject?: string) => parseSharedText({ text, subject }).map((link) => link.url);
const getNames = (text: string, subject?: string) => parseSharedText({ text, subject }).map((link) => link.name);

test('separates a title from its URL', () => {
  expect(parseSharedText({ text: 'Rail fares rise - https://a.example/item?id=1' })).toEqual([
    { kind: 'web', name: 'Rail fares rise', url: 'https://a.example/item?id=1' },
  ]);
});

test.each(['', 'Buy milk', 'notes.txt', 'ann@www.example.com', 'javascript:alert(1)', 'https://', 'geo: a prefix'])(
  'finds no link in %j',
  (text) => {
    expect(parseSharedText({ text })).toEqual([]);
  },
);

describe('the end of an address', () => {
  test.each([
    ['Read https://a.example/x.', 'https://a.example/x'],
    ['Seen https://a.example/x?!', 'https://a.example/x'],
    ['(see https://a.example/x), then', 'https://a.example/x'],
    ['<https://a.example/x>', 'https://a.example/x'],
    ['“https://a.example/x”', 'https://a.example/x'],
    ['[Title](https://a.example/x)', 'https://a.example/x'],
    ['(https://en.wikipedia.org/wiki/Mercury_(planet)).', 'https://en.wikipedia.org/wiki/Mercury_(planet)'],
    ['Filter https://a.example/?tag[]=a', 'https://a.example/?tag[]=a'],
    ['https://en.wikipedia.org/wiki/Apple_Inc.', 'https://en.wikipedia.org/wiki/Apple_Inc.'],
    ['Watch https://youtu.be/abc123XYZ0_', 'https://youtu.be/abc123XYZ0_'],
    ['请看https://a.example/x，很好。', 'https://a.example/x'],
    ['「https://a.example/x」を見て', 'https://a.example/x'],
    ['これhttps://a.example/xを見て', 'https://a.example/x'],
    ['见 https://zh.wikipedia.org/wiki/2020年。', 'https://zh.wikipedia.org/wiki/2020年'],
    ['Wow https://a.example/x😀', 'https://a.example/x'],
    ['Visit www.a.example/x today', 'https://www.a.example/x'],
    ['https://web.archive.org/web/2020/https://a.example/', 'https://web.archive.org/web/2020/https://a.example/'],
    ['https://a.example/x is worth a read', 'https://a.example/x'],
  ])('%s', (text, url) => {
    expect(getUrls(text)).toEqual([url]);
  });

  test.each([
    ['https://a.example/君の名は。', 'Film', 'https://a.example/君の名は。'],
    ['https://a.example/Annual Report 2026.pdf', 'Report', 'https://a.example/Annual%20Report%202026.pdf'],
    ['https://a.example/?q=rail fares', 'rail fares - Search', 'https://a.example/?q=rail%20fares'],
    ['https://a.example/?q=rail fares&page=2', 'Results', 'https://a.example/?q=rail%20fares&page=2'],
  ])('keeps all of the percent-decoded address %s', (text, subject, url) => {
    expect(getUrls(text, subject)).toEqual([url]);
  });
});

describe('names', () => {
  test.each([
    ['https://www.a.example/x', undefined, 'a.example'],
    ['https://a.example/x', 'Page title', 'Page title'],
    ['https://a.example/x', '  ', 'a.example'],
    ['https://a.example/x', 'https://a.example/x', 'a.example'],
    ['"A quoted passage" https://a.example/x', 'Page title', 'Page title'],
    ['https://youtu.be/abc123XYZ00', 'Watch "Pasta basics" on YouTube', 'Pasta basics'],
    ['Title: https://a.example/x', undefined, 'Title'],
    ['[Title](https://a.example/x)', undefined, 'Title'],
    ['【标题】https://a.example/x', undefined, '标题'],
    ['.NET tips (2026) https://a.example/x', undefined, '.NET tips (2026)'],
    ['https://a.example/x - Title', undefined, 'Title'],
    ['Title\r\nA description\r\n\r\nhttps://a.example/x', undefined, 'Title'],
    ['Title\nRead more: https://a.example/x', undefined, 'Title'],
    ['geo:0,0?q=38.70,-9.14(Time Out Market)', undefined, 'Time Out Market'],
    ['geo:0,0?q=Rua+da+Rosa%2012', undefined, 'Rua da Rosa 12'],
    ['geo:0,0?q=100%+Burger', undefined, '100% Burger'],
    ['geo:38.70,-9.14?z=16', undefined, '38.70,-9.14'],
  ])('text=%j subject=%j', (text, subject, name) => {
    expect(getNames(text, subject)).toEqual([name]);
  });

  test('truncates a long title and keeps the original', () => {
    expect(parseSharedText({ text: 'https://a.example/', subject: 'x'.repeat(90) })).toMatchObject([
      { name: 'x'.repeat(80), originalTitle: 'x'.repeat(90) },
    ]);
  });
});

describe('several links', () => {
  test.each([
    ['https://a.example/\n\nhttps://b.example/', undefined, ['a.example', 'b.example']],
    ['https://a.example/\n\nhttps://b.example/', 'First, Second', ['First', 'Second']],
    ['https://a.example/\n\nhttps://b.example/', '2 tabs', ['a.example', 'b.example']],
    ['1. https://a.example/\n2. https://b.example/', undefined, ['a.example', 'b.example']],
    ['My tabs\nFirst\nhttps://a.example/\n\nSecond\nhttps://b.example/', undefined, ['First', 'Second']],
    ['https://a.example/\nFirst\n\nhttps://b.example/\nSecond', undefined, ['First', 'Second']],
    ['- First: https://a.example/ (old)\n- https://b.example/', undefined, ['First', 'b.example']],
    ['See https://a.example/ and https://b.example/.', undefined, ['a.example', 'b.example']],
    ['https://a.example/,https://b.example/', undefined, ['a.example', 'b.example']],
  ])('text=%j subject=%j', (text, subject, names) => {
    expect(getNames(text, subject)).toEqual(names);
  });

  test('returns a repeated address once', () => {
    expect(getUrls('https://a.example https://A.example/')).toEqual(['https://a.example']);
  });
});

describe('a location in two forms', () => {
  test.each([
    ['Meet at https://maps.app.goo.gl/k2Vd8Qe (geo:38.7071,-9.1458).', 'https://maps.app.goo.gl/k2Vd8Qe'],
    ['Market\ngeo:38.7071,-9.1458?z=16\nhttps://omaps.app/abc/Market', 'https://omaps.app/abc/Market'],
    ['Here: geo:38.7071,-9.1458, or https://m.example/?at=38.707%2C-9.146!', 'https://m.example/?at=38.707%2C-9.146'],
  ])('gives one map link for %j', (text, url) => {
    expect(parseSharedText({ text })).toMatchObject([{ kind: 'map', url }]);
  });

  test('keeps two different locations', () => {
    expect(getUrls('geo:38.70,-9.14 https://maps.google.com/?q=41.15,-8.61')).toHaveLength(2);
  });

  test('keeps an unrelated web link', () => {
    expect(getUrls('geo:38.70,-9.14 https://a.example/menu')).toEqual(['geo:38.70,-9.14', 'https://a.example/menu']);
  });
});

test.each([
  ['https://www.youtube.com/watch?v=abc123XYZ00&t=5', 'video'],
  ['https://m.youtube.com/shorts/abc123XYZ00', 'video'],
  ['https://music.youtube.com/playlist?list=PL1', 'video'],
  ['https://youtu.be/abc123XYZ00?si=x', 'video'],
  ['https://vimeo.com/123456', 'video'],
  ['https://www.youtube.com/@channel', 'web'],
  ['https://notyoutube.com/watch?v=abc123XYZ00', 'web'],
  ['https://docs.google.com/spreadsheets/d/1/edit', 'document'],
  ['https://drive.google.com/file/d/1/view', 'document'],
  ['https://1drv.ms/w/s!Ab', 'document'],
  ['https://team-my.sharepoint.com/:w:/g/personal/a', 'document'],
  ['https://www.dropbox.com/scl/fi/a/plan?dl=0', 'document'],
  ['https://a.example/paper.PDF#page=2', 'document'],
  ['https://docs.google.com.a.example/x', 'web'],
  ['https://www.google.co.uk/maps/place/Bath', 'map'],
  ['geo:38.70,-9.14', 'map'],
])('detects %s as %s', (text, kind) => {
  expect(parseSharedText({ text })).toMatchObject([{ kind }]);
});

test('gives every link a valid target and name', () => {
  const fragment = fc.constantFrom('https://', 'geo:1', 'www.', 'a.example', '?q=', ...'/()[]"% \n\t\0.,-。語😀');
  const text = fc.string({ unit: fragment, maxLength: 40, size: 'max' });
  const property = fc.property(text, text, (text, subject) =>
    parseSharedText({ text, subject }).every(
      ({ url, name }) => isValidTarget('shared', url) && validateName(name) === null,
    ),
  );

  expect(fc.check(property, { seed: 1, numRuns: 2_000 }).counterexample).toBeNull();
});
