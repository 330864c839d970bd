import { FileNotFoundError } from '@/domain/errors';
import { guessMimeType } from '@/domain/files/mime-types';
import type { Item, ItemDraft, ItemType } from '@/domain/item';
import { MAX_SHARED_FILE_BYTES } from '@/domain/limits';
import { throwIfCancelled, type LongTaskOptions } from '@/domain/long-task';
import type { LinkKind } from '@/domain/share/get-link-kind';
import {
  SharedFileReadError,
  SharedFileSizeError,
  validateShareEntry,
  type SharedFile,
  type ShareEntry,
} from '@/domain/share/list-share-entries';
import { getFileExtension } from '@/domain/targets/app-file-reference';
import { parseTypedName } from '@/domain/validate-name';
import type { AppFiles } from '@/ports/app-files';
import type { Dependencies } from '@/ports/dependencies';

import { appendItems } from './append-items';
import { rememberDestination } from './remember-destination';

export const ITEM_TYPE_BY_LINK_KIND: Record<LinkKind, ItemType> = {
  web: 'bookmark',
  video: 'video',
  map: 'shared',
  document: 'shared',
};

type StoredContent = Pick<ItemDraft, 'type' | 'target' | 'fileInfo'>;

/** The file is copied because the sender's grant expires. */
async function storeFile(appFiles: AppFiles, { uri, displayName, mimeType }: SharedFile): Promise<StoredContent> {
  const { reference, sizeBytes } = await appFiles
    .importFile(uri, getFileExtension(displayName))
    .catch((cause: unknown) => {
      throw cause instanceof FileNotFoundError ? new SharedFileReadError(displayName, { cause }) : cause;
    });
  // A sender need not report the size, or the true one.
  if (sizeBytes > MAX_SHARED_FILE_BYTES) {
    throw new SharedFileSizeError(sizeBytes);
  }
  const fileInfo = { displayName, sizeBytes, mimeType: mimeType ?? guessMimeType(displayName), relativePath: null };
  return { type: 'document', target: reference, fileInfo };
}

async function storeText(appFiles: AppFiles, text: string, name: string): Promise<StoredContent> {
  const { reference, sizeBytes } = await appFiles.writeBytes(new TextEncoder().encode(text), 'txt');
  const displayName = `${name.replace(/[\\/:*?"<>|]/g, '_')}.txt`;
  const fileInfo = { displayName, sizeBytes, mimeType: 'text/plain', relativePath: null };
  return { type: 'document', target: reference, fileInfo };
}

async function storeContent(appFiles: AppFiles, entry: ShareEntry, name: string): Promise<StoredContent> {
  switch (entry.kind) {
    case 'file':
      return storeFile(appFiles, entry.file);
    case 'text':
      return storeText(appFiles, entry.text, name);
    default:
      return { type: ITEM_TYPE_BY_LINK_KIND[entry.kind], target: entry.url };
  }
}

/** Adds one item per entry to the end of `destinationId`: all of them, or none. */
export async function saveShare(
  dependencies: Pick<Dependencies, 'appFiles' | 'database' | 'clock' | 'idGenerator'>,
  { entries, destinationId }: { entries: readonly ShareEntry[]; destinationId: string },
  { signal, onProgress }: LongTaskOptions = {},
): Promise<Item[]> {
  const { appFiles, database } = dependencies;
  const validationError = entries.map(validateShareEntry).find((error) => error !== null);
  if (validationError !== undefined) {
    throw validationError;
  }
  const drafts: ItemDraft[] = [];
  for (const entry of entries) {
    onProgress?.({ completedCount: drafts.length, totalCount: entries.length });
    const name = parseTypedName(entry.name);
    const content = await storeContent(appFiles, entry, name);
    drafts.push({ ...content, name, originalTitle: entry.originalTitle, source: 'share' });
    throwIfCancelled(signal);
  }
  await rememberDestination(database, destinationId);
  return database.runTransaction((transaction) =>
    appendItems(dependencies, transaction, { parentId: destinationId, drafts }),
  );
}
