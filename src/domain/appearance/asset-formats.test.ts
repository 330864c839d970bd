import { FONT_FILE } from '@test/support/asset-files';

import { detectFontExtension, detectImageFormat } from './asset-formats';

const encodeLatin1 = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'));

test.each([
  ['a PNG', '\x89PNG\r\n\x1a\n', 'still'],
  ['a JPEG', '\xff\xd8\xff\xe1', 'still'],
  ['a HEIC', '\0\0\0\x18ftypheic', 'still'],
  ['a GIF', 'GIF89a', 'gif'],
  ['a simple WebP', 'RIFF\0\0\0\0WEBPVP8 ', 'still'],
  ['a WebP with only transparency', 'RIFF\0\0\0\0WEBPVP8X\x0a\0\0\0\x10', 'still'],
  ['an animated WebP', 'RIFF\0\0\0\0WEBPVP8X\x0a\0\0\0\x12', 'webp'],
  ['a PDF', '%PDF-1.7', null],
  ['an empty file', '', null],
])('detects the image format of %s', (_description, header, expectedFormat) => {
  expect(detectImageFormat(encodeLatin1(header))).toBe(expectedFormat);
});

const FONT_BYTES = FONT_FILE.content;

test('accepts a TrueType font', () => {
  expect(detectFontExtension(FONT_BYTES.slice(0, 4096), FONT_BYTES.length)).toBe('ttf');
});

test('accepts the OpenType signature', () => {
  const header = new Uint8Array([...encodeLatin1('OTTO'), ...FONT_BYTES.slice(4, 4096)]);

  expect(detectFontExtension(header, FONT_BYTES.length)).toBe('otf');
});

test('rejects a truncated font', () => {
  expect(detectFontExtension(FONT_BYTES.slice(0, 4096), 20_000)).toBeNull();
});

test.each(['', 'OTTO', 'true story, but only text', 'wOF2\0\x01\0\0\0\0\0\0'])('rejects %j as a font', (content) => {
  expect(detectFontExtension(encodeLatin1(content), content.length)).toBeNull();
});
