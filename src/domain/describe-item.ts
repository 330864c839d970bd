import { getFileExtension } from './files/file-names';
import { formatBytes, formatCount } from './format';
import type { Item } from './item';
import { isAppFileReference } from './targets/app-file-reference';
import { getUrlHost, isMapAddress } from './targets/url';

export function getItemExtension({ fileInfo, name }: Pick<Item, 'fileInfo' | 'name'>): string {
  return getFileExtension(fileInfo?.displayName ?? name);
}

function describeFile({ target, fileInfo, type }: Item): string {
  const directoryName = fileInfo?.relativePath?.split('/').at(-2);
  const location = isAppFileReference(target) ? 'Stored in this app' : directoryName;
  const size = typeof fileInfo?.sizeBytes === 'number' ? formatBytes(fileInfo.sizeBytes) : null;
  return [location, size].filter(Boolean).join(' · ') || (type === 'document' ? 'Document' : 'File');
}

/** The second line of an item's row. */
export function describeItem(item: Item & { childCount?: number }): string {
  switch (item.type) {
    case 'folder':
      return item.childCount === undefined ? 'Folder' : formatCount(item.childCount, 'item');
    case 'app':
      if (!item.isInstalled) {
        return 'Not installed';
      }
      return item.profileId === null ? 'App' : 'Work app';
    case 'bookmark':
    case 'shared':
      return isMapAddress(item.target) ? 'Map' : (getUrlHost(item.target) ?? 'Link');
    case 'video':
      return 'Video';
    case 'document':
    case 'file':
      return describeFile(item);
  }
}
