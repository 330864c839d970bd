import { useState, type ReactNode } from 'react';

import { AppPicker } from '@/components/app-picker';
import { isFileShortcut } from '@/domain/files/file-shortcut';
import type { Item, ShortcutType } from '@/domain/item';
import type { ItemEdit } from '@/domain/item-edit';
import { isAppFileReference } from '@/domain/targets/app-file-reference';
import { completeTypedTarget } from '@/domain/targets/typed-target';
import { useDocumentActions } from '@/state/use-document-actions';
import { useDuplicateNotice } from '@/state/use-duplicate-notice';
import { NavigationRow } from '@/ui/control-rows';
import { RowGroup } from '@/ui/section';
import { TextField } from '@/ui/text-field';

const FIELD_LABELS: Record<ShortcutType, string> = {
  app: 'Package name',
  bookmark: 'Address',
  shared: 'Address',
  video: 'Video address or id',
  document: 'File location',
  file: 'File location',
};

type TargetFieldProps = {
  item: Item;
  error: string | null;
  autoFocus: boolean;
  onChange: (changes: Partial<ItemEdit>) => void;
  onSubmit: () => void;
};

export function TargetField({ item, error, autoFocus, onChange, onSubmit }: TargetFieldProps): ReactNode {
  const duplicateNotice = useDuplicateNotice(completeTypedTarget(item.type, item.target), item.id);
  const { pickTarget, saveToDevice } = useDocumentActions();
  const [isPickingApp, setPickingApp] = useState(false);

  if (item.type === 'folder') {
    return null;
  }
  if (isAppFileReference(item.target)) {
    return (
      <RowGroup>
        <NavigationRow
          icon="tray-arrow-down"
          title="Save to device"
          subtitle="Stored in this app. This may be the only copy."
          onPress={() => saveToDevice(item)}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <TextField
        label={FIELD_LABELS[item.type]}
        value={item.target}
        error={error}
        hint={duplicateNotice}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        onChangeText={(target) => onChange({ target, profileId: null, fileInfo: null })}
        onSubmitEditing={onSubmit}
      />
      {item.type === 'app' && (
        <RowGroup>
          <NavigationRow isDense icon="apps" title="Choose an app" onPress={() => setPickingApp(true)} />
        </RowGroup>
      )}
      {isFileShortcut(item) && (
        <RowGroup>
          <NavigationRow
            isDense
            icon="file-search-outline"
            title="Choose a file"
            onPress={() => void pickTarget().then((picked) => picked && onChange(picked))}
          />
        </RowGroup>
      )}
      {isPickingApp && (
        <AppPicker
          onPick={({ packageName, profileId }) => onChange({ target: packageName, profileId })}
          onClose={() => setPickingApp(false)}
        />
      )}
    </>
  );
}
