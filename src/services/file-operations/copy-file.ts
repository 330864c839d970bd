import type { FileEntry } from '@/domain/files/file-entry';
import { CopyVerificationError } from '@/domain/files/file-errors';
import type { Dependencies } from '@/ports/dependencies';
import type { CopyOptions, DeviceStorage } from '@/ports/device-storage';

import { createPartialFile, discardPartialFile } from './partial-files';
import { replaceFile } from './replace-file';

export type CopyDependencies = Pick<Dependencies, 'database' | 'deviceStorage' | 'idGenerator'>;

/** Where an entry goes. `existingEntry` is the file to replace or the directory to merge into. */
export type Placement = { directoryUri: string; name: string; existingEntry: FileEntry | null };

async function copyAndVerify(
  deviceStorage: DeviceStorage,
  source: FileEntry,
  destinationUri: string,
  { signal, onProgress }: CopyOptions,
): Promise<void> {
  // The copy and the two checksums each count for a third of the file.
  const createPassOptions = (passIndex: number): CopyOptions => ({
    signal,
    onProgress: (readBytes) => onProgress?.(Math.round((passIndex * (source.sizeBytes ?? 0) + readBytes) / 3)),
  });
  await deviceStorage.copyContent(source.uri, destinationUri, createPassOptions(0));
  const sourceChecksum = await deviceStorage.computeChecksum(source.uri, createPassOptions(1));
  if (sourceChecksum !== (await deviceStorage.computeChecksum(destinationUri, createPassOptions(2)))) {
    throw new CopyVerificationError(source.uri);
  }
}

/** A failure or cancellation leaves no partial file, and keeps the file that it was to replace. */
export async function copyFile(
  dependencies: CopyDependencies,
  { source, placement, isVerified }: { source: FileEntry; placement: Placement; isVerified: boolean },
  options: CopyOptions,
): Promise<FileEntry> {
  const { deviceStorage } = dependencies;
  const partialFile = await createPartialFile(dependencies, placement.directoryUri);
  try {
    if (isVerified) {
      await copyAndVerify(deviceStorage, source, partialFile.uri, options);
    } else {
      await deviceStorage.copyContent(source.uri, partialFile.uri, options);
    }
    const { existingEntry } = placement;
    return existingEntry === null
      ? await deviceStorage.renameEntry(partialFile.uri, placement.name)
      : await replaceFile(dependencies, { ...placement, existingEntry, partialFile, source });
  } finally {
    // A failure here must not fail a finished copy or hide why one failed. The file stays recorded for cleanup.
    await Promise.allSettled([discardPartialFile(dependencies, partialFile.uri)]);
  }
}
