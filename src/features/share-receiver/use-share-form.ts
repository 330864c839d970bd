import { useState } from 'react';

import { validateShareEntry, type ShareEntry } from '@/domain/share/list-share-entries';
import type { ShareDraft } from '@/domain/share/share-draft';
import { validateName } from '@/domain/validate-name';
import { saveShare } from '@/services/share/save-share';
import { useBrowserStore } from '@/state/browser-store';
import { useFolderLocation } from '@/state/item-queries';
import { useLongTask, type LongTask } from '@/state/use-long-task';
import { useStoredDraft } from '@/state/use-stored-draft';

export type ShareRow = { index: number; entry: ShareEntry; isSelected: boolean };

export type ShareForm = {
  rows: ShareRow[];
  selectedEntries: ShareEntry[];
  destinationId: string;
  hasEditedName: boolean;
  /** It stays true after a successful save, until the sheet closes. */
  isSaving: boolean;
  saveTask: Pick<LongTask<unknown, unknown>, 'isPending' | 'error' | 'progress' | 'cancel'>;
  setDestinationId: (folderId: string) => void;
  setName: (row: ShareRow, name: string) => void;
  setSelected: (row: ShareRow, isSelected: boolean) => void;
  /** Does nothing while a name is invalid. */
  saveEntries: () => void;
};

export type ShareFormOptions = {
  initialEntries: ShareEntry[];
  initialDraft: ShareDraft;
  onFinish: (confirmation: string | null) => void;
};

/** Plain text that comes with files is a caption, which is offered but not selected. */
function createRows(entries: ShareEntry[], { names, selections }: ShareDraft): ShareRow[] {
  return entries.map((entry, index) => {
    const name = names[index];
    return {
      index,
      entry: name === undefined ? entry : { ...entry, name, originalTitle: null },
      isSelected:
        selections[index] ?? (validateShareEntry(entry) === null && (entry.kind !== 'text' || entries.length === 1)),
    };
  });
}

export function useShareForm({ initialEntries, initialDraft, onFinish }: ShareFormOptions): ShareForm {
  const browserStore = useBrowserStore();
  const [draft, setDraft] = useState(initialDraft);
  useStoredDraft('shareDraft', draft);
  const { destinationId } = draft;
  const rows = createRows(initialEntries, draft);
  const destinationName = useFolderLocation(destinationId).data?.folder.name;
  const selectedEntries = rows.filter((row) => row.isSelected).map((row) => row.entry);

  const saveTask = useLongTask(saveShare, {
    showsErrorInline: true,
    onSuccess(items, request) {
      // Screens above the Folder Browser stay open, because one of them may hold unsaved work.
      browserStore.setState({ folderId: request.destinationId, highlightedItemId: items[0]?.id ?? null });
      onFinish(destinationName === undefined ? 'Saved' : `Saved to ${destinationName}`);
    },
  });

  return {
    rows,
    selectedEntries,
    destinationId,
    hasEditedName: rows.some(({ entry, index }) => entry.name !== initialEntries[index]?.name),
    isSaving: saveTask.isPending || saveTask.result !== undefined,
    saveTask,
    setDestinationId: (folderId) => setDraft((current) => ({ ...current, destinationId: folderId })),
    setName: ({ index }, name) => setDraft((current) => ({ ...current, names: { ...current.names, [index]: name } })),
    setSelected: ({ index }, isSelected) =>
      setDraft((current) => ({ ...current, selections: { ...current.selections, [index]: isSelected } })),
    saveEntries() {
      if (selectedEntries.every((entry) => validateName(entry.name) === null)) {
        saveTask.run({ entries: selectedEntries, destinationId });
      }
    },
  };
}
