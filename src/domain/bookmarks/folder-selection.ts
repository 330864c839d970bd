import type { BookmarkFolder, BookmarkLink } from './build-bookmark-tree';

/** Whether each folder's own links are imported, by folder index. */
export type FolderSelection = readonly boolean[];

/** For each folder index, the sum of `getValue` over that folder and its descendants. */
export function sumOverSubtrees(
  folders: readonly BookmarkFolder[],
  getValue: (folder: BookmarkFolder) => number,
): number[] {
  const sums = folders.map(getValue);
  for (const { index, parentIndex } of [...folders].reverse()) {
    if (parentIndex !== null) {
      sums[parentIndex] = (sums[parentIndex] ?? 0) + (sums[index] ?? 0);
    }
  }
  return sums;
}

/** The number of `links` directly in each folder, by folder index. */
export function countLinksByFolder(folders: readonly BookmarkFolder[], links: readonly BookmarkLink[]): number[] {
  const counts = folders.map(() => 0);
  for (const { folderIndex } of links) {
    counts[folderIndex] = (counts[folderIndex] ?? 0) + 1;
  }
  return counts;
}

/** For each folder index, whether that folder or one of its ancestors matches. */
export function markSubtrees(
  folders: readonly BookmarkFolder[],
  isMatch: (folder: BookmarkFolder) => boolean,
): boolean[] {
  const marks: boolean[] = [];
  for (const folder of folders) {
    marks.push(isMatch(folder) || (folder.parentIndex !== null && marks[folder.parentIndex] === true));
  }
  return marks;
}

/** Everything but the browser's trash. */
export function createDefaultSelection(folders: readonly BookmarkFolder[]): FolderSelection {
  return markSubtrees(folders, (folder) => folder.isTrash).map((isInTrash) => !isInTrash);
}

export function setSubtreeSelected(
  folders: readonly BookmarkFolder[],
  selection: FolderSelection,
  { folderIndex, isSelected }: { folderIndex: number; isSelected: boolean },
): FolderSelection {
  const isInSubtree = markSubtrees(folders, (folder) => folder.index === folderIndex);
  return selection.map((wasSelected, index) => (isInSubtree[index] ? isSelected : wasSelected));
}

/** The checkbox state of each folder: `mixed` when its subtree is partly selected. */
export function getCheckboxStates(
  folders: readonly BookmarkFolder[],
  selection: FolderSelection,
): (boolean | 'mixed')[] {
  const selectedCounts = sumOverSubtrees(folders, ({ index }) => (selection[index] ? 1 : 0));
  const folderCounts = sumOverSubtrees(folders, () => 1);
  return selectedCounts.map((count, index) => {
    if (count === 0) {
      return false;
    }
    return count === folderCounts[index] ? true : 'mixed';
  });
}

export function sumSelected(counts: readonly number[], selection: FolderSelection): number {
  return counts.reduce((sum, count, index) => (selection[index] ? sum + count : sum), 0);
}
