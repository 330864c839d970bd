import { createFileLink, getFileInfo, type FileLink } from '@/domain/files/file-shortcut';
import { getTreeUri } from '@/domain/files/storage-location';
import type { LongTaskOptions } from '@/domain/long-task';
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

/** Relinks every missing document that is found below `directoryUris`, by default wherever the app has access. */
export async function relinkDocuments(
  dependencies: RelinkDependencies,
  { directoryUris }: { directoryUris?: readonly string[] },
  options: LongTaskOptions = {},
): Promise<RelinkResult> {
  const missingDocuments = await findMissingDocuments(dependencies, { signal: options.signal });
  const fileInfosByItemId = new Map(missingDocuments.map(({ item }) => [item.id, getFileInfo(item)]));
  const entries = await locateFiles(
    dependencies.deviceStorage,
    {
      fileInfos: [...fileInfosByItemId.values()],
      directoryUris: directoryUris ?? (await listAccessibleDirectoryUris(dependencies)),
    },
    options,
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
