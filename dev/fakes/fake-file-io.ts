import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { joinChunks } from '@/domain/byte-streams';
import { StorageFullError } from '@/domain/errors';

import { computeCrc32 } from './crc32';
import type { FakePlatform } from './fake-platform';
import type { FileIo } from '../../modules/file-io/file-io';

type OpenWriter = { uri: string; chunks: Uint8Array[]; sizeBytes: number };

function getOpenFile<File>(filesByHandle: Map<number, File>, handle: number): File {
  const file = filesByHandle.get(handle);
  if (file === undefined) {
    throw new Error(`handle=${handle} is not open`);
  }
  return file;
}

/** The Kotlin file module on the fake file system. Written bytes become visible on close. */
export function createFakeFileIo({ fileSystem, clock }: Pick<FakePlatform, 'fileSystem' | 'clock'>): FileIo {
  const readers = new Map<number, Uint8Array>();
  const writers = new Map<number, OpenWriter>();
  const getFreeBytes = (): number => fileSystem.store.getState().freeBytes;
  let lastHandle = 0;
  return {
    filesDirectoryUri: 'file:///data/user/0/app.homeorganizer/files',
    async openReader(uri) {
      const { bytes } = fileSystem.readFile(uri);
      readers.set(++lastHandle, bytes);
      return { handle: lastHandle, sizeBytes: bytes.length };
    },
    readBytes: async (handle, offset, length) => getOpenFile(readers, handle).slice(offset, offset + length),
    async openWriter(uri) {
      fileSystem.writeFile(uri, new Uint8Array(), clock.getTime());
      writers.set(++lastHandle, { uri, chunks: [], sizeBytes: 0 });
      return lastHandle;
    },
    async writeBytes(handle, bytes) {
      const writer = getOpenFile(writers, handle);
      if (writer.sizeBytes + bytes.length > getFreeBytes()) {
        throw new StorageFullError(writer.uri);
      }
      writer.chunks.push(bytes.slice());
      writer.sizeBytes += bytes.length;
    },
    async closeFile(handle) {
      const writer = writers.get(handle);
      readers.delete(handle);
      writers.delete(handle);
      if (writer !== undefined) {
        fileSystem.writeFile(writer.uri, joinChunks(writer.chunks), clock.getTime());
      }
    },
    async computeChecksums(uri) {
      const { bytes } = fileSystem.readFile(uri);
      return { md5: bytesToHex(md5(bytes)), crc32: computeCrc32(bytes), sizeBytes: bytes.length };
    },
    async moveFile(sourceUri, destinationUri) {
      const { bytes, modifiedAt } = fileSystem.readFile(sourceUri);
      fileSystem.deleteFile(sourceUri);
      fileSystem.writeFile(destinationUri, bytes, modifiedAt);
    },
    deleteFile: async (uri) => fileSystem.deleteFile(uri),
    hasFile: async (uri) => fileSystem.hasFile(uri),
    listFiles: async (directoryUri) =>
      fileSystem
        .listUris()
        .filter((uri) => uri.startsWith(`${directoryUri}/`))
        .map((uri) => {
          const { bytes, modifiedAt } = fileSystem.readFile(uri);
          return { name: uri.slice(directoryUri.length + 1), sizeBytes: bytes.length, modifiedAt };
        }),
    getFreeBytes: async () => getFreeBytes(),
  };
}
