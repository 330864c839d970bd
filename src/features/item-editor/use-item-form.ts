import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { updateSettings } from '@/database/settings';
import type { Item } from '@/domain/item';
import type { EditorDraft, ItemEdit } from '@/domain/item-edit';
import { completeTypedTarget, validateTypedTarget } from '@/domain/targets/typed-target';
import { getUrlHost } from '@/domain/targets/url';
import { validateName } from '@/domain/validate-name';
import type { SqlDatabase } from '@/ports/sql-database';
import { saveItem } from '@/services/save-item';
import { useShowFolder } from '@/state/browser-store';
import { useDependencies } from '@/state/dependencies-context';
import { useErrorReporter, useServiceMutation } from '@/state/use-service-mutation';
import { navigateBack } from '@/ui/screen';

const DRAFT_SAVE_DELAY_MS = 400;

type ItemFormState = {
  /** The stored item with the unsaved changes. */
  item: Item;
  parentId: string;
  hasChanges: boolean;
  isSaving: boolean;
  nameError: string | null;
  targetError: string | null;
  changeFields: (changes: Partial<ItemEdit>) => void;
  changeParent: (parentId: string) => void;
  submitForm: () => void;
};

function storeDraft(database: SqlDatabase, editorDraft: EditorDraft | null): Promise<void> {
  return database.runTransaction((transaction) => updateSettings(transaction, { editorDraft }), 'bookkeeping');
}

/**
 * Keeps `draft` in the database until the editor leaves the navigation stack. Unmounting alone does not clear it:
 * React also unmounts when Android destroys the activity, for example on a change of font size or language.
 */
function useStoredDraft(draft: EditorDraft | null): void {
  const navigation = useNavigation();
  const { database } = useDependencies();
  const reportError = useErrorReporter();
  useEffect(() => {
    const timer = setTimeout(() => storeDraft(database, draft).catch(reportError), DRAFT_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [database, draft, reportError]);
  useEffect(() => {
    let removalEvent: { defaultPrevented: boolean } | undefined;
    const unsubscribe = navigation.addListener('beforeRemove', (event) => {
      removalEvent = event;
    });
    return () => {
      unsubscribe();
      if (removalEvent?.defaultPrevented === false) {
        storeDraft(database, null).catch(reportError);
      }
    };
  }, [database, navigation, reportError]);
}

export function useItemForm(storedItem: Item, initialDraft: EditorDraft): ItemFormState {
  const showFolder = useShowFolder();
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setSubmitted] = useState(false);
  const isNew = draft.itemId === null;
  const saving = useServiceMutation(saveItem, {
    onSuccess: (savedItem) => (isNew ? showFolder(draft.parentId, savedItem.id) : navigateBack()),
  });

  // A new link is named by its host until the user types a name.
  const suggestedName = isNew ? getUrlHost(completeTypedTarget(draft.type, draft.changes.target ?? '')) : null;
  const changes = suggestedName === null ? draft.changes : { name: suggestedName, ...draft.changes };
  const item = { ...storedItem, ...changes };
  const hasChanges = JSON.stringify(item) !== JSON.stringify(storedItem);
  const nameError = validateName(item.name);
  const targetError = validateTypedTarget(item.type, item.target);
  useStoredDraft(hasChanges && saving.result === undefined ? draft : null);

  return {
    item,
    parentId: draft.parentId,
    hasChanges,
    isSaving: saving.isPending || saving.result !== undefined,
    nameError: isSubmitted ? nameError : null,
    targetError: isSubmitted ? targetError : null,
    changeFields: (fields) => setDraft((current) => ({ ...current, changes: { ...current.changes, ...fields } })),
    changeParent: (parentId) => setDraft((current) => ({ ...current, parentId })),
    submitForm() {
      setSubmitted(true);
      if (nameError === null && targetError === null && saving.result === undefined) {
        saving.run({ ...draft, changes });
      }
    },
  };
}
