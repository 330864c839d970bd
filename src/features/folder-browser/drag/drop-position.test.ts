import { findSuccessorId, getShiftedIndex, updateDropPosition } from './drop-position';

const ITEMS = [
  { id: 'folder0', type: 'folder' },
  { id: 'folder1', type: 'folder' },
  { id: 'link2', type: 'bookmark' },
  { id: 'link3', type: 'bookmark' },
  { id: 'link4', type: 'bookmark' },
];
const ITEM_WINDOW = { firstIndex: 0, items: ITEMS };

function dragTo({
  sourceIndex,
  gapIndex = sourceIndex,
  index,
  fraction = 0.5,
  canReorder = true,
  draggedIds = [ITEMS[sourceIndex].id],
}) {
  return updateDropPosition(
    { sourceIndex, gapIndex, folderId: null },
    { index, fraction, isInside: true },
    { itemWindow: ITEM_WINDOW, item: ITEMS[sourceIndex], draggedIds: new Set(draggedIds), canReorder },
  );
}

test('shifts the items between the source and the gap', () => {
  const position = { sourceIndex: 1, gapIndex: 3, folderId: null };

  expect([0, 1, 2, 3, 4].map((index) => getShiftedIndex(index, position))).toEqual([0, 3, 1, 2, 4]);
});

test('a shortcut over another takes its index', () => {
  expect(dragTo({ sourceIndex: 2, index: 4 })).toEqual({ sourceIndex: 2, gapIndex: 4, folderId: null });
});

test('a shortcut over any part of a folder drops into it', () => {
  expect(dragTo({ sourceIndex: 2, index: 0, fraction: 0.05 }).folderId).toBe('folder0');
});

test('a folder over the center of another drops into it', () => {
  expect(dragTo({ sourceIndex: 0, index: 1 }).folderId).toBe('folder1');
});

test('a folder over the near edge of another does not displace it', () => {
  expect(dragTo({ sourceIndex: 0, index: 1, fraction: 0.1 })).toEqual({ sourceIndex: 0, gapIndex: 0, folderId: null });
});

test('a folder over the far edge of another displaces it', () => {
  expect(dragTo({ sourceIndex: 0, index: 1, fraction: 0.9 })).toEqual({ sourceIndex: 0, gapIndex: 1, folderId: null });
});

test('a displaced folder is hit where it is drawn', () => {
  expect(dragTo({ sourceIndex: 0, gapIndex: 1, index: 0 }).folderId).toBe('folder1');
});

test('a folder never moves among the shortcuts', () => {
  expect(dragTo({ sourceIndex: 0, index: 3 }).gapIndex).toBe(0);
});

test('nothing is reordered in a sorted folder', () => {
  expect(dragTo({ sourceIndex: 2, index: 4, canReorder: false }).gapIndex).toBe(2);
});

test('a selected folder is no drop target', () => {
  expect(dragTo({ sourceIndex: 2, index: 0, draggedIds: ['link2', 'folder0'] }).folderId).toBeNull();
});

test.each([
  { sourceIndex: 4, gapIndex: 2, draggedIds: ['link4'], expectedId: 'link2' },
  { sourceIndex: 2, gapIndex: 3, draggedIds: ['link2'], expectedId: 'link4' },
  { sourceIndex: 2, gapIndex: 4, draggedIds: ['link2'], expectedId: null },
  { sourceIndex: 0, gapIndex: 1, draggedIds: ['folder0'], expectedId: null },
  { sourceIndex: 4, gapIndex: 2, draggedIds: ['link4', 'link2'], expectedId: 'link3' },
])('a drag of $draggedIds to index $gapIndex goes before $expectedId', ({ draggedIds, expectedId, ...position }) => {
  expect(
    findSuccessorId(position, {
      itemWindow: ITEM_WINDOW,
      item: ITEMS[position.sourceIndex],
      draggedIds: new Set(draggedIds),
    }),
  ).toBe(expectedId);
});

test('finds the successor when the dragged item is no longer loaded', () => {
  const context = {
    itemWindow: { firstIndex: 500, items: ITEMS.slice(2) },
    item: ITEMS[2],
    draggedIds: new Set(['link0']),
  };

  expect(findSuccessorId({ sourceIndex: 0, gapIndex: 501 }, context)).toBe('link4');
});
