import { BookmarkLinkLimitError } from './bookmark-errors';
import type { BookmarkEntry } from './parse-bookmark-html';
import { LibraryLimitError } from '../errors';
import { MAX_BOOKMARK_LINK_COUNT, MAX_LIBRARY_ITEM_COUNT } from '../limits';
import { isValidTarget } from '../targets/is-valid-target';
import { getTargetKey } from '../targets/url';

const MAX_ICON_LENGTH = 32_768;
const ICON_PATTERN = /^data:image\/(?:png|jpe?g|gif|webp|bmp|x-icon|vnd\.microsoft\.icon|svg\+xml)(?:;[^,]*)?,./i;

// Opera and Vivaldi export their trash as an ordinary top-level folder, named in the browser's language.
const TRASH_TITLE_PATTERN =
  /^(?:trash|papierkorb|corbeille|papelera|cestino|lixeira|prullenbak|papperskorg|papirkurv|kosz|koš|çöp kutusu|корзина|кошик|ごみ箱|ゴミ箱|回收站|垃圾桶|휴지통)$/i;

export type BookmarkFolder = {
  /** The position in `BookmarkTree.folders`. */
  index: number;
  /** `null` for the file's top level. */
  parentIndex: number | null;
  depth: number;
  title: string;
  isTrash: boolean;
  /** Supported links directly in this folder, repeats included. */
  linkCount: number;
  unsupportedLinkCount: number;
};

export type BookmarkLink = { folderIndex: number; title: string; url: string; targetKey: string; icon: string | null };

export type UnsupportedLink = { title: string; url: string };

/** Every array is in document order, so a folder precedes its descendants. The first folder is the file's top level. */
export type BookmarkTree = {
  folders: BookmarkFolder[];
  /** Without the links that repeat an earlier one of the same folder. */
  links: BookmarkLink[];
  unsupportedLinks: UnsupportedLink[];
};

type OpenFolder = { folder: BookmarkFolder; targetKeys: Set<string> };
type LinkEntry = Extract<BookmarkEntry, { kind: 'link' }>;

function getUsableIcon({ iconDataUri = '' }: LinkEntry): string | null {
  return iconDataUri.length <= MAX_ICON_LENGTH && ICON_PATTERN.test(iconDataUri) ? iconDataUri : null;
}

/**
 * An entry's strings are cut from a chunk of the file. They can keep that chunk alive, and take two bytes a character
 * when any character in it does. Their copies do neither, which halves the memory for a file full of icons.
 */
function copyEntry(entry: BookmarkEntry): BookmarkEntry {
  return JSON.parse(JSON.stringify(entry)) as BookmarkEntry;
}

/** Fills `tree` one entry at a time. `addEntry` throws at the first entry beyond a limit. */
export function createBookmarkTreeBuilder(): { tree: BookmarkTree; addEntry: (entry: BookmarkEntry) => void } {
  const tree: BookmarkTree = { folders: [], links: [], unsupportedLinks: [] };
  const openFoldersByDepth: OpenFolder[] = [];
  let linkCount = 0;

  function addFolder(title: string, parent: BookmarkFolder | null): OpenFolder {
    const index = tree.folders.length;
    if (index > MAX_LIBRARY_ITEM_COUNT) {
      throw new LibraryLimitError(index);
    }
    const depth = parent === null ? 0 : parent.depth + 1;
    const isTrash = depth === 1 && TRASH_TITLE_PATTERN.test(title);
    const parentIndex = parent?.index ?? null;
    const folder = { index, parentIndex, depth, title, isTrash, linkCount: 0, unsupportedLinkCount: 0 };
    tree.folders.push(folder);
    const openFolder = { folder, targetKeys: new Set<string>() };
    openFoldersByDepth[depth] = openFolder;
    return openFolder;
  }

  function addLink(entry: LinkEntry, { folder, targetKeys }: OpenFolder): void {
    const { title, url } = entry;
    linkCount++;
    if (linkCount > MAX_BOOKMARK_LINK_COUNT) {
      throw new BookmarkLinkLimitError(linkCount);
    }
    if (!isValidTarget('bookmark', url)) {
      folder.unsupportedLinkCount++;
      tree.unsupportedLinks.push({ title, url });
      return;
    }
    folder.linkCount++;
    const targetKey = getTargetKey(url);
    if (!targetKeys.has(targetKey)) {
      targetKeys.add(targetKey);
      tree.links.push({ folderIndex: folder.index, title, url, targetKey, icon: getUsableIcon(entry) });
    }
  }

  const topLevel = addFolder('', null);
  return {
    tree,
    addEntry(parsedEntry) {
      const entry = copyEntry(parsedEntry);
      const parent = openFoldersByDepth[entry.depth] ?? topLevel;
      if (entry.kind === 'folder') {
        addFolder(entry.title, parent.folder);
      } else {
        addLink(entry, parent);
      }
    },
  };
}
