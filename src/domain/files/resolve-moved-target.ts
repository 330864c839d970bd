import type { FileEntry } from './file-entry';
import { getDescendantUri, getEntryKey, getLocationKey, parseStorageLocation } from './storage-location';

export type EntryMove = { sourceUri: string; destination: FileEntry };

/** `displayName` is set when the entry itself moved, and absent when only a directory above it did. */
export type MovedTarget = { uri: string; displayName?: string };

/** Returns a function from a shortcut's target to where `moves` took it, or to `null` when they left it in place. */
export function createMoveResolver(moves: readonly EntryMove[]): (target: string) => MovedTarget | null {
  const destinationsByKey = new Map(moves.map((move) => [getEntryKey(move.sourceUri), move.destination]));
  return (target) => {
    const destination = destinationsByKey.get(getEntryKey(target));
    if (destination !== undefined) {
      return { uri: destination.uri, displayName: destination.name };
    }
    const location = parseStorageLocation(target);
    if (location === null) {
      return null;
    }
    const segments = location.relativePath.split('/');
    for (let depth = segments.length - 1; depth > 0; depth--) {
      const ancestorKey = getLocationKey({ ...location, relativePath: segments.slice(0, depth).join('/') });
      const directory = destinationsByKey.get(ancestorKey);
      const uri = directory && getDescendantUri(directory.uri, segments.slice(depth).join('/'));
      if (uri) {
        return { uri };
      }
    }
    return null;
  };
}
