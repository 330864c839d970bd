import type { BookmarkFolder, BookmarkLink } from './build-bookmark-tree';
import { countLinksByFolder, sumOverSubtrees, type FolderSelection } from './folder-selection';
import { createItem } from '../create-item';
import type { Item, ItemDraft } from '../item';
import { splitIntoBatches } from '../long-task';
import { createImportedName, UNTITLED_FOLDER_NAME } from '../names';
import { getUrlHost } from '../targets/url';

const BATCH_SIZE = 200;

/** A folder that receives imported items. Each appended item advances `nextSortIndex`. */
export type ParentFolder = { id: string; nextSortIndex: number; isNew: boolean };

export type ImportPlan = {
  folders: readonly BookmarkFolder[];
  selection: FolderSelection;
  /** The links to add: selected, and not duplicates. */
  links: readonly BookmarkLink[];
  /** Receives the file's top level. */
  importFolder: ParentFolder;
  /** The stored subfolder that a folder of the file joins, if any. */
  findSubfolder: (parentId: string, name: string) => ParentFolder | undefined;
};

type ImportContext = { createId: () => string; createdAt: number; yieldIfDue: () => Promise<void> };

function createLinkDraft({ title, url, icon }: BookmarkLink): ItemDraft {
  const { name, originalTitle } = createImportedName(title, getUrlHost(url) ?? url);
  return { type: 'bookmark', name, originalTitle, target: url, embeddedIcon: icon, source: 'browser' };
}

/** The rows to insert below `importFolder`, parents first. */
export async function createImportItems(
  { folders, selection, links, importFolder, findSubfolder }: ImportPlan,
  { createId, createdAt, yieldIfDue }: ImportContext,
): Promise<Item[]> {
  const items: Item[] = [];
  const parentsByFolderIndex = new Map<number | null, ParentFolder>([[0, importFolder]]);
  const ownLinkCounts = countLinksByFolder(folders, links);
  const addedLinkCounts = sumOverSubtrees(folders, ({ index }) => ownLinkCounts[index] ?? 0);
  await yieldIfDue();
  const fileLinkCounts = sumOverSubtrees(folders, (folder) => folder.linkCount + folder.unsupportedLinkCount);

  function appendDraft(draft: ItemDraft, parent: ParentFolder): string {
    const id = createId();
    items.push(createItem(draft, { id, parentId: parent.id, sortIndex: parent.nextSortIndex++, createdAt }));
    return id;
  }

  function addFolder({ index, parentIndex, title }: BookmarkFolder): void {
    const parent = parentsByFolderIndex.get(parentIndex);
    // A folder that is empty in the browser is part of the structure. One that skipping emptied is not.
    const isKeptEmpty = parent?.isNew && selection[index] && fileLinkCounts[index] === 0;
    if (parent === undefined || (addedLinkCounts[index] === 0 && !isKeptEmpty)) {
      return;
    }
    const draft: ItemDraft = { type: 'folder', source: 'browser', ...createImportedName(title, UNTITLED_FOLDER_NAME) };
    parentsByFolderIndex.set(
      index,
      findSubfolder(parent.id, draft.name) ?? { id: appendDraft(draft, parent), nextSortIndex: 0, isNew: true },
    );
  }

  for (const batch of splitIntoBatches(folders, BATCH_SIZE)) {
    await yieldIfDue();
    batch.forEach(addFolder);
  }
  for (const batch of splitIntoBatches(links, BATCH_SIZE)) {
    await yieldIfDue();
    for (const link of batch) {
      appendDraft(createLinkDraft(link), parentsByFolderIndex.get(link.folderIndex) ?? importFolder);
    }
  }
  return items;
}
