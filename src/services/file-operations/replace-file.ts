import { selectSettings, updateSettings } from '@/database/settings';
import { FileNotFoundError } from '@/domain/errors';
import type { FileEntry, ReplacedFile } from '@/domain/files/file-entry';
import { FileExistsError } from '@/domain/files/file-errors';
import { isOnUnmountedVolume } from '@/domain/files/storage-location';
import type { Dependencies } from '@/ports/dependencies';
import type { DeviceStorage } from '@/ports/device-storage';
import type { SqlDatabase } from '@/ports/sql-database';

// No rename overwrites, so the old file takes a hidden name until the new one has its name. It is recorded meanwhile,
// because it cannot be renamed back after the card is removed or the process is killed.

type RecoveryDependencies = Pick<Dependencies, 'database' | 'deviceStorage'>;

type Replacement = {
  directoryUri: string;
  name: string;
  existingEntry: FileEntry;
  /** The complete copy of `source`. */
  partialFile: FileEntry;
  source: FileEntry;
};

function updateReplacedFiles(database: SqlDatabase, update: (files: ReplacedFile[]) => ReplacedFile[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { replacedFiles } = await selectSettings(transaction);
    await updateSettings(transaction, { replacedFiles: update(replacedFiles) });
  }, 'bookkeeping');
}

function deleteRecord(database: SqlDatabase, { temporaryName }: ReplacedFile): Promise<void> {
  return updateReplacedFiles(database, (files) => files.filter((file) => file.temporaryName !== temporaryName));
}

/** Empty when the directory is gone from a mounted volume. */
async function listRemainingEntries(deviceStorage: DeviceStorage, directoryUri: string): Promise<FileEntry[]> {
  try {
    return await deviceStorage.listDirectory(directoryUri);
  } catch (error) {
    if (error instanceof FileNotFoundError && !isOnUnmountedVolume(directoryUri, await deviceStorage.listVolumes())) {
      return [];
    }
    throw error;
  }
}

/** Deletes the old file of an interrupted Replace if the new one has taken its name, and otherwise renames it back. */
export async function recoverReplacedFile(
  { database, deviceStorage }: RecoveryDependencies,
  record: ReplacedFile,
): Promise<void> {
  const entries = await listRemainingEntries(deviceStorage, record.directoryUri);
  const oldFile = entries.find((entry) => entry.name === record.temporaryName);
  if (oldFile !== undefined) {
    const isReplaced = entries.some((entry) => entry.name.toLowerCase() === record.name.toLowerCase());
    await (isReplaced ? deviceStorage.deleteEntry(oldFile.uri) : deviceStorage.renameEntry(oldFile.uri, record.name));
  }
  await deleteRecord(database, record);
}

/** Gives `partialFile` the name of `existingEntry`. One of the two has that name afterwards, whichever step fails. */
export async function replaceFile(
  dependencies: RecoveryDependencies & Pick<Dependencies, 'idGenerator'>,
  { directoryUri, name, existingEntry, partialFile, source }: Replacement,
): Promise<FileEntry> {
  const { database, deviceStorage, idGenerator } = dependencies;
  const record = { directoryUri, name: existingEntry.name, temporaryName: `.replaced-${idGenerator.createId()}` };
  await updateReplacedFiles(database, (files) => [...files, record]);
  try {
    const oldFile = await deviceStorage.renameEntry(existingEntry.uri, record.temporaryName);
    // An opaque URI can name the source itself. A move would then delete the new file as its source.
    if ((await deviceStorage.getEntry(source.uri))?.name !== source.name) {
      throw new FileExistsError(source.uri);
    }
    const newFile = await deviceStorage.renameEntry(partialFile.uri, name);
    // A failure here must not fail a finished replacement. The old file stays recorded for cleanup.
    await Promise.allSettled([deviceStorage.deleteEntry(oldFile.uri).then(() => deleteRecord(database, record))]);
    return newFile;
  } catch (error) {
    await Promise.allSettled([recoverReplacedFile(dependencies, record)]);
    throw error;
  }
}
