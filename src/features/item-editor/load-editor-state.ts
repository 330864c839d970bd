import { selectItem } from '@/database/select-items';
import { selectSettings } from '@/database/settings';
import { createItem } from '@/domain/create-item';
import { ITEM_TYPES, type Item } from '@/domain/item';
import type { EditorDraft } from '@/domain/item-edit';
import type { SqlReader } from '@/ports/sql-database';

export type EditorParams = { itemId?: string; type?: string; resume?: string };

export type EditorState = { item: Item; draft: EditorDraft };

export async function loadEditorState(
  reader: SqlReader,
  params: EditorParams,
  parentId: string,
): Promise<EditorState | null> {
  const storedDraft = params.resume === undefined ? null : (await selectSettings(reader)).editorDraft;
  const type = ITEM_TYPES.find((itemType) => itemType === params.type) ?? 'bookmark';
  const draft = storedDraft ?? { itemId: params.itemId ?? null, type, parentId, changes: {} };
  const item =
    draft.itemId === null
      ? createItem({ type: draft.type, name: '' }, { id: '', parentId, sortIndex: 0, createdAt: 0 })
      : await selectItem(reader, draft.itemId);
  if (item === null) {
    return null;
  }
  const currentParentId = draft.itemId === null ? draft.parentId : (item.parentId ?? parentId);
  return { item, draft: { ...draft, type: item.type, parentId: currentParentId } };
}
