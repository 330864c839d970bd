import { selectFileTargets } from '@/database/file-shortcuts';
import type { FileEntry } from '@/domain/files/file-entry';
import { createFileLink, getFileInfo, type FileLink } from '@/domain/files/file-shortcut';
import { getEntryKey, getTreeUri, parseStorageLocation } from '@/domain/files/storage-location';
import type { FileInfo } from '@/domain/item';
import type { LongTaskOptions } from '@/domain/long-task';
import { mapInSlices, visitInSlices } from '@/domain/sliced-work';
import type { Dependencies } from '@/ports/dependencies';

import { findMissingDocuments } from './find-missing-documents';
import { locateFiles } from './locate-files';
import { updateFileLinks } from './update-file-links';

type RelinkDependencies = Pick<Dependencies, 'appFiles' | 'clock' | 'database' | 'deviceStorage' | 'uriGrants'>;

export type RelinkResult = { relinkedCount: number; missingCount: number };

async function listAccessibleDirectoryUris({ deviceStorage, uriGrants }: RelinkDependencies): Promise<string[]> {
  if (await deviceStorage.hasPermission()) {
    return (await deviceStorage.listVolumes()).map((volume) => volume.uri);
  }
  return (await uriGrants.listGrants()).flatMap((grant) => getTreeUri(grant.uri) ?? []);
}

/**
 * Drops each match that is probably another file of the same name: its path and size both differ, and it is also the
 * target of a shortcut that opens, or the match for a shortcut with another path.
 */
async function dropContestedMatches(
  entries: ReadonlyMap<FileInfo, FileEntry>,
  availableTargets: readonly string[],
): Promise<Map<FileInfo, FileEntry>> {
  const availableKeys = new Set(await mapInSlices(availableTargets, getEntryKey));
  const pathsByUri = new Map<string, Set<string | null>>();
  for (const [{ relativePath }, { uri }] of entries) {
    pathsByUri.set(uri, (pathsByUri.get(uri) ?? new Set<string | null>()).add(relativePath));
  }
  const keptEntries = new Map(entries);
  await visitInSlices([...entries], ([fileInfo, { uri, sizeBytes }]) => {
    const isWeak =
      sizeBytes !== fileInfo.sizeBytes && parseStorageLocation(uri)?.relativePath !== fileInfo.relativePath;
    if (isWeak && (availableKeys.has(getEntryKey(uri)) || pathsByUri.get(uri)?.size !== 1)) {
      keptEntries.delete(fileInfo);
    }
  });
  return keptEntries;
}

/** Relinks every missing document that is found below `directoryUris`, by default wherever the app has access. */
export async function relinkDocuments(
  dependencies: RelinkDependencies,
  { directoryUris }: { directoryUris?: readonly string[] },
  options: LongTaskOptions = {},
): Promise<RelinkResult> {
  const missingDocuments = await findMissingDocuments(dependencies, { signal: options.signal });
  const fileInfosByItemId = new Map(missingDocuments.map(({ item }) => [item.id, getFileInfo(item)]));
  const matches = await locateFiles(
    dependencies.deviceStorage,
    {
      fileInfos: [...fileInfosByItemId.values()],
      directoryUris: directoryUris ?? (await listAccessibleDirectoryUris(dependencies)),
    },
    options,
  );
  const availableShortcuts = (await selectFileTargets(dependencies.database)).filter(
    ({ id }) => !fileInfosByItemId.has(id),
  );
  const entries = await dropContestedMatches(
    matches,
    availableShortcuts.map((shortcut) => shortcut.target),
  );
  const linksByItemId = new Map<string, FileLink>();
  for (const [itemId, fileInfo] of fileInfosByItemId) {
    const entry = entries.get(fileInfo);
    if (entry !== undefined) {
      linksByItemId.set(itemId, createFileLink(entry));
    }
  }
  await updateFileLinks(dependencies, linksByItemId);
  return { relinkedCount: linksByItemId.size, missingCount: missingDocuments.length - linksByItemId.size };
}
