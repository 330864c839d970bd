import type { Item } from './item';

/** The fields of the Item Editor. `name` and `target` are as typed. */
export type ItemEdit = Pick<
  Item,
  'name' | 'target' | 'profileId' | 'fileInfo' | 'iconKind' | 'iconRef' | 'iconMotion' | 'nameColor'
>;

/** The Item Editor's unsaved state. */
export type EditorDraft = {
  /** `null` for a new item. */
  itemId: string | null;
  type: Item['type'];
  parentId: string;
  changes: Partial<ItemEdit>;
};
