import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { createAppFileReference, getAppFileName } from '@/domain/targets/app-file-reference';
import type { AppFiles } from '@/ports/app-files';

import type { FakeFileSystem } from './fake-file-system';

const DIRECTORY_URI = 'file:///data/user/0/app.homeorganizer/files/app-files/';

export function createFakeAppFiles({ fileSystem }: { fileSystem: FakeFileSystem }): AppFiles {
  const getUri = (reference: string): string => DIRECTORY_URI + getAppFileName(reference);
  const writeBytes: AppFiles['writeBytes'] = async (bytes, extension) => {
    const reference = createAppFileReference(bytesToHex(md5(bytes)), extension);
    fileSystem.writeFile(getUri(reference), bytes);
    return { reference, sizeBytes: bytes.length };
  };
  return {
    getUri,
    writeBytes,
    hasFile: async (reference) => fileSystem.hasFile(getUri(reference)),
    importFile: async (sourceUri, extension) => writeBytes(fileSystem.readFile(sourceUri).bytes, extension),
  };
}
