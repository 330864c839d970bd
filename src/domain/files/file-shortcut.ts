import { parseStorageLocation } from '@/domain/files/storage-location';
import type { FileInfo, Item, ItemDraft } from '@/domain/item';

import type { FileEntry } from './file-entry';
import { getBaseName } from './file-names';
import { DIRECTORY_MIME_TYPE } from './mime-types';
import { createImportedName } from '../names';

/** The fields of a shortcut that identify its file. */
export type FileLink = { target: string; fileInfo: FileInfo };

export function isFileShortcut({ type }: Pick<Item, 'type'>): boolean {
  return type === 'document' || type === 'file';
}

export function isDirectoryShortcut({ fileInfo }: Pick<Item, 'fileInfo'>): boolean {
  return fileInfo?.mimeType === DIRECTORY_MIME_TYPE;
}

export function createFileLink({ uri, name, isDirectory, sizeBytes, mimeType }: FileEntry): FileLink {
  return {
    target: uri,
    fileInfo: {
      displayName: name,
      sizeBytes,
      mimeType: isDirectory ? DIRECTORY_MIME_TYPE : mimeType,
      relativePath: parseStorageLocation(uri)?.relativePath ?? null,
    },
  };
}

/** The icon shows the extension, so the name omits it. */
function getDefaultShortcutName(fileInfo: FileInfo): Pick<Item, 'name' | 'originalTitle'> {
  const baseName = getBaseName({ name: fileInfo.displayName, isDirectory: isDirectoryShortcut({ fileInfo }) });
  return createImportedName(baseName, 'File');
}

export function createFileDraft(type: 'document' | 'file', link: FileLink): ItemDraft {
  return { type, ...getDefaultShortcutName(link.fileInfo), ...link };
}

/** Points `item` at another file. Its name follows the file's, unless the user has changed it. */
export function applyFileLink(item: Item, link: FileLink, updatedAt: number): Item {
  const hasDefaultName = item.fileInfo !== null && item.name === getDefaultShortcutName(item.fileInfo).name;
  return { ...item, ...(hasDefaultName && getDefaultShortcutName(link.fileInfo)), ...link, updatedAt };
}

/** What is known about the file of `item`. An imported shortcut may have no `fileInfo`. */
export function getFileInfo({ fileInfo, target, name }: Pick<Item, 'fileInfo' | 'target' | 'name'>): FileInfo {
  const relativePath = parseStorageLocation(target)?.relativePath ?? null;
  const displayName = relativePath?.split('/').at(-1) ?? name;
  return fileInfo ?? { displayName, relativePath, sizeBytes: null, mimeType: null };
}
