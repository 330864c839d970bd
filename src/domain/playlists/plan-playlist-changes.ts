import type { PlaylistItem } from './playlist';
import type { PlaylistEntry } from './playlist-link';

type StoredPlaylist = {
  entries: readonly Pick<PlaylistEntry, 'entryId' | 'upstreamTitle'>[];
  /** The folder's own children that still have `source: 'playlist'`. */
  videos: readonly { itemId: string; entryId: string }[];
};

export type TitleChange = { itemId: string; previousTitle: string; title: string };

type PlaylistChanges = {
  /** In upstream order. */
  addedItems: PlaylistItem[];
  titleChanges: TitleChange[];
  removedItemIds: string[];
  /** The upstream items whose entry row is new or outdated. */
  changedEntries: PlaylistItem[];
  removedEntryIds: string[];
};

/** Compares the complete upstream playlist with what the last sync stored. */
export function planPlaylistChanges(upstreamItems: readonly PlaylistItem[], stored: StoredPlaylist): PlaylistChanges {
  // An edit during paging can return one entry on two pages. The map keeps it once.
  const upstreamByEntryId = new Map(upstreamItems.map((item) => [item.entryId, item]));
  const titlesByEntryId = new Map(stored.entries.map((entry) => [entry.entryId, entry.upstreamTitle]));
  const itemIdsByEntryId = new Map(stored.videos.map((video) => [video.entryId, video.itemId]));
  const addedItems: PlaylistItem[] = [];
  const titleChanges: TitleChange[] = [];
  const changedEntries: PlaylistItem[] = [];

  for (const item of upstreamByEntryId.values()) {
    const previousTitle = titlesByEntryId.get(item.entryId);
    const itemId = itemIdsByEntryId.get(item.entryId);
    const isExcluded = previousTitle !== undefined && itemId === undefined;
    if (!item.isAvailable || isExcluded || item.title === previousTitle) {
      continue;
    }
    changedEntries.push(item);
    if (itemId === undefined) {
      addedItems.push(item);
    } else if (previousTitle !== undefined) {
      titleChanges.push({ itemId, previousTitle, title: item.title });
    }
  }

  const removedEntryIds = [...titlesByEntryId.keys()].filter((entryId) => !upstreamByEntryId.has(entryId));
  const removedItemIds = removedEntryIds.flatMap((entryId) => itemIdsByEntryId.get(entryId) ?? []);
  return { addedItems, titleChanges, removedItemIds, changedEntries, removedEntryIds };
}
