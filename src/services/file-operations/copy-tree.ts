import type { FileEntry } from '@/domain/files/file-entry';
import type { EntryMove } from '@/domain/files/resolve-moved-target';
import { throwIfCancelled } from '@/domain/long-task';
import type { CopyOptions, DeviceStorage } from '@/ports/device-storage';

import { copyFile, type CopyDependencies, type Placement } from './copy-file';
import { createNameAllocator, type NameAllocator } from './plan-placements';
import type { ScannedEntry } from './scan-entry';

type CopyTreeRequest = { nodes: readonly ScannedEntry[]; placement: Placement; isVerified: boolean };

/** Best effort: the user needs the reason why the copy failed, not why its rollback did. */
async function deleteCreatedEntries(deviceStorage: DeviceStorage, createdEntries: FileEntry[]): Promise<void> {
  for (const entry of createdEntries.reverse()) {
    await Promise.allSettled([deviceStorage.deleteEntry(entry.uri)]);
  }
}

/**
 * Copies one scanned file or directory, and resolves to the copy of each node. A directory that replaces another is
 * merged into it. A failure removes the entries that were added.
 */
export async function copyTree(
  dependencies: CopyDependencies,
  { nodes, placement: rootPlacement, isVerified }: CopyTreeRequest,
  { signal, onProgress }: CopyOptions,
): Promise<EntryMove[]> {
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
        : await copyFile(dependencies, { source, placement, isVerified }, options);
      if (placement.existingEntry === null) {
        createdEntries.push(destination);
      }
      copies.push({ sourceUri: source.uri, destination });
      completedBytes += source.sizeBytes ?? 0;
    }
  } catch (error) {
    await deleteCreatedEntries(deviceStorage, createdEntries);
    throw error;
  }
  return copies;
}
