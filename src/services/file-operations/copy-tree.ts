import type { FileEntry } from '@/domain/files/file-entry';
import type { EntryMove } from '@/domain/files/resolve-moved-target';
import { getEntryKey } from '@/domain/files/storage-location';
import { throwIfCancelled } from '@/domain/long-task';
import type { CopyOptions, DeviceStorage } from '@/ports/device-storage';

import { copyFile, type CopyDependencies, type Placement } from './copy-file';
import { createNameAllocator, type NameAllocator } from './plan-placements';
import type { ScannedEntry } from './scan-entry';
import type { ShortcutUpdater } from '../file-shortcuts/create-shortcut-updater';

type CopyTreeRequest = {
  nodes: readonly ScannedEntry[];
  placement: Placement;
  /** Verifies each copy and points the shortcuts at it, so that the caller can delete the sources. */
  isMove: boolean;
  updateShortcuts: ShortcutUpdater;
};

/** Best effort: the user needs the reason why the copy failed, not why its rollback did. */
async function deleteCreatedEntries(deviceStorage: DeviceStorage, createdEntries: FileEntry[]): Promise<void> {
  for (const entry of createdEntries.reverse()) {
    await Promise.allSettled([deviceStorage.deleteEntry(entry.uri)]);
  }
}

/**
 * Copies one scanned file or directory. A directory that replaces another is merged into it. A failure removes the
 * entries that were added.
 */
export async function copyTree(
  dependencies: CopyDependencies,
  { nodes, placement: rootPlacement, isMove, updateShortcuts }: CopyTreeRequest,
  { signal, onProgress }: CopyOptions,
): Promise<void> {
  const { deviceStorage } = dependencies;
  const allocators = new Map<ScannedEntry | null, NameAllocator>();
  const createdEntries: FileEntry[] = [];
  const copies: EntryMove[] = [];
  let completedBytes = 0;

  async function copyDirectory(
    node: ScannedEntry,
    { directoryUri, name, existingEntry }: Placement,
  ): Promise<FileEntry> {
    const directory = existingEntry ?? (await deviceStorage.createDirectory(directoryUri, name));
    const children = existingEntry === null ? [] : await deviceStorage.listDirectory(directory.uri);
    allocators.set(node, createNameAllocator(directory.uri, children));
    return directory;
  }

  try {
    for (const node of nodes) {
      throwIfCancelled(signal);
      const source = node.entry;
      const placement = allocators.get(node.parent)?.allocateName(source, 'replace') ?? rootPlacement;
      const options = { signal, onProgress: (copiedBytes: number) => onProgress?.(completedBytes + copiedBytes) };
      const destination = source.isDirectory
        ? await copyDirectory(node, placement)
        : await copyFile(dependencies, { source, placement, isVerified: isMove }, options);
      if (placement.existingEntry === null) {
        createdEntries.push(destination);
      } else if (getEntryKey(placement.existingEntry.uri) !== getEntryKey(destination.uri)) {
        // A provider with opaque ids gives the new file another URI than the one that it replaced.
        await updateShortcuts([{ sourceUri: placement.existingEntry.uri, destination }]);
      }
      copies.push({ sourceUri: source.uri, destination });
      completedBytes += source.sizeBytes ?? 0;
    }
    if (isMove) {
      await updateShortcuts(copies);
    }
  } catch (error) {
    await deleteCreatedEntries(deviceStorage, createdEntries);
    throw error;
  }
}
