import type { FoundAddress } from './find-addresses';

const MAX_TITLE_LENGTH = 500;

const LEADING_SEPARATOR_PATTERN = /^(?:[-\s–—:|,;•*>)\]）】」』，。、：]|\.(?!\w)|\d{1,3}[.)](?=\s|$))+/;
const TRAILING_SEPARATOR_PATTERN = /[-\s–—:|,;*<([（【「『，。、：→]{1,20}$/;
const ENCLOSED_TITLE_PATTERN = /^(?:["“«「『【]([^"“”«»「」『』【】]+)["”»」』】]|\[([^[\]]+)\])$/;
const YOUTUBE_SUBJECT_PATTERN = /^Watch ["“](.+)["”] on YouTube$/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;
const FILLER_PATTERN = /^(?:and|or|also|see|see also|via|at|here|link|url|source|location|read more|https?:\/\/\S+)$/i;

/** A title as its sender wrapped it, unwrapped. It is empty when `text` names nothing. */
export function unwrapTitle(text: string): string {
  const title = text.trim();
  const match = YOUTUBE_SUBJECT_PATTERN.exec(title) ?? ENCLOSED_TITLE_PATTERN.exec(title);
  return FILLER_PATTERN.test(title) ? '' : (match?.[1] ?? match?.[2] ?? title);
}

/** The lines of `text` that can name a link, without list markers and the separators next to an address. */
function listTitleLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.slice(0, MAX_TITLE_LENGTH))
    .map((line) => unwrapTitle(line.replace(LEADING_SEPARATOR_PATTERN, '').replace(TRAILING_SEPARATOR_PATTERN, '')))
    .filter((line) => WORD_CHARACTER_PATTERN.test(line));
}

/** Text on the address's own line comes first. Otherwise the first line is a title, and later ones describe it. */
function getOnlyTitle(textBefore: string, textAfter: string): string {
  const ownLine = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
  return listTitleLines(ownLine)[0] ?? listTitleLines(textBefore)[0] ?? listTitleLines(textAfter)[0] ?? '';
}

/** The title that `text` gives each of `addresses`, or an empty string. */
export function getLinkTitles(text: string, addresses: readonly FoundAddress[]): string[] {
  const textsBefore = addresses.map(({ startIndex }, index) => text.slice(addresses[index - 1]?.endIndex, startIndex));
  const textsAfter = addresses.map(({ endIndex }, index) => text.slice(endIndex, addresses[index + 1]?.startIndex));
  const [firstText = ''] = textsBefore;
  const lastText = textsAfter.at(-1) ?? '';
  if (addresses.length === 1) {
    return [getOnlyTitle(firstText, lastText)];
  }
  const doTitlesFollow = listTitleLines(firstText).length === 0 && listTitleLines(lastText).length > 0;
  if (doTitlesFollow) {
    return textsAfter.map((textAfter) => listTitleLines(textAfter)[0] ?? '');
  }
  // The rest of the previous address's line is about that address.
  return textsBefore.map(
    (textBefore, index) =>
      listTitleLines(index === 0 ? textBefore : textBefore.slice(textBefore.indexOf('\n') + 1)).at(-1) ?? '',
  );
}
