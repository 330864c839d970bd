import { useState } from 'react';

import type { Item } from '@/domain/item';
import type { EditorDraft, ItemEdit } from '@/domain/item-edit';
import { completeTypedTarget, validateTypedTarget } from '@/domain/targets/typed-target';
import { getUrlHost } from '@/domain/targets/url';
import { validateName } from '@/domain/validate-name';
import { saveItem } from '@/services/save-item';
import { useShowFolder } from '@/state/browser-store';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useStoredDraft } from '@/state/use-stored-draft';
import { navigateBack } from '@/ui/navigate-back';

export type ItemFormState = {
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
  useStoredDraft('editorDraft', hasChanges && saving.result === undefined ? draft : null);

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
