import fc from 'fast-check';

import { splitText } from '@test/support/split-text';

import { parseBookmarkHtml } from './parse-bookmark-html';

function parseText(text: string, chunkSize = 65_536) {
  return parseBookmarkHtml(splitText(text, chunkSize));
}

/** Each entry as `depth:title`. A folder's title ends with a slash. */
async function parseOutline(text: string) {
  const entries = await parseText(text);
  return entries.map(({ kind, depth, title }) => `${depth}:${title}${kind === 'folder' ? '/' : ''}`);
}

const NESTED_EXPORT = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<!-- Generated file. -->
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
<DL><p>
    <DT><H3 ADD_DATE="1" PERSONAL_TOOLBAR_FOLDER="true">Bar</H3>
    <DL><p>
        <DT><A HREF="https://a.example/" ICON="data:image/png;base64,AAAA">Fish &amp; chips</A>
        <DT><H3>Inner</H3>
        <DL><p>
            <DT><A HREF="https://b.example/?x=1&amp;y=2">B</A>
            <DD>Notes on B
        </DL><p>
    </DL><p>
    <DT><A HREF="https://c.example/">C</A>
</DL><p>
`;

const NESTED_OUTLINE = ['0:Bar/', '1:Fish & chips', '1:Inner/', '2:B', '0:C'];

test('returns folders and links in document order', async () => {
  expect(await parseText(NESTED_EXPORT)).toEqual([
    { kind: 'folder', depth: 0, title: 'Bar' },
    {
      kind: 'link',
      depth: 1,
      title: 'Fish & chips',
      url: 'https://a.example/',
      iconDataUri: 'data:image/png;base64,AAAA',
    },
    { kind: 'folder', depth: 1, title: 'Inner' },
    { kind: 'link', depth: 2, title: 'B', url: 'https://b.example/?x=1&y=2' },
    { kind: 'link', depth: 0, title: 'C', url: 'https://c.example/' },
  ]);
});

test.each([
  ['CRLF line ends', NESTED_EXPORT.replaceAll('\n', '\r\n')],
  ['a byte order mark', `\ufeff${NESTED_EXPORT}`],
  ['lower-case tags', NESTED_EXPORT.replace(/<[^>]+>/g, (tag) => tag.toLowerCase())],
  ['no indentation or line ends', NESTED_EXPORT.replace(/\n */g, '')],
  ['single quotes', NESTED_EXPORT.replaceAll('"', "'")],
  ['no quotes', NESTED_EXPORT.replaceAll('"', '')],
  ['no root list', NESTED_EXPORT.replace(/^<\/?DL><p>$/gm, '')],
  ['no DT tags', NESTED_EXPORT.replaceAll('<DT>', '')],
  ['unclosed anchors and headings', NESTED_EXPORT.replace(/<\/(A|H3)>/g, '')],
  ['a description between a heading and its list', NESTED_EXPORT.replaceAll('</H3>', '</H3>\n<DD>About')],
])('reads the same tree with %s', async (_variant, html) => {
  expect(await parseOutline(html)).toEqual(NESTED_OUTLINE);
});

test.each([
  ['a script tag', 'About the <script> tag'],
  ['an anchor', 'See <a href="https://other.example/">this</a>'],
  ['a cut-off anchor', 'See <a href="https://oth'],
  ['a heading', '<h3>Summary</h3>'],
  ['a comment start', 'Comments open with <!--'],
])('reads only the links around a description with %s', async (_content, description) => {
  const html = `<DT><A HREF="https://a.example">A</A><DD>${description}\n<DT><A HREF="https://b.example">B --></A>`;

  expect(await parseOutline(html)).toEqual(['0:A', '0:B -->']);
});

test.each([
  ['<A HREF="https://a.example/?lang=en&region=eu&copy_id=1">', 'https://a.example/?lang=en&region=eu&copy_id=1'],
  ['<A HREF="place:sort=8&maxResults=10">', 'place:sort=8&maxResults=10'],
  [`<A HREF="javascript:write('<dl><a href=x>')">`, "javascript:write('<dl><a href=x>')"],
  ['<A TAGS="a > b" HREF="https://a.example/">', 'https://a.example/'],
  ['<A DATA-HREF="x" NOTE="href=y" HREF = " https://a.example/ ">', 'https://a.example/'],
  ['<A\n  PRIVATE\n  HREF=https://a.example/?q=1\n>', 'https://a.example/?q=1'],
])('reads the URL of %s', async (tag, url) => {
  expect(await parseText(`<DT>${tag}Title</A>`)).toEqual([{ kind: 'link', depth: 0, title: 'Title', url }]);
});

test.each([
  ['', ''],
  ['It&#39;s &lt;b&gt; &#x1F600; &eacute;', "It's <b> 😀 é"],
  ['&amp;lt;', '&lt;'],
  ['a.example/?a=1&region=eu', 'a.example/?a=1&region=eu'],
  ['vector<int> when a < b', 'vector<int> when a < b'],
  ['<img src="x.png"> A <b>bold</b> title', 'A bold title'],
  ['x'.repeat(300), 'x'.repeat(300)],
])('reads the title %j', async (source, title) => {
  expect(await parseText(`<DT><A HREF="https://a.example/">${source}</A>`)).toMatchObject([{ title }]);
});

test.each([
  ['an unnamed folder', '<H3></H3><DL><A HREF=a>A</A></DL>', ['0:/', '1:A']],
  ['a heading without a list', '<H3>F</H3><A HREF=a>A</A><DL><A HREF=b>B</A></DL>', ['0:F/', '0:A', '0:B']],
  ['a surplus list end', '</DL></DL><H3>F</H3><DL><A HREF=a>A</A>', ['0:F/', '1:A']],
  ['a commented-out link', '<!-- <A HREF=a>A</A> --><A HREF=b>B</A>', ['0:B']],
  ['an unclosed comment', '<!-- header <DL><A HREF=a>A</A>', ['0:A']],
  ['a separator after an unclosed anchor', '<DT><A HREF=a>A\n<HR>\n<DT><A HREF=b>B', ['0:A', '0:B']],
  ['an anchor without an address', '<A NAME="top">Top</A><A HREF=a>A</A>', ['0:A']],
  ['a Vivaldi separator', '<A HREF="http://bookmark.placeholder.url/">---</A>', []],
  ['an unordered list', '<h1>Unread</h1><ul><li><a href="a">A</a></li></ul>', ['0:A']],
  ['a file that ends inside an address', '<A HREF=a>A</A><A HREF="https://b.exa', ['0:A']],
])('reads %s', async (_input, html, outline) => {
  expect(await parseOutline(html)).toEqual(outline);
});

test('ignores an icon that is a web address', async () => {
  const [entry] = await parseText('<A HREF="https://a.example/" ICON="https://a.example/icon.png">A</A>');

  expect(entry).not.toHaveProperty('iconDataUri');
});

test('gives the same entries wherever the chunks are split', async () => {
  const fragment = fc.constantFrom(
    ...['<DL>', '</DL>', '<DT>', '<DD>', '<H3>', '</H3>', '<A HREF="', '<a href=', '</A>', '<!--', '-->'],
    ...['"', "'", '>', '<', '=', ' ', '\n', 'x', '&amp;', '😀', ' ICON="data:', '<b>'],
  );
  const property = fc.asyncProperty(
    fc.string({ unit: fragment, maxLength: 60, size: 'max' }),
    fc.integer({ min: 1, max: 20 }),
    async (html, chunkSize) => expect(await parseText(html, chunkSize)).toEqual(await parseText(html)),
  );

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

// A quadratic scan of any of these exceeds the test timeout.
test.each(['<a x="', '<a ', '<!--', '<h3 x=', '<dd>', '<', ' '])('finishes a megabyte of %j', async (fragment) => {
  const html = `<DT><A HREF=a>A</A><DT>${fragment.repeat(1_000_000 / fragment.length)}`;

  const [entry] = await parseText(html, 61);

  expect(entry).toMatchObject({ title: 'A' });
});
