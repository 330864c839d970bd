import { parseBookmarkHtml, type BookmarkEntry } from '@/domain/bookmarks/parse-bookmark-html';

export async function collectBookmarkEntries(chunks: AsyncIterable<string>) {
  const entries: BookmarkEntry[] = [];
  await parseBookmarkHtml(chunks, (entry) => entries.push(entry));
  return entries;
}
