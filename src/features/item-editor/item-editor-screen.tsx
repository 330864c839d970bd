import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { QueryScreen } from '@/components/query-screen';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigate-back';

import { ItemForm } from './item-form';
import { loadEditorState, type EditorParams, type EditorState } from './load-editor-state';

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
