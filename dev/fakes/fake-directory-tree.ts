import type { FileEntry } from '@/domain/files/file-entry';
import { guessMimeType } from '@/domain/files/mime-types';
import { getDescendantUri } from '@/domain/files/storage-location';

import { getCanonicalUri, getParentUri, type FakeFileSystem } from './fake-file-system';
import { getLastSegment } from './get-last-segment';

function getName(canonicalUri: string): string {
  return decodeURIComponent(getLastSegment(canonicalUri));
}

export function getChildUri(directoryUri: string, name: string): string {
  return getDescendantUri(directoryUri, name) ?? `${directoryUri}/${encodeURIComponent(name)}`;
}

/** The entry at `uri`, which must exist. */
export function describeEntry(fileSystem: FakeFileSystem, uri: string, canonicalUri = getCanonicalUri(uri)): FileEntry {
  const { filesByUri, directoriesByUri } = fileSystem.store.getState();
  const file = filesByUri.get(canonicalUri);
  const name = getName(canonicalUri);
  return {
    uri,
    name,
    isDirectory: file === undefined,
    sizeBytes: file?.bytes.length ?? null,
    modifiedAt: file?.modifiedAt ?? directoriesByUri.get(canonicalUri) ?? null,
    mimeType: file === undefined ? null : guessMimeType(name),
  };
}

/** The entries have URIs of the same kind as `directoryUri`. */
export function listChildren(fileSystem: FakeFileSystem, directoryUri: string): FileEntry[] {
  const { filesByUri, directoriesByUri } = fileSystem.store.getState();
  const parentUri = getCanonicalUri(directoryUri);
  return [...directoriesByUri.keys(), ...filesByUri.keys()]
    .filter((uri) => getParentUri(uri) === parentUri)
    .map((uri) =>
      describeEntry(fileSystem, directoryUri === parentUri ? uri : getChildUri(directoryUri, getName(uri)), uri),
    );
}

/** Changes the path of a file, or of a directory and everything in it. */
export function changePath(fileSystem: FakeFileSystem, uri: string, newUri: string): void {
  const oldPrefix = getCanonicalUri(uri);
  const newPrefix = getCanonicalUri(newUri);
  function changeKeys<Value>(valuesByUri: Map<string, Value>): Map<string, Value> {
    return new Map(
      [...valuesByUri].map(([key, value]) => [
        `${key}/`.startsWith(`${oldPrefix}/`) ? newPrefix + key.slice(oldPrefix.length) : key,
        value,
      ]),
    );
  }
  fileSystem.store.setState(({ filesByUri, directoriesByUri }) => ({
    filesByUri: changeKeys(filesByUri),
    directoriesByUri: changeKeys(directoriesByUri),
  }));
}
