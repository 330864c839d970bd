import { selectSettings, updateSettings } from '@/database/settings';
import type { FileEntry } from '@/domain/files/file-entry';
import { isOnUnmountedVolume } from '@/domain/files/storage-location';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlDatabase } from '@/ports/sql-database';

import { recoverReplacedFile } from './replace-file';

// A copy writes to a hidden file that takes the real name only when it is complete. Its URI is stored meanwhile,
// because nothing can be deleted after the card is removed or the process is killed.

type CleanupDependencies = Pick<Dependencies, 'database' | 'deviceStorage'>;

const NAME_PREFIX = '.partial-';

function updatePartialFileUris(database: SqlDatabase, update: (uris: string[]) => string[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { partialFileUris } = await selectSettings(transaction);
    await updateSettings(transaction, { partialFileUris: update(partialFileUris) });
  }, 'bookkeeping');
}

export async function createPartialFile(
  { database, deviceStorage, idGenerator }: CleanupDependencies & Pick<Dependencies, 'idGenerator'>,
  directoryUri: string,
): Promise<FileEntry> {
  const file = await deviceStorage.createFile(directoryUri, NAME_PREFIX + idGenerator.createId());
  try {
    await updatePartialFileUris(database, (uris) => [...uris, file.uri]);
  } catch (error) {
    await deviceStorage.deleteEntry(file.uri);
    throw error;
  }
  return file;
}

/** Deletes the file unless it has been renamed. On an unmounted volume it stays recorded, for a later call. */
export async function discardPartialFile({ database, deviceStorage }: CleanupDependencies, uri: string): Promise<void> {
  // Some providers keep the URI of a renamed file, so the name decides.
  if ((await deviceStorage.getEntry(uri))?.name.startsWith(NAME_PREFIX)) {
    await deviceStorage.deleteEntry(uri);
  } else if (isOnUnmountedVolume(uri, await deviceStorage.listVolumes())) {
    return;
  }
  await updatePartialFileUris(database, (uris) => uris.filter((otherUri) => otherUri !== uri));
}

/** Cleans up after interrupted copies, except on `activeVolumes`, where one may still be running. */
export async function discardAbandonedFiles(
  dependencies: CleanupDependencies,
  activeVolumes: readonly { id: string }[],
): Promise<void> {
  const { partialFileUris, replacedFiles } = await selectSettings(dependencies.database);
  const isAbandoned = (uri: string): boolean => activeVolumes.length === 0 || isOnUnmountedVolume(uri, activeVolumes);
  // One that is out of reach stays recorded, and must not hold back the others.
  await Promise.allSettled(
    replacedFiles
      .filter((file) => isAbandoned(file.directoryUri))
      .map((file) => recoverReplacedFile(dependencies, file)),
  );
  for (const uri of partialFileUris.filter(isAbandoned)) {
    await discardPartialFile(dependencies, uri);
  }
}
