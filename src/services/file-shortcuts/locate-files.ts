import { FileNotFoundError } from '@/domain/errors';
import type { FileEntry } from '@/domain/files/file-entry';
import { FileAccessError } from '@/domain/files/file-errors';
import { isHiddenName } from '@/domain/files/file-names';
import { isDirectoryShortcut } from '@/domain/files/file-shortcut';
import { getDescendantUri, getEntryKey, getPathWithin, parseStorageLocation } from '@/domain/files/storage-location';
import type { FileInfo } from '@/domain/item';
import { createYieldPoint, type LongTaskOptions } from '@/domain/long-task';
import type { DeviceStorage } from '@/ports/device-storage';

function getNameKey(name: string, isDirectory: boolean): string {
  return name.toLowerCase() + (isDirectory ? '/' : '');
}

function getFileInfoKey(fileInfo: FileInfo): string {
  return getNameKey(fileInfo.displayName, isDirectoryShortcut({ fileInfo }));
}

async function findByPath(
  deviceStorage: DeviceStorage,
  fileInfo: FileInfo,
  directoryUris: readonly string[],
): Promise<FileEntry | null> {
  const { relativePath } = fileInfo;
  // The path may come from an imported archive.
  if (relativePath === null || relativePath.split('/').includes('..')) {
    return null;
  }
  for (const directoryUri of directoryUris) {
    const directory = parseStorageLocation(directoryUri);
    // A directory that is not on the path may hold a copy of the whole volume.
    const path = (directory && getPathWithin(directory, { ...directory, relativePath })) ?? relativePath;
    const uri = getDescendantUri(directoryUri, path);
    const entry = uri === null ? null : await deviceStorage.getEntry(uri);
    if (entry?.isDirectory === isDirectoryShortcut({ fileInfo })) {
      return entry;
    }
  }
  return null;
}

async function listReadableDirectory(deviceStorage: DeviceStorage, directoryUri: string): Promise<FileEntry[]> {
  try {
    return await deviceStorage.listDirectory(directoryUri);
  } catch (error) {
    if (error instanceof FileAccessError || error instanceof FileNotFoundError) {
      return [];
    }
    throw error;
  }
}

/** The entry for each of `nameKeys` that occurs exactly once. Hidden directories hold caches and are not searched. */
async function findByUniqueName(
  deviceStorage: DeviceStorage,
  nameKeys: ReadonlySet<string>,
  directoryUris: readonly string[],
  { signal, onProgress }: LongTaskOptions,
): Promise<Map<string, FileEntry | null>> {
  const yieldIfDue = createYieldPoint(signal);
  const entriesByNameKey = new Map<string, FileEntry | null>();
  // Keyed, so that a directory that is reachable twice is searched once.
  const queue = new Map(directoryUris.map((uri) => [getEntryKey(uri), uri]));
  let completedCount = 0;
  for (const directoryUri of queue.values()) {
    for (const entry of await listReadableDirectory(deviceStorage, directoryUri)) {
      const nameKey = getNameKey(entry.name, entry.isDirectory);
      if (nameKeys.has(nameKey)) {
        entriesByNameKey.set(nameKey, entriesByNameKey.has(nameKey) ? null : entry);
      }
      if (entry.isDirectory && !isHiddenName(entry.name)) {
        queue.set(getEntryKey(entry.uri), entry.uri);
      }
    }
    onProgress?.({ completedCount: ++completedCount, totalCount: queue.size });
    await yieldIfDue();
  }
  return entriesByNameKey;
}

/** Finds each of `fileInfos` below `directoryUris`: first by relative path, then by a unique name. */
export async function locateFiles(
  deviceStorage: DeviceStorage,
  { fileInfos, directoryUris }: { fileInfos: readonly FileInfo[]; directoryUris: readonly string[] },
  options: LongTaskOptions = {},
): Promise<Map<FileInfo, FileEntry>> {
  const yieldIfDue = createYieldPoint(options.signal);
  const entries = new Map<FileInfo, FileEntry>();
  for (const fileInfo of fileInfos) {
    const entry = await findByPath(deviceStorage, fileInfo, directoryUris);
    if (entry !== null) {
      entries.set(fileInfo, entry);
    }
    await yieldIfDue();
  }
  const remainingInfos = fileInfos.filter((fileInfo) => !entries.has(fileInfo));
  if (remainingInfos.length > 0) {
    const nameKeys = new Set(remainingInfos.map(getFileInfoKey));
    const entriesByNameKey = await findByUniqueName(deviceStorage, nameKeys, directoryUris, options);
    for (const fileInfo of remainingInfos) {
      const entry = entriesByNameKey.get(getFileInfoKey(fileInfo));
      if (entry) {
        entries.set(fileInfo, entry);
      }
    }
  }
  return entries;
}
