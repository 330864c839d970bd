import { getFileExtension } from './file-names';

export const BINARY_MIME_TYPE = 'application/octet-stream';
export const DIRECTORY_MIME_TYPE = 'vnd.android.document/directory';

const OFFICE_PREFIX = 'application/vnd.openxmlformats-officedocument';

const MIME_TYPES_BY_EXTENSION = new Map(
  Object.entries({
    bmp: 'image/bmp',
    gif: 'image/gif',
    heic: 'image/heic',
    jpeg: 'image/jpeg',
    jpg: 'image/jpeg',
    png: 'image/png',
    svg: 'image/svg+xml',
    webp: 'image/webp',
    mkv: 'video/x-matroska',
    mov: 'video/quicktime',
    mp4: 'video/mp4',
    webm: 'video/webm',
    flac: 'audio/flac',
    m4a: 'audio/mp4',
    mp3: 'audio/mpeg',
    csv: 'text/csv',
    html: 'text/html',
    txt: 'text/plain',
    docx: `${OFFICE_PREFIX}.wordprocessingml.document`,
    pptx: `${OFFICE_PREFIX}.presentationml.presentation`,
    xlsx: `${OFFICE_PREFIX}.spreadsheetml.sheet`,
    epub: 'application/epub+zip',
    pdf: 'application/pdf',
    zip: 'application/zip',
  }),
);

/** Covers the common types, for a file whose provider reported none. */
export function guessMimeType(fileName: string): string | null {
  return MIME_TYPES_BY_EXTENSION.get(getFileExtension(fileName)) ?? null;
}
