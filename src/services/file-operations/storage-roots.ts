import { selectSettings, updateSettings } from '@/database/settings';
import type { FileEntry } from '@/domain/files/file-entry';
import { getDescendantUri, getTreeUri, getUriPathWithin } from '@/domain/files/storage-location';
import type { Dependencies } from '@/ports/dependencies';
import type { DeviceStorage } from '@/ports/device-storage';
import type { SqlDatabase } from '@/ports/sql-database';

import { grantDirectory } from '../file-shortcuts/grant-directory';

/** One directory on the path from a volume or granted tree to the shown directory. */
export type DirectorySegment = Pick<FileEntry, 'uri' | 'name'>;

function updateGrantedDirectoryUris(database: SqlDatabase, update: (uris: string[]) => string[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { grantedDirectoryUris } = await selectSettings(transaction);
    await updateSettings(transaction, { grantedDirectoryUris: update(grantedDirectoryUris) });
  });
}

/** Opens the system picker and adds the picked directory to the File Manager. */
export async function addGrantedDirectory(
  dependencies: Pick<Dependencies, 'database' | 'documentPicker' | 'uriGrants'>,
): Promise<DirectorySegment | null> {
  const directory = await grantDirectory(dependencies);
  if (directory === null) {
    return null;
  }
  await updateGrantedDirectoryUris(dependencies.database, (uris) => [...new Set([...uris, directory.uri])]);
  return { uri: directory.uri, name: directory.displayName };
}

/** The grant stays for as long as a shortcut needs it. */
export function removeGrantedDirectory({ database }: Pick<Dependencies, 'database'>, uri: string): Promise<void> {
  return updateGrantedDirectoryUris(database, (uris) => uris.filter((otherUri) => otherUri !== uri));
}

/** `null` when the directory is out of reach. A provider names the root of a volume by its id, such as `1A2B-3C4D`. */
export async function findDirectoryName(deviceStorage: DeviceStorage, uri: string): Promise<string | null> {
  const directory = await deviceStorage.getEntry(uri);
  const volume = (await deviceStorage.listVolumes()).find((candidate) => getUriPathWithin(candidate.uri, uri) === '');
  return directory && (volume ?? directory).name;
}

async function findRoot(deviceStorage: DeviceStorage, uri: string): Promise<DirectorySegment | null> {
  const treeUri = getTreeUri(uri);
  if (treeUri !== null) {
    const tree = await deviceStorage.getEntry(treeUri);
    return tree && { uri: treeUri, name: tree.name };
  }
  return (await deviceStorage.listVolumes()).find((volume) => getUriPathWithin(volume.uri, uri) !== null) ?? null;
}

/** The path from the volume or granted tree to `directory`. An opaque URI yields only the directory itself. */
export async function resolveDirectoryPath(
  deviceStorage: DeviceStorage,
  directory: DirectorySegment,
): Promise<DirectorySegment[]> {
  const root = await findRoot(deviceStorage, directory.uri);
  const relativePath = root && getUriPathWithin(root.uri, directory.uri);
  if (root === null || relativePath === null) {
    return [directory];
  }
  const names = relativePath.split('/').filter(Boolean);
  const segments = names.map((name, index) => ({
    name,
    uri: getDescendantUri(root.uri, names.slice(0, index + 1).join('/')) ?? directory.uri,
  }));
  return [root, ...segments];
}
