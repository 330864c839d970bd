import { BookmarkFileSizeError, NoBookmarksError } from '@/domain/bookmarks/bookmark-errors';
import { createBookmarkTreeBuilder, type BookmarkTree } from '@/domain/bookmarks/build-bookmark-tree';
import { visitBookmarkEntries } from '@/domain/bookmarks/parse-bookmark-html';
import { readAndClose, readChunks, sliceBytes, type FileReader } from '@/domain/byte-streams';
import { MAX_BOOKMARK_FILE_BYTES } from '@/domain/limits';
import { createYieldPoint, type LongTaskOptions } from '@/domain/long-task';
import type { Dependencies } from '@/ports/dependencies';
import type { PickedFile } from '@/ports/document-picker';

/** Decoding and parsing one slice fits in a frame without a JIT. */
const SLICE_SIZE_BYTES = 16_384;

/** `id` differs for each read, also of the same URI. */
export type BookmarkFile = BookmarkTree & { id: string; displayName: string };

async function* readTextChunks(reader: FileReader, { signal, onProgress }: LongTaskOptions): AsyncIterable<string> {
  const decoder = new TextDecoder();
  const yieldIfDue = createYieldPoint(signal);
  let completedCount = 0;
  for await (const chunk of readChunks(reader)) {
    for (const slice of sliceBytes(chunk, SLICE_SIZE_BYTES)) {
      await yieldIfDue();
      yield decoder.decode(slice, { stream: true });
    }
    completedCount += chunk.length;
    onProgress?.({ completedCount, totalCount: reader.sizeBytes });
  }
  yield decoder.decode();
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BOOKMARK_FILE_BYTES) {
    throw new BookmarkFileSizeError(sizeBytes);
  }
}

/** Parses a UTF-8 bookmarks export. It changes nothing, and rejects a file that is above a limit or has no link. */
export async function readBookmarkFile(
  { fileStreams, idGenerator }: Pick<Dependencies, 'fileStreams' | 'idGenerator'>,
  { uri, displayName, sizeBytes }: Pick<PickedFile, 'uri' | 'displayName' | 'sizeBytes'>,
  options: LongTaskOptions = {},
): Promise<BookmarkFile> {
  // Opening a cloud document downloads it, so the size that the picker reports is checked first.
  assertFileSize(sizeBytes ?? 0);
  const { tree, addEntry } = createBookmarkTreeBuilder();
  const reader = await fileStreams.openReader(uri);
  await readAndClose(reader, async () => {
    assertFileSize(reader.sizeBytes);
    await visitBookmarkEntries(readTextChunks(reader, options), addEntry);
  });
  if (tree.links.length === 0 && tree.unsupportedLinks.length === 0) {
    throw new NoBookmarksError(uri);
  }
  return { ...tree, id: idGenerator.createId(), displayName };
}
