import { requireItem } from '@/database/select-items';
import type { FileEntry } from '@/domain/files/file-entry';
import { createFileDraft, createFileLink } from '@/domain/files/file-shortcut';
import type { Item } from '@/domain/item';

import type { TestDependencies } from './create-test-dependencies';
import { insertItem } from './items';
import { describeEntry } from '../../dev/fakes/fake-directory-tree';
import { getCanonicalUri, INTERNAL_STORAGE_URI, MEMORY_CARD_URI } from '../../dev/fakes/fake-file-system';

// A path is relative to internal storage, unless it starts with "card", which stands for the memory card.

export function getUri(path: string) {
  return getCanonicalUri(
    path.startsWith('card') ? path.replace('card', MEMORY_CARD_URI) : `${INTERNAL_STORAGE_URI}/${path}`,
  );
}

function getPath(uri: string) {
  return decodeURIComponent(uri.replace(`${INTERNAL_STORAGE_URI}/`, '').replace(MEMORY_CARD_URI, 'card'));
}

export function writeFiles({ fileSystem }: TestDependencies, contentsByPath: Record<string, string>) {
  Object.entries(contentsByPath).forEach(([path, content]) => fileSystem.writeFile(getUri(path), content));
}

/** The text of every file by path. Hidden files and those on an ejected card are included. */
export function readFiles({ fileSystem }: TestDependencies) {
  const files = [...fileSystem.store.getState().filesByUri];
  return Object.fromEntries(files.map(([uri, { bytes }]) => [getPath(uri), new TextDecoder().decode(bytes)]));
}

export function getEntry({ fileSystem }: TestDependencies, path: string): FileEntry {
  return describeEntry(fileSystem, getUri(path));
}

/** A shortcut as the File Manager adds it. `fields` override the defaults. */
export function insertFileShortcut(dependencies: TestDependencies, path: string, fields: Partial<Item> = {}) {
  return insertItem(dependencies, {
    ...createFileDraft('file', createFileLink(getEntry(dependencies, path))),
    ...fields,
  });
}

export function reloadItem({ database }: TestDependencies, { id }: Pick<Item, 'id'>) {
  return requireItem(database, id);
}

export async function getGrantedUris({ uriGrants }: TestDependencies) {
  return (await uriGrants.listGrants()).map((grant) => grant.uri);
}
