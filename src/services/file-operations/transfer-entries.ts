import { StorageFullError } from '@/domain/errors';
import type { FileEntry } from '@/domain/files/file-entry';
import { RecursiveTransferError } from '@/domain/files/file-errors';
import { getEntryKey, getUriPathWithin, parseStorageLocation } from '@/domain/files/storage-location';
import { throwIfCancelled, type LongTaskOptions } from '@/domain/long-task';
import type { Dependencies } from '@/ports/dependencies';
import type { DeviceStorage } from '@/ports/device-storage';

import type { CopyDependencies } from './copy-file';
import { copyTree } from './copy-tree';
import { detectUnmountedVolume } from './detect-unmounted-volume';
import { planPlacements, type ConflictResolver, type PlannedTransfer } from './plan-placements';
import { scanEntry, sumSizes, type ScannedEntry } from './scan-entry';
import { createShortcutUpdater, type ShortcutUpdater } from '../file-shortcuts/create-shortcut-updater';

export type TransferRequest = {
  mode: 'copy' | 'move';
  entries: readonly FileEntry[];
  destinationUri: string;
  resolveConflict: ConflictResolver;
};

export type TransferResult = { transferredCount: number; skippedCount: number };

type Transfer = TransferRequest & LongTaskOptions & { updateShortcuts: ShortcutUpdater };

function assertNotRecursive(directoryUris: readonly string[], destinationUri: string): void {
  const sourceUri = directoryUris.find(
    (uri) => getEntryKey(uri) === getEntryKey(destinationUri) || getUriPathWithin(uri, destinationUri) !== null,
  );
  if (sourceUri !== undefined) {
    throw new RecursiveTransferError(sourceUri, destinationUri);
  }
}

function listDirectoryUris(entries: readonly FileEntry[]): string[] {
  return entries.filter((entry) => entry.isDirectory).map((entry) => entry.uri);
}

async function assertFreeSpace(deviceStorage: DeviceStorage, destinationUri: string, sizeBytes: number): Promise<void> {
  const volumeId = parseStorageLocation(destinationUri)?.volumeId;
  const volume = (await deviceStorage.listVolumes()).find(({ id }) => id === volumeId);
  if (volume !== undefined && sizeBytes > volume.freeBytes) {
    throw new StorageFullError(destinationUri);
  }
}

/** Resolves to the planned transfers that still need a copy. */
async function moveWithoutCopying(
  deviceStorage: DeviceStorage,
  plans: readonly PlannedTransfer[],
  { signal, updateShortcuts }: Transfer,
): Promise<PlannedTransfer[]> {
  const remainingPlans: PlannedTransfer[] = [];
  for (const { source, placement } of plans) {
    throwIfCancelled(signal);
    const destination =
      placement.existingEntry === null
        ? await deviceStorage.moveEntry(source.uri, placement.directoryUri, placement.name)
        : null;
    if (destination === null) {
      remainingPlans.push({ source, placement });
      continue;
    }
    try {
      await updateShortcuts([{ sourceUri: source.uri, destination }]);
    } catch (error) {
      // The shortcuts still point at the source. Only a file URI moves without a copy, so it ends with the name.
      await deviceStorage.moveEntry(destination.uri, source.uri.slice(0, source.uri.lastIndexOf('/')), source.name);
      throw error;
    }
  }
  return remainingPlans;
}

/** Children first. It ignores cancellation, which would leave the directory in both places. */
async function deleteSources(deviceStorage: DeviceStorage, nodes: readonly ScannedEntry[]): Promise<void> {
  for (const { entry } of [...nodes].reverse()) {
    await deviceStorage.deleteEntry(entry.uri);
  }
}

async function copyPlannedEntries(
  dependencies: CopyDependencies,
  plans: readonly PlannedTransfer[],
  transfer: Transfer,
): Promise<void> {
  const { deviceStorage } = dependencies;
  const { mode, destinationUri, signal, onProgress, updateShortcuts } = transfer;
  const trees = [];
  for (const { source, placement } of plans) {
    const nodes = await scanEntry(deviceStorage, source, signal);
    // Opaque URIs reveal the nesting only here.
    assertNotRecursive(listDirectoryUris(nodes.map((node) => node.entry)), destinationUri);
    trees.push({ nodes, placement, isMove: mode === 'move', updateShortcuts });
  }
  const totalCount = sumSizes(trees.flatMap((tree) => tree.nodes));
  await assertFreeSpace(deviceStorage, destinationUri, totalCount);

  let completedBytes = 0;
  for (const tree of trees) {
    await copyTree(dependencies, tree, {
      signal,
      onProgress: (copiedBytes) => onProgress?.({ completedCount: completedBytes + copiedBytes, totalCount }),
    });
    if (mode === 'move') {
      await deleteSources(deviceStorage, tree.nodes);
    }
    completedBytes += sumSizes(tree.nodes);
  }
}

/**
 * Copies or moves `entries` into a directory, reporting progress in bytes. A move between volumes deletes an entry
 * only after all of it has been copied and verified and its shortcuts point at the copy. The entries before a
 * failure stay transferred.
 */
export function transferEntries(
  dependencies: CopyDependencies & Pick<Dependencies, 'clock'>,
  request: TransferRequest,
  options: LongTaskOptions = {},
): Promise<TransferResult> {
  const { deviceStorage } = dependencies;
  const { mode, entries, destinationUri } = request;
  return detectUnmountedVolume(deviceStorage, [destinationUri, ...entries.map((entry) => entry.uri)], async () => {
    assertNotRecursive(listDirectoryUris(entries), destinationUri);
    const plans = await planPlacements(deviceStorage, request);
    const transfer: Transfer = { ...request, ...options, updateShortcuts: await createShortcutUpdater(dependencies) };
    const copyPlans = mode === 'move' ? await moveWithoutCopying(deviceStorage, plans, transfer) : plans;
    await copyPlannedEntries(dependencies, copyPlans, transfer);
    return { transferredCount: plans.length, skippedCount: entries.length - plans.length };
  });
}
