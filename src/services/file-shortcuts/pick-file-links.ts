import { createFileLink, type FileLink } from '@/domain/files/file-shortcut';
import { getDescendantUri, getTreeUri, getUriPathWithin } from '@/domain/files/storage-location';
import { InvalidTargetError, isExternalFileUri } from '@/domain/targets/is-valid-target';
import type { Dependencies } from '@/ports/dependencies';
import type { PickFilesOptions } from '@/ports/document-picker';
import type { UriGrant } from '@/ports/uri-grants';

import { grantDirectory } from './grant-directory';
import { locateFiles } from './locate-files';

/** Documents leave these grants free, so that directories can still be granted at the limit. */
const RESERVED_GRANT_COUNT = 16;

type PickDependencies = Pick<Dependencies, 'deviceStorage' | 'documentPicker' | 'uriGrants'>;

export type PickLinksRequest = PickFilesOptions & {
  /** Asks the user, near the grant limit, whether to grant the directory of the picked files instead. */
  confirmDirectoryGrant: () => Promise<boolean>;
};

export class FileOutsideDirectoryError extends Error {
  constructor(
    readonly displayName: string,
    directoryUri: string,
  ) {
    super(`displayName=${displayName} was not found in directoryUri=${directoryUri}`);
  }
}

function findInGrantedTree(link: FileLink, grants: readonly UriGrant[]): FileLink | null {
  for (const { uri } of grants) {
    const path = getTreeUri(uri) && getUriPathWithin(uri, link.target);
    const target = path && getDescendantUri(uri, path);
    if (target) {
      return { ...link, target };
    }
  }
  return null;
}

async function linkThroughDirectory(dependencies: PickDependencies, links: FileLink[]): Promise<FileLink[]> {
  const directory = await grantDirectory(dependencies);
  if (directory === null) {
    return [];
  }
  const unresolvedLinks = links.filter((link) => getTreeUri(link.target) === null);
  const entries = await locateFiles(dependencies.deviceStorage, {
    fileInfos: unresolvedLinks.map((link) => link.fileInfo),
    directoryUris: [directory.uri],
  });
  return links.map((link) => {
    const entry = entries.get(link.fileInfo);
    // A different size shows that this is another file of the same name.
    if (entry?.sizeBytes === link.fileInfo.sizeBytes) {
      return createFileLink(entry);
    }
    if (getTreeUri(link.target) === null) {
      throw new FileOutsideDirectoryError(link.fileInfo.displayName, directory.uri);
    }
    return link;
  });
}

/** Opens the file picker and resolves to targets that still open after a reboot. Cancelling yields an empty array. */
export async function pickFileLinks(
  dependencies: PickDependencies,
  { confirmDirectoryGrant, ...options }: PickLinksRequest,
): Promise<FileLink[]> {
  const { documentPicker, uriGrants } = dependencies;
  let links = (await documentPicker.pickFiles(options)).map(({ uri, ...fileInfo }) => ({ target: uri, fileInfo }));
  const invalidLink = links.find((link) => !isExternalFileUri(link.target));
  if (invalidLink !== undefined) {
    throw new InvalidTargetError('document', invalidLink.target);
  }

  const grants = await uriGrants.listGrants();
  const grantedUris = new Set(grants.map((grant) => grant.uri));
  const getGrantUri = ({ target }: FileLink): string => getTreeUri(target) ?? target;
  function exceedsLimit(): boolean {
    const newGrantCount = links.filter((link) => !grantedUris.has(getGrantUri(link))).length;
    return newGrantCount > 0 && grants.length + newGrantCount > uriGrants.getMaxGrantCount() - RESERVED_GRANT_COUNT;
  }

  if (exceedsLimit()) {
    links = links.map((link) => findInGrantedTree(link, grants) ?? link);
  }
  if (exceedsLimit()) {
    links = (await confirmDirectoryGrant()) ? await linkThroughDirectory(dependencies, links) : [];
  }
  // Persisting an existing grant renews its time, which protects it from cleanup until the caller has stored it.
  for (const grantUri of new Set(links.map(getGrantUri))) {
    await uriGrants.persistGrant(grantUri);
  }
  return links;
}
