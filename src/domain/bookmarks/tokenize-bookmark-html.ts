import { decodeHTMLStrict } from 'entities/decode';

import { readTagAttributes } from './read-tag-attributes';

// A bookmarks export is not valid HTML: titles and descriptions may hold unescaped markup, after which an HTML parser
// loses links. Only the tags below have a meaning here, and each kind of text ends at the first tag that cannot be in it.
const TOKEN_START_PATTERN = /<(!--|(?:a|h3|dd|\/?dl)(?=[\s>]))/gi;
const TITLE_END_PATTERN = /<(?:(\/a|\/h3)[\s>]|a\s+href|(?:h3|\/?d[dlt]|li)[\s>])/gi;
const DESCRIPTION_END_PATTERN = /<(?:dt|\/?dl|\/dd)[\s>]/gi;
const INLINE_MARKUP_PATTERN = /<\/?(?:b|i|u|em|strong|span|font|code|img)(?:\s[^<>]*)?>|<!--[^<>]*-->/gi;

const COMMENT_END = '-->';
const MAX_PARTIAL_TOKEN_START_LENGTH = '</dl'.length;
/** Bounds the memory that a quote, title or comment without an end can hold. */
const MAX_TOKEN_LENGTH = 8_000_000;

type BookmarkToken =
  | { kind: 'listStart' }
  | { kind: 'listEnd' }
  | { kind: 'heading'; title: string }
  | { kind: 'anchor'; title: string; url: string; icon: string | undefined };

/** `endIndex` is the length of the text when the element may continue in the next chunk. */
type Element = { token: BookmarkToken | null; endIndex: number };

/** `pattern` starts with `<`. Without a JIT, indexOf reaches that character far sooner than a pattern does. */
function findMatch(pattern: RegExp, text: string, startIndex: number): RegExpExecArray | null {
  pattern.lastIndex = text.indexOf('<', startIndex);
  return pattern.lastIndex === -1 ? null : pattern.exec(text);
}

function cleanTitle(source: string, isClosed: boolean): string {
  if (!source.includes('<')) {
    return source;
  }
  const title = source.replace(INLINE_MARKUP_PATTERN, '');
  // Markup after an unclosed title, such as a separator, is not part of it.
  return isClosed ? title : title.replace(/<[a-z/].*/is, '');
}

/** Only entities that end in a semicolon are decoded, because Chrome writes `&region=` and `&copy_id=` unescaped. */
function decodeEntities(source: string): string {
  return source.includes('&') ? decodeHTMLStrict(source) : source;
}

function readTitledElement(text: string, startIndex: number, tagName: string): Element {
  const { href, icon, endIndex: titleIndex } = readTagAttributes(text, startIndex);
  const titleEnd = findMatch(TITLE_END_PATTERN, text, titleIndex);
  const titleEndIndex = titleEnd?.index ?? text.length;
  const isClosed = titleEnd?.[1] !== undefined;
  const title = decodeEntities(cleanTitle(text.slice(titleIndex, titleEndIndex), isClosed)).trim();
  // Ending after the closing tag lets the next search skip the indentation with indexOf.
  const endIndex = isClosed ? TITLE_END_PATTERN.lastIndex : titleEndIndex;
  if (tagName === 'h3') {
    return { token: { kind: 'heading', title }, endIndex };
  }
  if (href === undefined) {
    return { token: null, endIndex };
  }
  const url = decodeEntities(href).trim();
  return { token: { kind: 'anchor', title, url, icon: icon && decodeEntities(icon) }, endIndex };
}

function readElement(text: string, startIndex: number, tagName: string): Element {
  switch (tagName) {
    case 'a':
    case 'h3':
      return readTitledElement(text, startIndex, tagName);
    case 'dl':
      return { token: { kind: 'listStart' }, endIndex: startIndex };
    case '/dl':
      return { token: { kind: 'listEnd' }, endIndex: startIndex };
    case 'dd':
      return { token: null, endIndex: findMatch(DESCRIPTION_END_PATTERN, text, startIndex)?.index ?? text.length };
    default:
      return { token: null, endIndex: text.indexOf(COMMENT_END, startIndex) };
  }
}

/** Reports the complete tokens of `text`, and returns the remainder that needs the next chunk. */
function scanText(text: string, isLastChunk: boolean, onToken: (token: BookmarkToken) => void): string {
  const lastCommentEndIndex = text.includes(COMMENT_END) ? text.lastIndexOf(COMMENT_END) : -1;
  let index = 0;
  for (;;) {
    const start = findMatch(TOKEN_START_PATTERN, text, index);
    if (start === null) {
      return text.slice(Math.max(index, text.length - MAX_PARTIAL_TOKEN_START_LENGTH));
    }
    const tagName = start[1]?.toLowerCase() ?? '';
    index = TOKEN_START_PATTERN.lastIndex;
    const isUnclosedComment = tagName === '!--' && lastCommentEndIndex < index;
    const { token, endIndex } = isUnclosedComment
      ? { token: null, endIndex: index }
      : readElement(text, index, tagName);
    const isIncomplete = isUnclosedComment || endIndex === text.length;
    if (isIncomplete && !isLastChunk && text.length - start.index < MAX_TOKEN_LENGTH) {
      return text.slice(start.index);
    }
    if (token !== null) {
      onToken(token);
    }
    index = endIndex;
  }
}

/** Reports the tokens of a Netscape bookmarks file in document order, wherever its chunks are split. */
export async function tokenizeBookmarkHtml(
  chunks: AsyncIterable<string>,
  onToken: (token: BookmarkToken) => void,
): Promise<void> {
  let text = '';
  let remainderLength = 0;
  for await (const chunk of chunks) {
    text += chunk;
    // Rescanning an incomplete token only after the text has doubled keeps the total time linear.
    if (text.length >= remainderLength * 2) {
      text = scanText(text, false, onToken);
      remainderLength = text.length;
    }
  }
  scanText(text, true, onToken);
}
