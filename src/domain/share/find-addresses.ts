import { isValidTarget } from '../targets/is-valid-target';
import { completeTypedAddress } from '../targets/url';

/** An address, and the range of the text that it was read from. */
export type FoundAddress = { url: string; startIndex: number; endIndex: number };

const MAX_URL_LENGTH = 8_192;

const ADDRESS_START_PATTERN = /https?:\/\/|\bgeo:(?=[-+.\d])|(?:^|[\s(<[])(?=www\.[\w-]+\.\w)/gi;
// The label of a geo URI may hold spaces.
const GEO_URI_PATTERN = /^geo:[^\s()]+\([^()\n]{1,200}\)(?:&[\w=&.]*\w)?/i;
// Whitespace, quotes, CJK punctuation, symbols and emoji, or the separator before another address.
const ADDRESS_END_PATTERN =
  /[\s\u0000-\u001f<>"`«»“”…\u200b-\u200f\u202a-\u202e\u2066-\u2069\u2600-\u27bf、。〈-】！（），：；？\ud83c-\ud83e]|[,;|]https?:\/\//i;
// Chinese, Japanese and Korean sentences continue after an address without a space.
const ADDRESS_BEFORE_CJK_PATTERN = /^[!-~]*[a-z\d](?=[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af])/i;
const WIKI_PATTERN = /^[^?#]*\/wiki\//;
const TRAILING_PUNCTUATION = new Set(".,;:!?'’*|([{—–");
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

const ADDRESS_LINE_PATTERN = /^https?:\/\/[^\s/]+\/(?!.*[\s,;|]https?:\/\/).*$/i;
const ADDRESS_TAIL_PATTERN = /\.(?:pdf|html?|php|aspx?|docx?|xlsx?|pptx?|txt|md|zip|jpe?g|png|mp[34])$|[?&][\w-]+=/i;

/** Cuts at the first bracket that closes one opened before the address. `/wiki/Mercury_(planet)` stays whole. */
function cutAtUnmatchedBracket(address: string): string {
  let depth = 0;
  for (let index = 0; index < address.length; index++) {
    const character = address.charAt(index);
    depth += Number(OPENING_BRACKETS.includes(character)) - Number(CLOSING_BRACKETS.includes(character));
    if (depth < 0) {
      return address.slice(0, index);
    }
  }
  return address;
}

function trimTrailingPunctuation(address: string): string {
  let length = address.length;
  while (TRAILING_PUNCTUATION.has(address.charAt(length - 1))) {
    length--;
  }
  return address.slice(0, length);
}

/** The address at the start of `text`, without the punctuation of the sentence around it. */
function readAddressInSentence(text: string): string {
  const labeledGeoUri = GEO_URI_PATTERN.exec(text)?.[0];
  if (labeledGeoUri !== undefined) {
    return labeledGeoUri;
  }
  const word = text.slice(0, ADDRESS_END_PATTERN.exec(text)?.index);
  const address = WIKI_PATTERN.test(word) ? word : (ADDRESS_BEFORE_CJK_PATTERN.exec(word)?.[0] ?? word);
  return trimTrailingPunctuation(cutAtUnmatchedBracket(address));
}

/**
 * True when all of `line` is one address, as a browser sends it. Firefox decodes percent escapes first, so the
 * address may hold punctuation and spaces.
 */
function isWholeAddress(line: string, subject: string): boolean {
  if (!ADDRESS_LINE_PATTERN.test(line)) {
    return false;
  }
  const words = line.split(' ');
  if (words.length === 1) {
    return subject !== '' || WIKI_PATTERN.test(line);
  }
  const lastValue = line.split(/[/=#]/).at(-1) ?? '';
  const isValueInSubject = /^\S+ /.test(lastValue) && subject.toLowerCase().includes(lastValue.toLowerCase());
  const isTitleAfterAddress = /^[-–—|]$/.test(words[1] ?? '');
  return isValueInSubject || (!isTitleAfterAddress && ADDRESS_TAIL_PATTERN.test(words.at(-1) ?? ''));
}

/** The valid web and geo addresses in `text`, in order. `subject` helps to tell where one ends. */
export function findAddresses(text: string, subject: string): FoundAddress[] {
  const addresses: FoundAddress[] = [];
  const startPattern = new RegExp(ADDRESS_START_PATTERN);
  for (let match = startPattern.exec(text); match !== null; match = startPattern.exec(text)) {
    const startIndex = match[0].includes(':') ? match.index : startPattern.lastIndex;
    const remainder = text.slice(startIndex, startIndex + MAX_URL_LENGTH);
    const isAtLineStart = startIndex === 0 || text[startIndex - 1] === '\n';
    const line = isAtLineStart ? (remainder.split('\n', 1)[0] ?? '').trimEnd() : '';
    const address = isWholeAddress(line, subject) ? line : readAddressInSentence(remainder);
    const url = completeTypedAddress(address).replaceAll(' ', '%20');
    const endIndex = startIndex + address.length;
    if (isValidTarget('shared', url)) {
      addresses.push({ url, startIndex, endIndex });
    }
    startPattern.lastIndex = Math.max(endIndex, startIndex + 1);
  }
  return addresses;
}
