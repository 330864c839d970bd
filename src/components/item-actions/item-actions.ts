import type { Item } from '@/domain/item';

type BulkAction = (itemIds: string[]) => void;

/** What the user can do with one item or a selection. */
export type ItemActions = {
  copyItems: BulkAction;
  cutItems: BulkAction;
  shareItems: BulkAction;
  openMenu: BulkAction;
  openMovePicker: BulkAction;
  openDeleteDialog: BulkAction;
  openGroupDialog: BulkAction;
  openEditor: (itemId: string) => void;
  saveToDevice: (item: Item) => void;
};
