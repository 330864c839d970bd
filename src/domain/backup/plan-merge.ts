import type { Layout } from './layout';
import { getShortcutAppKey } from '../installed-app';
import { ROOT_FOLDER_ID, type Item } from '../item';
import { visitInSlices } from '../sliced-work';
import { getTargetKey } from '../targets/url';

type MergePlan = Pick<Layout, 'playlistLinks' | 'playlistEntries'> & {
  /** Parents first. */
  addedItems: Item[];
  /** Auto-added shortcuts that an added one supersedes. */
  supersededItemIds: string[];
};

type LocalIndex = {
  itemsById: Map<string, Item>;
  idsBySiblingKey: Map<string, string>;
  nextSortIndexes: Map<string | null, number>;
  autoAddedIdsByAppKey: Map<string, string[]>;
};

function isUntouchedAutoAddedShortcut(item: Item): boolean {
  return (
    item.type === 'app' &&
    item.source === 'appScan' &&
    item.updatedAt === item.createdAt &&
    item.iconKind === 'auto' &&
    item.nameColor === null
  );
}

/** Equal for two folders with one name, or two shortcuts with one target, inside `parentId`. */
function getSiblingKey(parentId: string | null, item: Item): string {
  if (item.type === 'folder') {
    return `${parentId} folder ${item.name}`;
  }
  return `${parentId} shortcut ${item.type === 'app' ? getShortcutAppKey(item) : getTargetKey(item.target)}`;
}

async function indexLocalItems(local: Layout, imported: Layout, signal?: AbortSignal): Promise<LocalIndex> {
  const importedIds = new Set<string>();
  await visitInSlices(imported.items, (item) => importedIds.add(item.id), { signal });
  const index: LocalIndex = {
    itemsById: new Map(),
    idsBySiblingKey: new Map(),
    nextSortIndexes: new Map(),
    autoAddedIdsByAppKey: new Map(),
  };

  function addItem(item: Item): void {
    index.itemsById.set(item.id, item);
    const nextSortIndex = index.nextSortIndexes.get(item.parentId) ?? 0;
    index.nextSortIndexes.set(item.parentId, Math.max(nextSortIndex, item.sortIndex + 1));
    if (isUntouchedAutoAddedShortcut(item) && !importedIds.has(item.id)) {
      const appKey = getShortcutAppKey(item);
      index.autoAddedIdsByAppKey.set(appKey, [...(index.autoAddedIdsByAppKey.get(appKey) ?? []), item.id]);
      return;
    }
    const siblingKey = getSiblingKey(item.parentId, item);
    index.idsBySiblingKey.set(siblingKey, index.idsBySiblingKey.get(siblingKey) ?? item.id);
  }

  await visitInSlices(local.items, addItem, { signal });
  return index;
}

/** A folder keeps its own playlist, and a playlist its own folder. */
function planPlaylists(
  local: Layout,
  imported: Layout,
  localFolderIds: ReadonlyMap<string | null, string>,
): Pick<Layout, 'playlistLinks' | 'playlistEntries'> {
  const allLinks = [...local.playlistLinks];
  const linkedFolderIds = new Map<string, string>();
  for (const link of imported.playlistLinks) {
    const folderId = localFolderIds.get(link.folderId);
    const isTaken = allLinks.some((other) => other.folderId === folderId || other.playlistId === link.playlistId);
    if (folderId !== undefined && !isTaken) {
      allLinks.push({ ...link, folderId });
      linkedFolderIds.set(link.folderId, folderId);
    }
  }
  return {
    playlistLinks: allLinks.slice(local.playlistLinks.length),
    playlistEntries: imported.playlistEntries.flatMap((entry) => {
      const folderId = linkedFolderIds.get(entry.folderId);
      return folderId === undefined ? [] : [{ ...entry, folderId }];
    }),
  };
}

/**
 * Decides what merging `imported`, whose items are in tree order, adds to `local`. Imported items are compared with
 * local ones only, so duplicates inside the backup survive as they are.
 */
export async function planMerge(local: Layout, imported: Layout, signal?: AbortSignal): Promise<MergePlan> {
  const index = await indexLocalItems(local, imported, signal);
  const localFolderIds = new Map<string | null, string>();
  const addedItems: Item[] = [];
  const supersededItemIds = new Set<string>();

  function mergeItem(item: Item): void {
    const parentId = localFolderIds.get(item.parentId) ?? ROOT_FOLDER_ID;
    const localId = index.itemsById.get(item.id)?.id ?? index.idsBySiblingKey.get(getSiblingKey(parentId, item));
    if (item.type === 'folder') {
      const isIdOfShortcut = localId !== undefined && index.itemsById.get(localId)?.type !== 'folder';
      localFolderIds.set(item.id, isIdOfShortcut ? parentId : (localId ?? item.id));
    }
    if (localId !== undefined) {
      return;
    }
    const sortIndex = index.nextSortIndexes.get(parentId) ?? 0;
    index.nextSortIndexes.set(parentId, sortIndex + 1);
    addedItems.push({ ...item, parentId, sortIndex });
    if (item.type === 'app') {
      index.autoAddedIdsByAppKey.get(getShortcutAppKey(item))?.forEach((id) => supersededItemIds.add(id));
    }
  }

  await visitInSlices(imported.items, mergeItem, { signal });
  return { addedItems, supersededItemIds: [...supersededItemIds], ...planPlaylists(local, imported, localFolderIds) };
}
