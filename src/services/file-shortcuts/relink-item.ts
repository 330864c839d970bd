import { createFileLink, isDirectoryShortcut, type FileLink } from '@/domain/files/file-shortcut';
import type { Item } from '@/domain/item';
import type { Dependencies } from '@/ports/dependencies';

import { grantDirectory } from './grant-directory';
import { pickFileLinks, type PickLinksRequest } from './pick-file-links';
import { updateFileLinks } from './update-file-links';

type RelinkDependencies = Pick<Dependencies, 'clock' | 'database' | 'deviceStorage' | 'documentPicker' | 'uriGrants'>;

async function pickDirectoryLink(dependencies: RelinkDependencies): Promise<FileLink | undefined> {
  const directory = await grantDirectory(dependencies);
  const entry = directory && (await dependencies.deviceStorage.getEntry(directory.uri));
  return entry === null ? undefined : createFileLink(entry);
}

/** Points `item` at the file or directory that the user picks. Resolves to false when the picker is cancelled. */
export async function relinkItem(
  dependencies: RelinkDependencies,
  { item, confirmDirectoryGrant }: { item: Item } & Pick<PickLinksRequest, 'confirmDirectoryGrant'>,
): Promise<boolean> {
  const link = isDirectoryShortcut(item)
    ? await pickDirectoryLink(dependencies)
    : (await pickFileLinks(dependencies, { mimeTypes: ['*/*'], confirmDirectoryGrant }))[0];
  if (link === undefined) {
    return false;
  }
  await updateFileLinks(dependencies, new Map([[item.id, link]]));
  return true;
}
