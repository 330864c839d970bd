import type { ByteSource } from '../byte-streams';
import { createDataView, getUint64, LOCAL_HEADER_SIGNATURE, readZipRecord } from './read-zip-record';
import { NotAZipError, TruncatedZipError } from './zip-errors';

// Records of PKWARE's APPNOTE.TXT, sections 4.3.14 to 4.3.16.
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, sizeBytes: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, sizeBytes: 20 };
const MAX_COMMENT_BYTES = 65_535;

type CentralDirectoryLocation = { entryCount: number; sizeBytes: number; offset: number };

function findEndRecordOffset(tail: DataView): number | null {
  for (let offset = tail.byteLength - END_RECORD.sizeBytes; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return offset;
    }
  }
  return null;
}

async function startsWithLocalHeader(source: ByteSource): Promise<boolean> {
  const head = createDataView(await source.readBytes(0, 4));
  return head.byteLength === 4 && head.getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
}

export async function locateCentralDirectory(source: ByteSource): Promise<CentralDirectoryLocation> {
  const tailLength = Math.min(source.sizeBytes, ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_BYTES);
  const tail = createDataView(await source.readBytes(source.sizeBytes - tailLength, tailLength));
  const endOffset = findEndRecordOffset(tail);
  if (endOffset === null) {
    throw (await startsWithLocalHeader(source)) ? new TruncatedZipError(source.sizeBytes) : new NotAZipError();
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readZipRecord(source, { ...ZIP64_END_RECORD, offset: getUint64(tail, locatorOffset + 8) });
    return { entryCount: getUint64(record, 32), sizeBytes: getUint64(record, 40), offset: getUint64(record, 48) };
  }

  const sizeBytes = tail.getUint32(endOffset + 12, true);
  const offset = tail.getUint32(endOffset + 16, true);
  // An archive that is cut short can end with the record of a stored zip, such as a .docx, whose offsets are its own.
  if (offset + sizeBytes < source.sizeBytes - tailLength + endOffset) {
    throw new TruncatedZipError(source.sizeBytes);
  }
  return { entryCount: tail.getUint16(endOffset + 10, true), sizeBytes, offset };
}
