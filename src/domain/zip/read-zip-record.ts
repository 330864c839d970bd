import type { ByteSource } from '../byte-streams';
import { CorruptZipError } from './zip-errors';

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const STORED_METHOD = 0;
export const DEFLATED_METHOD = 8;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Reads a fixed-size record and checks its signature. */
export async function readZipRecord(
  source: ByteSource,
  { offset, sizeBytes, signature }: { offset: number; sizeBytes: number; signature: number },
): Promise<DataView> {
  const isInsideSource = offset >= 0 && offset + sizeBytes <= source.sizeBytes;
  const record = isInsideSource ? createDataView(await source.readBytes(offset, sizeBytes)) : null;
  if (record?.getUint32(0, true) !== signature) {
    throw new CorruptZipError(`no record with signature=0x${signature.toString(16)} at offset=${offset}`);
  }
  return record;
}
