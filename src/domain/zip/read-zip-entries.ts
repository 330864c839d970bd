import { strFromU8 } from 'fflate';

import type { ByteSource } from '../byte-streams';
import { createYieldPoint } from '../long-task';
import { locateCentralDirectory } from './locate-central-directory';
import { createDataView, getUint64 } from './read-zip-record';
import { CorruptZipError, UnsafeEntryNameError } from './zip-errors';

// The central file header of PKWARE's APPNOTE.TXT, section 4.3.12.
const HEADER_SIGNATURE = 0x02014b50;
const HEADER_SIZE_BYTES = 46;
const ZIP64_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ZIP64_PROPERTY_NAMES = ['sizeBytes', 'compressedSizeBytes', 'localHeaderOffset'] as const;

/** Several times what a library with a file for every item needs. */
const MAX_DIRECTORY_BYTES = 200_000_000;
const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:|(?:^|\/)\.\.(?:\/|$)/i;

export type ZipEntry = {
  /** Separated by `/` and decoded as Latin-1, which is exact for ASCII and keeps other names distinct. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  compressedSizeBytes: number;
  sizeBytes: number;
  localHeaderOffset: number;
};

/** The zip64 extra field holds, in order, the values that the header marks as too large. */
function applyZip64Field(entry: ZipEntry, extraFields: DataView): void {
  for (let offset = 0; offset + 4 <= extraFields.byteLength; offset += 4 + extraFields.getUint16(offset + 2, true)) {
    if (extraFields.getUint16(offset, true) === ZIP64_FIELD_ID) {
      ZIP64_PROPERTY_NAMES.filter((name) => entry[name] === ZIP64_MARKER).forEach((name, index) => {
        const valueOffset = offset + 4 + index * 8;
        if (valueOffset + 8 > extraFields.byteLength) {
          throw new CorruptZipError(`entryName=${entry.name} has no zip64 value for ${name}`);
        }
        entry[name] = getUint64(extraFields, valueOffset);
      });
    }
  }
}

function parseHeader(bytes: Uint8Array): { entry: ZipEntry; headerSizeBytes: number } {
  const header = createDataView(bytes);
  if (bytes.length < HEADER_SIZE_BYTES || header.getUint32(0, true) !== HEADER_SIGNATURE) {
    throw new CorruptZipError('the central directory holds fewer headers than its end record counts');
  }
  const nameEnd = HEADER_SIZE_BYTES + header.getUint16(28, true);
  const extraFieldsEnd = nameEnd + header.getUint16(30, true);
  const entry: ZipEntry = {
    // Windows PowerShell 5 separates names with backslashes.
    name: strFromU8(bytes.subarray(HEADER_SIZE_BYTES, nameEnd), true).replaceAll('\\', '/'),
    isEncrypted: (header.getUint16(8, true) & 1) === 1,
    compressionMethod: header.getUint16(10, true),
    crc32: header.getUint32(16, true),
    compressedSizeBytes: header.getUint32(20, true),
    sizeBytes: header.getUint32(24, true),
    localHeaderOffset: header.getUint32(42, true),
  };
  applyZip64Field(entry, createDataView(bytes.subarray(nameEnd, extraFieldsEnd)));
  return { entry, headerSizeBytes: extraFieldsEnd + header.getUint16(32, true) };
}

/**
 * Lists an archive from its central directory. fflate's streaming `Unzip` scans for signatures instead, and so
 * splits a stored entry that is itself a zip.
 */
export async function readZipEntries(source: ByteSource, signal?: AbortSignal): Promise<ZipEntry[]> {
  const { entryCount, offset, sizeBytes } = await locateCentralDirectory(source);
  if (offset + sizeBytes > source.sizeBytes || sizeBytes > MAX_DIRECTORY_BYTES) {
    throw new CorruptZipError(`the central directory at offset=${offset} has an impossible sizeBytes=${sizeBytes}`);
  }
  const yieldIfDue = createYieldPoint(signal);
  const entries: ZipEntry[] = [];
  let remainingBytes = await source.readBytes(offset, sizeBytes);
  while (entries.length < entryCount || remainingBytes.length > 0) {
    const { entry, headerSizeBytes } = parseHeader(remainingBytes);
    if (UNSAFE_NAME_PATTERN.test(entry.name)) {
      throw new UnsafeEntryNameError(entry.name);
    }
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerSizeBytes);
    await yieldIfDue();
  }
  return entries;
}
