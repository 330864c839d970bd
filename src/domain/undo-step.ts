import type { Item } from './item';
import type { LayoutSettings } from './settings';

export type ItemPosition = Pick<Item, 'id' | 'parentId' | 'sortIndex' | 'source' | 'sourceRef' | 'updatedAt'>;

/** The inverse of one change. A service returns its steps in the order in which to apply them. */
export type UndoStep =
  | { kind: 'restoreDeletion'; deletionId: string }
  | { kind: 'restorePositions'; positions: ItemPosition[] }
  /** `itemIds` lists every item that the change inserted, descendants included. */
  | { kind: 'removeInsertedItems'; itemIds: string[] }
  | { kind: 'removePlaylistLinks'; folderIds: string[] }
  | { kind: 'restoreSettings'; settings: Partial<LayoutSettings> };

export type UndoableResult = { undoSteps: UndoStep[] };

/** `itemCount` counts the top-level items of the selection, without their descendants. */
export type SelectionResult = UndoableResult & { itemCount: number };
