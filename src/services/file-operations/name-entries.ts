import type { FileEntry } from '@/domain/files/file-entry';
import { FileExistsError } from '@/domain/files/file-errors';
import { parseFileName } from '@/domain/files/file-names';
import type { Dependencies } from '@/ports/dependencies';
import type { DeviceStorage } from '@/ports/device-storage';

import { detectUnmountedVolume } from './detect-unmounted-volume';
import { createShortcutUpdater } from '../file-shortcuts/create-shortcut-updater';

type RenameDependencies = Pick<Dependencies, 'clock' | 'database' | 'deviceStorage' | 'idGenerator'>;

/** A document provider would choose another name instead of failing. */
async function assertUnusedName(deviceStorage: DeviceStorage, directoryUri: string, name: string): Promise<void> {
  const lowerCaseName = name.toLowerCase();
  if ((await deviceStorage.listDirectory(directoryUri)).some((entry) => entry.name.toLowerCase() === lowerCaseName)) {
    throw new FileExistsError(directoryUri);
  }
}

export function createDirectory(
  { deviceStorage }: Pick<Dependencies, 'deviceStorage'>,
  { directoryUri, name: typedName }: { directoryUri: string; name: string },
): Promise<FileEntry> {
  return detectUnmountedVolume(deviceStorage, [directoryUri], async () => {
    const name = parseFileName(typedName);
    await assertUnusedName(deviceStorage, directoryUri, name);
    return deviceStorage.createDirectory(directoryUri, name);
  });
}

/** Shared storage ignores case, so the new name already exists until the entry has another one. */
async function changeLetterCase(
  { deviceStorage, idGenerator }: RenameDependencies,
  entry: FileEntry,
  name: string,
): Promise<FileEntry> {
  const temporaryEntry = await deviceStorage.renameEntry(entry.uri, `renaming-${idGenerator.createId()}`);
  try {
    return await deviceStorage.renameEntry(temporaryEntry.uri, name);
  } catch (error) {
    await deviceStorage.renameEntry(temporaryEntry.uri, entry.name);
    throw error;
  }
}

/** Renames an entry of the directory `directoryUri`, and updates the shortcuts to it. */
export function renameEntry(
  dependencies: RenameDependencies,
  { directoryUri, entry, name: typedName }: { directoryUri: string; entry: FileEntry; name: string },
): Promise<FileEntry> {
  const { deviceStorage } = dependencies;
  return detectUnmountedVolume(deviceStorage, [directoryUri], async () => {
    const name = parseFileName(typedName);
    if (name === entry.name) {
      return entry;
    }
    const isCaseChange = name.toLowerCase() === entry.name.toLowerCase();
    const applyName = (source: FileEntry, newName: string): Promise<FileEntry> =>
      isCaseChange ? changeLetterCase(dependencies, source, newName) : deviceStorage.renameEntry(source.uri, newName);
    if (!isCaseChange) {
      await assertUnusedName(deviceStorage, directoryUri, name);
    }
    const updateShortcuts = await createShortcutUpdater(dependencies);
    const destination = await applyName(entry, name);
    try {
      await updateShortcuts([{ sourceUri: entry.uri, destination }]);
    } catch (error) {
      // The shortcuts still point at the previous name.
      await applyName(destination, entry.name);
      throw error;
    }
    return destination;
  });
}
