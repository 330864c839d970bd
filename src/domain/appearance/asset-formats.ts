/** Holds any image signature, and the table directory of a font with up to 255 tables. */
export const ASSET_HEADER_LENGTH = 4096;

function hasSignature(header: Uint8Array, offset: number, signature: string): boolean {
  return String.fromCharCode(...header.subarray(offset, offset + signature.length)) === signature;
}

const STILL_IMAGE_SIGNATURES: [offset: number, signature: string][] = [
  [0, '\x89PNG'],
  [0, '\xff\xd8\xff'],
  [0, 'BM'],
  [8, 'WEBP'],
  // HEIF and AVIF.
  [4, 'ftyp'],
];
const WEBP_FLAGS_OFFSET = 20;
const WEBP_ANIMATION_FLAG = 0x02;

/** `gif` and `webp` can move, so they are stored unchanged. A WebP without animation is `still`. */
export function detectImageFormat(header: Uint8Array): 'gif' | 'webp' | 'still' | null {
  if (hasSignature(header, 0, 'GIF8')) {
    return 'gif';
  }
  if (hasSignature(header, 8, 'WEBPVP8X') && ((header[WEBP_FLAGS_OFFSET] ?? 0) & WEBP_ANIMATION_FLAG) !== 0) {
    return 'webp';
  }
  return STILL_IMAGE_SIGNATURES.some(([offset, signature]) => hasSignature(header, offset, signature)) ? 'still' : null;
}

/** Still images are stored as PNG or JPEG. */
export function isAnimatedImageReference(reference: string): boolean {
  return /\.(gif|webp)$/.test(reference);
}

const FONT_SIGNATURES = [
  { signature: '\0\x01\0\0', extension: 'ttf' },
  { signature: 'true', extension: 'ttf' },
  { signature: 'OTTO', extension: 'otf' },
] as const;
const REQUIRED_FONT_TABLES = ['cmap', 'head', 'hhea', 'hmtx', 'maxp'];
const TABLE_DIRECTORY_OFFSET = 12;
const TABLE_RECORD_LENGTH = 16;

/** The tags of the font's tables. Empty when the directory or any table is truncated. */
function listFontTables(header: Uint8Array, sizeBytes: number): string[] {
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const tableCount = header.length < TABLE_DIRECTORY_OFFSET ? 0 : view.getUint16(4);
  const tags: string[] = [];
  for (let index = 0; index < tableCount; index++) {
    const offset = TABLE_DIRECTORY_OFFSET + index * TABLE_RECORD_LENGTH;
    if (
      offset + TABLE_RECORD_LENGTH > header.length ||
      view.getUint32(offset + 8) + view.getUint32(offset + 12) > sizeBytes
    ) {
      return [];
    }
    tags.push(String.fromCharCode(...header.subarray(offset, offset + 4)));
  }
  return tags;
}

/** Android shows the system font for a broken file and reports no error, so the structure is checked here. */
export function detectFontExtension(header: Uint8Array, sizeBytes: number): 'ttf' | 'otf' | null {
  const format = FONT_SIGNATURES.find(({ signature }) => hasSignature(header, 0, signature));
  const tags = listFontTables(header, sizeBytes);
  return format !== undefined && REQUIRED_FONT_TABLES.every((tag) => tags.includes(tag)) ? format.extension : null;
}
