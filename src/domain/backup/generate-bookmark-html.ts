import { escapeUTF8 } from 'entities/escape';

import { ROOT_FOLDER_ID, type Item } from '../item';
import { createYieldPoint, type LongTaskOptions } from '../long-task';
import { compareSortIndexes, groupByParentId } from './sort-tree';
import { visitInSlices } from '../sliced-work';
import { getVideoUrl } from '../targets/video-id';

const LINES_PER_CHUNK = 200;
const LIST_START = '<DL><p>';
const LIST_END = '</DL><p>';
const HEADER_LINES = [
  '<!DOCTYPE NETSCAPE-Bookmark-file-1>',
  '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">',
  '<TITLE>Bookmarks</TITLE>',
  '<H1>Bookmarks</H1>',
  LIST_START,
];

export function isLink({ type }: Item): boolean {
  return type === 'bookmark' || type === 'shared' || type === 'video';
}

/** Chrome's importer decodes `&#39;` but not `&apos;`. */
function escapeHtml(text: string): string {
  return escapeUTF8(text).replaceAll('&apos;', '&#39;');
}

function formatEntry(item: Item): string {
  const title = escapeHtml(item.originalTitle ?? item.name);
  const date = `ADD_DATE="${Math.floor(item.createdAt / 1000)}"`;
  if (item.type === 'folder') {
    return `<DT><H3 ${date}>${title}</H3>\n${LIST_START}`;
  }
  const icon = item.embeddedIcon === null ? '' : ` ICON="${escapeHtml(item.embeddedIcon)}"`;
  return `<DT><A HREF="${escapeHtml(getVideoUrl(item.target))}" ${date}${icon}>${title}</A>`;
}

function compareForDisplay(left: Item, right: Item): number {
  return Number(right.type === 'folder') - Number(left.type === 'folder') || compareSortIndexes(left, right);
}

/** Returns a test for links, and for the folders that hold a link or no shortcut at all, at any depth. */
async function createExportFilter(items: readonly Item[], signal?: AbortSignal): Promise<(item: Item) => boolean> {
  const parentIdsByFolderId = new Map<string, string | null>();
  await visitInSlices(items, (item) => item.type === 'folder' && parentIdsByFolderId.set(item.id, item.parentId), {
    signal,
  });
  const idsWithLink = new Set<string>();
  const idsWithOtherShortcut = new Set<string>();
  function markAncestors(item: Item): void {
    const folderIds = isLink(item) ? idsWithLink : idsWithOtherShortcut;
    for (let id = item.parentId; id !== null && !folderIds.has(id); id = parentIdsByFolderId.get(id) ?? null) {
      folderIds.add(id);
    }
  }
  await visitInSlices(items, (item) => item.type !== 'folder' && markAncestors(item), { signal });
  return (item) =>
    item.type === 'folder' ? idsWithLink.has(item.id) || !idsWithOtherShortcut.has(item.id) : isLink(item);
}

/** The folders and links of `items` as a Netscape bookmarks file. Indentation would be quadratic in the depth. */
export async function* generateBookmarkHtml(
  items: readonly Item[],
  { signal, onProgress }: LongTaskOptions = {},
): AsyncGenerator<Uint8Array> {
  const childrenByParentId = await groupByParentId(items, signal);
  const isExported = await createExportFilter(items, signal);
  const yieldIfDue = createYieldPoint(signal);
  const lines = [...HEADER_LINES];
  const stack: (Item | typeof LIST_END)[] = [];
  let completedCount = 0;

  function openFolder(folderId: string): void {
    const children = childrenByParentId.get(folderId) ?? [];
    completedCount += children.length;
    stack.push(LIST_END);
    children
      .filter(isExported)
      .sort(compareForDisplay)
      .reverse()
      .forEach((child) => stack.push(child));
  }

  openFolder(ROOT_FOLDER_ID);
  for (let entry = stack.pop(); entry !== undefined; entry = stack.pop()) {
    lines.push(entry === LIST_END ? LIST_END : formatEntry(entry));
    if (entry !== LIST_END && entry.type === 'folder') {
      openFolder(entry.id);
    }
    if (lines.length >= LINES_PER_CHUNK || stack.length === 0) {
      yield new TextEncoder().encode(`${lines.splice(0).join('\n')}\n`);
      onProgress?.({ completedCount, totalCount: items.length });
      await yieldIfDue();
    }
  }
}
