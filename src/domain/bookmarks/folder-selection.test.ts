import { createBookmarkTreeBuilder } from './build-bookmark-tree';
import { createDefaultSelection, getCheckboxStates, setSubtreeSelected, sumOverSubtrees } from './folder-selection';

/** The file's top level, then one folder for each `[title, depth]`. */
function createFolders(...headings: [title: string, depth: number][]) {
  const { tree, addEntry } = createBookmarkTreeBuilder();
  headings.forEach(([title, depth]) => addEntry({ kind: 'folder', title, depth }));
  return tree.folders;
}

const FOLDERS = createFolders(['A', 0], ['B', 1], ['C', 0]);

test('sums a value over each subtree', () => {
  expect(sumOverSubtrees(FOLDERS, () => 1)).toEqual([4, 2, 1, 1]);
});

test.each(['Trash', 'Papierkorb', 'Корзина'])('leaves the top-level folder %s and its content unselected', (title) => {
  expect(createDefaultSelection(createFolders([title, 0], ['Old', 1], ['Bar', 0]))).toEqual([true, false, false, true]);
});

test('selects a nested folder that is named Trash', () => {
  expect(createDefaultSelection(createFolders(['Recycling', 0], ['Trash', 1]))).toEqual([true, true, true]);
});

test('deselects a folder with its descendants', () => {
  const selection = setSubtreeSelected(FOLDERS, [true, true, true, true], { folderIndex: 1, isSelected: false });

  expect(selection).toEqual([true, false, false, true]);
});

test('marks the ancestors of a deselected folder as mixed', () => {
  expect(getCheckboxStates(FOLDERS, [true, true, false, true])).toEqual(['mixed', 'mixed', false, true]);
});
