import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { editLayoutJson } from '@test/support/backups';

/** Offsets of fields in a central directory header. */
const FIELD_OFFSETS = { flags: 8, method: 10, crc32: 16, sizeBytes: 24 };
const CENTRAL_HEADER_BYTES = 46;

export type ArchiveTransform = (archive: Uint8Array) => Uint8Array;

export function editJson(edit): ArchiveTransform {
  return (archive) => editLayoutJson(archive, edit);
}

export function editItem(name: string, changes: object): ArchiveTransform {
  return editJson((json) =>
    Object.assign(
      json.items.find((item) => item.name === name),
      changes,
    ),
  );
}

export function addEntries(entries: object): ArchiveTransform {
  return (archive) => zipSync({ ...unzipSync(archive), ...entries });
}

export function editText(edit: (text: string) => string): ArchiveTransform {
  return (archive) =>
    addEntries({ 'layout.json': strToU8(edit(strFromU8(unzipSync(archive)['layout.json']))) })(archive);
}

export function renameEntries(rename: (name: string) => string): ArchiveTransform {
  return (archive) =>
    zipSync(Object.fromEntries(Object.entries(unzipSync(archive)).map(([name, bytes]) => [rename(name), bytes])));
}

export function setHeaderField(entryName: string, field: keyof typeof FIELD_OFFSETS, value: number): ArchiveTransform {
  return (archive) => {
    const bytes = Buffer.from(archive);
    const offset = bytes.lastIndexOf(entryName) - CENTRAL_HEADER_BYTES + FIELD_OFFSETS[field];
    bytes.writeUIntLE(value, offset, field === 'flags' || field === 'method' ? 2 : 4);
    return new Uint8Array(bytes);
  };
}

export function flipByte(findOffset: (bytes: Buffer) => number): ArchiveTransform {
  return (archive) => {
    const bytes = archive.slice();
    bytes[findOffset(Buffer.from(archive))] ^= 1;
    return bytes;
  };
}

/** Adds an unused entry whose declared size brings the archive to `unpackedBytes`. */
export function padArchive(unpackedBytes: number): ArchiveTransform {
  return (archive) => {
    const sizeBytes = Object.values(unzipSync(archive)).reduce((sum, bytes) => sum + bytes.length, 0);
    const paddedArchive = addEntries({ padding: new Uint8Array() })(archive);
    return setHeaderField('padding', 'sizeBytes', unpackedBytes - sizeBytes)(paddedArchive);
  };
}
