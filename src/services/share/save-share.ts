import { readAndClose, readChunks } from '@/domain/byte-streams';
import { FileNotFoundError } from '@/domain/errors';
import { getFileExtension } from '@/domain/files/file-names';
import { guessMimeType } from '@/domain/files/mime-types';
import type { Item, ItemDraft, ItemType } from '@/domain/item';
import { MAX_SHARED_FILE_BYTES } from '@/domain/limits';
import { throwIfCancelled, type LongTaskOptions } from '@/domain/long-task';
import type { LinkKind } from '@/domain/share/get-link-kind';
import { validateShareEntry, type SharedFile, type ShareEntry } from '@/domain/share/list-share-entries';
import { SharedFileReadError, SharedFileSizeError } from '@/domain/share/share-errors';
import { isAppFileReference } from '@/domain/targets/app-file-reference';
import { parseTypedName } from '@/domain/validate-name';
import type { AppFiles, StoredAppFile } from '@/ports/app-files';
import type { Dependencies } from '@/ports/dependencies';

import { appendItems } from '../append-items';
import { deleteNewFilesOnFailure } from '../delete-new-files-on-failure';
import { rememberDestination } from '../remember-destination';

export const ITEM_TYPE_BY_LINK_KIND: Record<LinkKind, ItemType> = {
  web: 'bookmark',
  video: 'video',
  map: 'shared',
  document: 'shared',
};

type FileDependencies = Pick<Dependencies, 'appFiles' | 'fileStreams'>;
type StoredContent = Pick<ItemDraft, 'type' | 'target' | 'fileInfo'>;

async function copyIntoAppFiles({ appFiles, fileStreams }: FileDependencies, file: SharedFile): Promise<StoredAppFile> {
  const reader = await fileStreams.openReader(file.uri);
  return readAndClose(reader, async () => {
    // A sender need not report the size, or the true one.
    if (reader.sizeBytes > MAX_SHARED_FILE_BYTES) {
      throw new SharedFileSizeError(reader.sizeBytes);
    }
    return appFiles.writeChunks(readChunks(reader), getFileExtension(file.displayName));
  });
}

/** The file is copied because the sender's grant expires. */
async function storeFile(dependencies: FileDependencies, file: SharedFile): Promise<StoredContent> {
  const { displayName, mimeType } = file;
  const { reference, sizeBytes } = await copyIntoAppFiles(dependencies, file).catch((cause: unknown) => {
    throw cause instanceof FileNotFoundError ? new SharedFileReadError(displayName, { cause }) : cause;
  });
  const fileInfo = { displayName, sizeBytes, mimeType: mimeType ?? guessMimeType(displayName), relativePath: null };
  return { type: 'document', target: reference, fileInfo };
}

async function storeText(appFiles: AppFiles, text: string, name: string): Promise<StoredContent> {
  const { reference, sizeBytes } = await appFiles.writeBytes(new TextEncoder().encode(text), 'txt');
  const displayName = `${name.replace(/[\\/:*?"<>|]/g, '_')}.txt`;
  const fileInfo = { displayName, sizeBytes, mimeType: 'text/plain', relativePath: null };
  return { type: 'document', target: reference, fileInfo };
}

async function storeContent(dependencies: FileDependencies, entry: ShareEntry, name: string): Promise<StoredContent> {
  switch (entry.kind) {
    case 'file':
      return storeFile(dependencies, entry.file);
    case 'text':
      return storeText(dependencies.appFiles, entry.text, name);
    default:
      return { type: ITEM_TYPE_BY_LINK_KIND[entry.kind], target: entry.url };
  }
}

/** Adds one item per entry to the end of `destinationId`: all of them, or none. */
export async function saveShare(
  dependencies: FileDependencies & Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { entries, destinationId }: { entries: readonly ShareEntry[]; destinationId: string },
  { signal, onProgress }: LongTaskOptions = {},
): Promise<Item[]> {
  const { database } = dependencies;
  const validationError = entries.map(validateShareEntry).find((error) => error !== null);
  if (validationError !== undefined) {
    throw validationError;
  }
  const drafts: ItemDraft[] = [];
  const listReferences = (): string[] => drafts.map((draft) => draft.target ?? '').filter(isAppFileReference);
  return deleteNewFilesOnFailure(dependencies, listReferences, async () => {
    for (const entry of entries) {
      onProgress?.({ completedCount: drafts.length, totalCount: entries.length });
      const name = parseTypedName(entry.name);
      const content = await storeContent(dependencies, entry, name);
      drafts.push({ ...content, name, originalTitle: entry.originalTitle, source: 'share' });
      throwIfCancelled(signal);
    }
    await rememberDestination(database, destinationId);
    return database.runTransaction((transaction) =>
      appendItems(dependencies, transaction, { parentId: destinationId, drafts }),
    );
  });
}
