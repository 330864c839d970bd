import fc from 'fast-check';

import { ROOT_FOLDER_ID, type Item } from '@/domain/item';
import type { UndoableResult } from '@/domain/undo-step';
import { copyItems } from '@/services/organize/copy-items';
import { groupItemsIntoFolder } from '@/services/organize/group-items-into-folder';
import { moveItems } from '@/services/organize/move-items';
import { trashItems } from '@/services/organize/trash-items';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { getAllItems } from '@test/support/tree';

/** Each index picks from the current items or folders, modulo their number, so every operation fits every tree. */
export const OPERATION = fc.record({
  kind: fc.constantFrom('addFolder', 'addLink', 'move', 'copy', 'trash', 'group', 'reorder', 'restore'),
  itemIndexes: fc.array(fc.nat(999), { minLength: 1, maxLength: 3 }),
  otherIndex: fc.nat(999),
});

export type Operation = typeof OPERATION extends fc.Arbitrary<infer Value> ? Value : never;

export const INITIAL_PATHS = ['A/', 'A/B/', 'A/B/C/', 'A/B/p', 'A/q', 'D/', 'D/E/', 'D/r', 's', 't'];

export const UNDOABLE_SERVICES: Record<
  string,
  (dependencies: TestDependencies, itemIds: string[], folderId: string) => Promise<UndoableResult>
> = {
  move: (dependencies, itemIds, destinationId) => moveItems(dependencies, { itemIds, destinationId }),
  copy: (dependencies, itemIds, destinationId) => copyItems(dependencies, { itemIds, destinationId }),
  trash: (dependencies, itemIds) => trashItems(dependencies, { itemIds }),
  group: (dependencies, itemIds, parentId) => groupItemsIntoFolder(dependencies, { itemIds, parentId, name: 'Group' }),
};

export function pickElement<Element>(elements: readonly Element[], index: number): Element {
  return elements[index % elements.length];
}

/** The stored items that the root reaches, itself first, in display order. An orphan or a cycle is not among them. */
export async function listReachableItems(dependencies: TestDependencies): Promise<Item[]> {
  const items = (await getAllItems(dependencies)).sort(
    (left, right) =>
      Number(right.type === 'folder') - Number(left.type === 'folder') || left.sortIndex - right.sortIndex,
  );
  const listSubtree = (item: Item): Item[] => [
    item,
    ...items.filter((child) => child.parentId === item.id).flatMap(listSubtree),
  ];
  return items.filter((item) => item.id === ROOT_FOLDER_ID).flatMap(listSubtree);
}

export async function expectConnectedTree(dependencies: TestDependencies) {
  expect(await listReachableItems(dependencies)).toHaveLength((await getAllItems(dependencies)).length);
}
