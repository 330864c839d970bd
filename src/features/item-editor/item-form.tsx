import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DestinationField } from '@/components/folder-picker/destination-field';
import { DeleteItemsDialog } from '@/components/item-actions/delete-items-dialog';
import { ItemAppearanceFields } from '@/components/item-appearance/item-appearance-fields';
import { useDiscardGuard } from '@/components/use-discard-guard';
import type { Item, ItemType } from '@/domain/item';
import type { EditorDraft } from '@/domain/item-edit';
import { completeTypedTarget } from '@/domain/targets/typed-target';
import { useShowFolder } from '@/state/browser-store';
import { Button } from '@/ui/button';
import { NavigationRow } from '@/ui/control-rows';
import { ListRow } from '@/ui/list-row';
import { PreviewBody } from '@/ui/preview-body';
import { Screen } from '@/ui/screen';
import { RowGroup } from '@/ui/section';
import { TextField } from '@/ui/text-field';

import { ItemPreview } from './item-preview';
import { TargetField } from './target-field';
import { useItemForm, type ItemFormState } from './use-item-form';

const TYPE_LABELS: Record<ItemType, string> = {
  folder: 'folder',
  app: 'app',
  bookmark: 'bookmark',
  shared: 'link',
  video: 'video',
  document: 'document',
  file: 'file',
};

function StoredItemRows({ item, onDelete }: { item: Item; onDelete: () => void }): ReactNode {
  return (
    <RowGroup>
      {item.type === 'folder' && (
        <NavigationRow
          icon="palette-outline"
          title="Folder style"
          subtitle="Background, color and font"
          onPress={() => router.push({ pathname: '/folder-style', params: { folderId: item.id } })}
        />
      )}
      <ListRow isDanger isDense icon="trash-can-outline" title="Delete" onPress={onDelete} />
    </RowGroup>
  );
}

/** The target of a new item comes first, because it suggests the name. */
function NameAndTargetFields({ form, isNew }: { form: ItemFormState; isNew: boolean }): ReactNode {
  const { item } = form;
  const nameField = (
    <TextField
      label="Name"
      value={item.name}
      error={form.nameError}
      onChangeText={(name) => form.changeFields({ name })}
      onSubmitEditing={form.submitForm}
    />
  );
  const targetField = (
    <TargetField
      item={item}
      error={form.targetError}
      autoFocus={isNew}
      onChange={form.changeFields}
      onSubmit={form.submitForm}
    />
  );
  return (
    <>
      {isNew ? targetField : nameField}
      {isNew ? nameField : targetField}
    </>
  );
}

export function ItemForm({ storedItem, initialDraft }: { storedItem: Item; initialDraft: EditorDraft }): ReactNode {
  const form = useItemForm(storedItem, initialDraft);
  const { item } = form;
  const isNew = initialDraft.itemId === null;
  const showFolder = useShowFolder();
  const discardGuard = useDiscardGuard(form.hasChanges);
  const [isDeleting, setDeleting] = useState(false);
  const shownItem = { ...item, target: completeTypedTarget(item.type, item.target) };

  return (
    <Screen
      isEditor
      title={`${isNew ? 'New' : 'Edit'} ${TYPE_LABELS[item.type]}`}
      onBack={discardGuard.requestClose}
      footer={<Button label="Save" isBusy={form.isSaving} onPress={form.submitForm} />}
    >
      <PreviewBody preview={<ItemPreview item={shownItem} />}>
        <NameAndTargetFields form={form} isNew={isNew} />
        {isNew && <DestinationField label="Save in" folderId={form.parentId} onChange={form.changeParent} />}
        <ItemAppearanceFields item={shownItem} onChange={form.changeFields} />
        {!isNew && <StoredItemRows item={item} onDelete={() => setDeleting(true)} />}
      </PreviewBody>
      {isDeleting && (
        <DeleteItemsDialog
          itemIds={[item.id]}
          onDeleted={() => showFolder(form.parentId)}
          onClose={() => setDeleting(false)}
        />
      )}
      {discardGuard.dialog}
    </Screen>
  );
}
