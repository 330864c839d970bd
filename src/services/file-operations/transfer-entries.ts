import { StorageFullError } from '@/domain/errors';
import type { FileEntry } from '@/domain/files/file-entry';
import { RecursiveTransferError } from '@/domain/files/file-errors';
import type { EntryMove } from '@/domain/files/resolve-moved-target';
import { getEntryKey, getUriPathWithin, parseStorageLocation } from '@/domain/files/storage-location';
import { throwIfCancelled, type LongTaskOptions } from '@/domain/long-task';
import type { Dependencies } from '@/ports/dependencies';
import type { DeviceStorage } from '@/ports/device-storage';

import type { CopyDependencies } from './copy-file';
import { copyTree } from './copy-tree';
import { detectUnmountedVolume } from './detect-unmounted-volume';
import { planPlacements, type ConflictResolver, type PlannedTransfer } from './plan-placements';
import { scanEntry, sumSizes } from './scan-entry';
import { updateMovedShortcuts } from '../file-shortcuts/update-file-links';

export type TransferRequest = {
  mode: 'copy' | 'move';
  entries: readonly FileEntry[];
  destinationUri: string;
  resolveConflict: ConflictResolver;
};

export type TransferResult = { transferredCount: number; skippedCount: number };

/** One running transfer. `moves` collects what has moved, so that shortcuts follow even when a later entry fails. */
type Transfer = TransferRequest & LongTaskOptions & { moves: EntryMove[] };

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
  { signal, moves }: Transfer,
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
    } else {
      moves.push({ sourceUri: source.uri, destination });
    }
  }
  return remainingPlans;
}

/** Children first. It ignores cancellation, which would leave the directory in both places. */
async function deleteSources(deviceStorage: DeviceStorage, copies: EntryMove[], { moves }: Transfer): Promise<void> {
  for (const copy of copies.reverse()) {
    await deviceStorage.deleteEntry(copy.sourceUri);
    moves.push(copy);
  }
}

async function copyPlannedEntries(
  dependencies: CopyDependencies,
  plans: readonly PlannedTransfer[],
  transfer: Transfer,
): Promise<void> {
  const { deviceStorage } = dependencies;
  const { mode, destinationUri, signal, onProgress } = transfer;
  const trees = [];
  for (const { source, placement } of plans) {
    const nodes = await scanEntry(deviceStorage, source, signal);
    // Opaque URIs reveal the nesting only here.
    assertNotRecursive(listDirectoryUris(nodes.map((node) => node.entry)), destinationUri);
    trees.push({ nodes, placement, isVerified: mode === 'move' });
  }
  const totalCount = sumSizes(trees.flatMap((tree) => tree.nodes));
  await assertFreeSpace(deviceStorage, destinationUri, totalCount);

  let completedBytes = 0;
  for (const tree of trees) {
    const copies = await copyTree(dependencies, tree, {
      signal,
      onProgress: (copiedBytes) => onProgress?.({ completedCount: completedBytes + copiedBytes, totalCount }),
    });
    if (mode === 'move') {
      await deleteSources(deviceStorage, copies, transfer);
    }
    completedBytes += sumSizes(tree.nodes);
  }
}

/**
 * Copies or moves `entries` into a directory, reporting progress in bytes. A move between volumes deletes an entry
 * only after all of it has been copied and verified. The entries before a failure stay transferred.
 */
export function transferEntries(
  dependencies: CopyDependencies & Pick<Dependencies, 'clock'>,
  request: TransferRequest,
  options: LongTaskOptions = {},
): Promise<TransferResult> {
  const { deviceStorage } = dependencies;
  const { mode, entries, destinationUri } = request;
  const transfer: Transfer = { ...request, ...options, moves: [] };
  return detectUnmountedVolume(deviceStorage, [destinationUri, ...entries.map((entry) => entry.uri)], async () => {
    assertNotRecursive(listDirectoryUris(entries), destinationUri);
    const plans = await planPlacements(deviceStorage, request);
    try {
      const copyPlans = mode === 'move' ? await moveWithoutCopying(deviceStorage, plans, transfer) : plans;
      await copyPlannedEntries(dependencies, copyPlans, transfer);
    } finally {
      if (transfer.moves.length > 0) {
        await updateMovedShortcuts(dependencies, transfer.moves);
      }
    }
    return { transferredCount: plans.length, skippedCount: entries.length - plans.length };
  });
}
