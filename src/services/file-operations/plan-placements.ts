import type { FileEntry } from '@/domain/files/file-entry';
import { createNumberedName } from '@/domain/files/file-names';
import { getEntryKey, getUriPathWithin, parseStorageLocation } from '@/domain/files/storage-location';
import type { DeviceStorage } from '@/ports/device-storage';

import type { Placement } from './copy-file';
import { scanEntry } from './scan-entry';

export type ConflictChoice = 'keepBoth' | 'replace' | 'skip';

export type Conflict = {
  source: FileEntry;
  existingEntry: FileEntry;
  /** False between a file and a directory. */
  canReplace: boolean;
  /** The conflicts after this one. */
  remainingCount: number;
};

export type ConflictAnswer = { choice: ConflictChoice; appliesToAll: boolean };

export type ConflictResolver = (conflict: Conflict) => Promise<ConflictAnswer>;

/** Assigns names in one directory, so that no two entries get the same one. */
export type NameAllocator = {
  findEntry(name: string): FileEntry | undefined;
  allocateName(source: FileEntry, choice: 'keepBoth' | 'replace'): Placement;
};

export function createNameAllocator(directoryUri: string, entries: readonly FileEntry[]): NameAllocator {
  const entriesByName = new Map(entries.map((entry) => [entry.name.toLowerCase(), entry]));
  const allocatedNames = new Set<string>();
  const findEntry = (name: string): FileEntry | undefined => entriesByName.get(name.toLowerCase());
  const isAllocated = (name: string): boolean => allocatedNames.has(name.toLowerCase());
  const isTaken = (name: string): boolean => isAllocated(name) || findEntry(name) !== undefined;
  return {
    findEntry,
    allocateName(source, choice) {
      const existingEntry = findEntry(source.name);
      const isReplacing =
        choice === 'replace' && existingEntry?.isDirectory === source.isDirectory && !isAllocated(source.name);
      const name = isTaken(source.name) && !isReplacing ? createNumberedName(source, isTaken) : source.name;
      allocatedNames.add(name.toLowerCase());
      return { directoryUri, name, existingEntry: isReplacing ? existingEntry : null };
    },
  };
}

export type PlannedTransfer = { source: FileEntry; placement: Placement };

type PlanRequest = {
  entries: readonly FileEntry[];
  destinationUri: string;
  mode: 'copy' | 'move';
  resolveConflict: ConflictResolver;
};

/** Opaque URIs reveal no path, so such a directory is searched for `entry`. */
async function isAncestor(deviceStorage: DeviceStorage, directory: FileEntry, entry: FileEntry): Promise<boolean> {
  if (parseStorageLocation(directory.uri) !== null) {
    return getUriPathWithin(directory.uri, entry.uri) !== null;
  }
  const entryKey = getEntryKey(entry.uri);
  return (await scanEntry(deviceStorage, directory)).some((node) => getEntryKey(node.entry.uri) === entryKey);
}

/** Settles every name conflict before anything is written. Skipped entries are omitted. */
export async function planPlacements(
  deviceStorage: DeviceStorage,
  { entries, destinationUri, mode, resolveConflict }: PlanRequest,
): Promise<PlannedTransfer[]> {
  const allocator = createNameAllocator(destinationUri, await deviceStorage.listDirectory(destinationUri));
  let remainingCount = entries.filter((entry) => allocator.findEntry(entry.name) !== undefined).length;
  let choiceForAll: ConflictChoice | null = null;

  async function chooseAction(source: FileEntry, existingEntry: FileEntry): Promise<ConflictChoice> {
    remainingCount--;
    if (getEntryKey(source.uri) === getEntryKey(existingEntry.uri)) {
      return mode === 'copy' ? 'keepBoth' : 'skip';
    }
    // A merge into the source's own ancestor can write copies over source files, which a move then deletes.
    if (await isAncestor(deviceStorage, existingEntry, source)) {
      return 'keepBoth';
    }
    if (choiceForAll !== null) {
      return choiceForAll;
    }
    const canReplace = source.isDirectory === existingEntry.isDirectory;
    const { choice, appliesToAll } = await resolveConflict({ source, existingEntry, canReplace, remainingCount });
    choiceForAll = appliesToAll ? choice : null;
    return choice;
  }

  const transfers: PlannedTransfer[] = [];
  for (const source of entries) {
    const existingEntry = allocator.findEntry(source.name);
    const choice = existingEntry === undefined ? 'keepBoth' : await chooseAction(source, existingEntry);
    if (choice !== 'skip') {
      transfers.push({ source, placement: allocator.allocateName(source, choice) });
    }
  }
  return transfers;
}
