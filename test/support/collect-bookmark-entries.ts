import { parseBookmarkHtml, type BookmarkEntry } from '@/domain/bookmarks/parse-bookmark-html';

export async function collectBookmarkEntries(chunks: AsyncIterable<string>) {
  const entries: BookmarkEntry[] = [];
  await parseBookmarkHtml(chunks, (entry) => entries.push(entry));
  return entries;
}

export async function* splitText(text: string, chunkSize: number) {
  for (let start = 0; start < text.length; start += chunkSize) {
    yield text.slice(start, start + chunkSize);
  }
}
