import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { QueryScreen } from '@/components/query-screen';
import { selectItem } from '@/database/select-items';
import { selectSettings } from '@/database/settings';
import { createItem } from '@/domain/create-item';
import { ITEM_TYPES, type Item } from '@/domain/item';
import type { EditorDraft } from '@/domain/item-edit';
import type { SqlReader } from '@/ports/sql-database';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/screen';

import { ItemForm } from './item-form';

type EditorParams = { itemId?: string; type?: string; resume?: string };

type EditorState = { item: Item; draft: EditorDraft };

async function loadEditorState(reader: SqlReader, params: EditorParams, parentId: string): Promise<EditorState | null> {
  const storedDraft = params.resume === undefined ? null : (await selectSettings(reader)).editorDraft;
  const type = ITEM_TYPES.find((itemType) => itemType === params.type) ?? 'bookmark';
  const draft = storedDraft ?? { itemId: params.itemId ?? null, type, parentId, changes: {} };
  const item =
    draft.itemId === null
      ? createItem({ type: draft.type, name: '' }, { id: '', parentId, sortIndex: 0, createdAt: 0 })
      : await selectItem(reader, draft.itemId);
  return (
    item && {
      item,
      draft: {
        ...draft,
        type: item.type,
        parentId: draft.itemId === null ? draft.parentId : (item.parentId ?? parentId),
      },
    }
  );
}

export function ItemEditorScreen(): ReactNode {
  const params = useLocalSearchParams<EditorParams>();
  const folderId = useFolderIdParam();
  const query = useDatabaseQuery(['editor', params, folderId], (reader) => loadEditorState(reader, params, folderId), {
    gcTime: 0,
  });
  // The form keeps the state that it opened with, so that it stays on screen while its item is being deleted.
  const [initialState, setInitialState] = useState<EditorState | null>(null);
  if (initialState === null && query.data) {
    setInitialState(query.data);
  }

  if (initialState !== null) {
    return <ItemForm storedItem={initialState.item} initialDraft={initialState.draft} />;
  }
  return (
    <QueryScreen isEditor title="Edit" query={query} errorTitle="Can't load this item">
      <EmptyState
        illustration="help-rhombus-outline"
        title="This item no longer exists"
        message="If it was deleted, you can restore it from Trash."
      >
        <Button label="Go back" onPress={navigateBack} />
      </EmptyState>
    </QueryScreen>
  );
}
