import type { FileEntry } from './file-entry';
import { findStorageLocation, getDescendantUri, getEntryKey, getLocationKey } from './storage-location';

export type EntryMove = { sourceUri: string; destination: FileEntry };

/** `displayName` is set when the entry itself moved, and absent when only a directory above it did. */
export type MovedTarget = { uri: string; displayName?: string };

/** The entry key of each directory above `target`, nearest first, with the path from that directory to `target`. */
export function listAncestors(target: string): { key: string; relativePath: string }[] {
  const location = findStorageLocation(target);
  if (location === null) {
    return [];
  }
  const path = location.relativePath;
  const ancestors = [];
  for (let index = path.lastIndexOf('/'); index > 0; index = path.lastIndexOf('/', index - 1)) {
    const key = getLocationKey({ volumeId: location.volumeId, relativePath: path.slice(0, index) });
    ancestors.push({ key, relativePath: path.slice(index + 1) });
  }
  return ancestors;
}

/** Returns a function from a shortcut's target to where `moves` took it, or to `null` when they left it in place. */
export function createMoveResolver(moves: readonly EntryMove[]): (target: string) => MovedTarget | null {
  const destinationsByKey = new Map(moves.map((move) => [getEntryKey(move.sourceUri), move.destination]));
  return (target) => {
    const destination = destinationsByKey.get(getEntryKey(target));
    if (destination !== undefined) {
      return { uri: destination.uri, displayName: destination.name };
    }
    for (const { key, relativePath } of listAncestors(target)) {
      const directory = destinationsByKey.get(key);
      const uri = directory && getDescendantUri(directory.uri, relativePath);
      if (uri) {
        return { uri };
      }
    }
    return null;
  };
}
