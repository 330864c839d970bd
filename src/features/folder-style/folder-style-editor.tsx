import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorSwatches } from '@/components/color/color-swatches';
import { FOLDER_SWATCHES } from '@/components/color/swatch-colors';
import { FontRow } from '@/components/fonts/font-row';
import { NameColorRow } from '@/components/item-appearance/name-color-row';
import { useDiscardGuard } from '@/components/use-discard-guard';
import {
  applyAppearance,
  getDefaultAppearance,
  getFolderAppearance,
  isSameAppearance,
  type FolderAppearance,
} from '@/domain/appearance/folder-appearance';
import type { Item } from '@/domain/item';
import { saveFolderAppearance } from '@/services/appearance/save-folder-appearance';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useStoredDraft } from '@/state/use-stored-draft';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { PreviewBody } from '@/ui/preview-body';
import { Screen } from '@/ui/screen';
import { RowGroup, SectionTitle } from '@/ui/section';
import { SPACING } from '@/ui/tokens';

import { BackgroundSection } from './background-section';
import { StylePreview } from './style-preview';

type FolderStyleEditorProps = { folder: Item; initialChanges: Partial<FolderAppearance> };

export function FolderStyleEditor({ folder, initialChanges }: FolderStyleEditorProps): ReactNode {
  const [draft, setDraft] = useState({ folderId: folder.id, changes: initialChanges });
  const { changes } = draft;
  const savedAppearance = getFolderAppearance(folder);
  const defaultAppearance = getDefaultAppearance(folder);
  const appearance = { ...savedAppearance, ...changes };
  const editedFolder = applyAppearance(folder, appearance);
  const discardGuard = useDiscardGuard(!isSameAppearance(appearance, savedAppearance));
  const saving = useServiceMutation(saveFolderAppearance, { onSuccess: navigateBack });
  // Choosing Image changes nothing yet, but it is the state to return to when Android ends the process behind the picker.
  useStoredDraft('folderStyleDraft', Object.keys(changes).length > 0 ? draft : null);

  function changeAppearance(newChanges: Partial<FolderAppearance>): void {
    setDraft((current) => ({ ...current, changes: { ...current.changes, ...newChanges } }));
  }

  return (
    <Screen
      isEditor
      title="Folder style"
      onBack={discardGuard.requestClose}
      actions={
        <Button
          isCompact
          label="Save"
          isBusy={saving.isPending}
          onPress={() => saving.run(draft)}
          style={styles.saveButton}
        />
      }
    >
      <PreviewBody isPinned preview={<StylePreview folder={editedFolder} />}>
        <BackgroundSection appearance={appearance} onChange={changeAppearance} />
        <View>
          <SectionTitle>Folder color</SectionTitle>
          <ColorSwatches
            label="Folder color"
            swatches={FOLDER_SWATCHES}
            value={appearance.folderColor}
            onChange={(folderColor) => changeAppearance({ folderColor })}
          />
        </View>
        <View style={styles.rows}>
          <RowGroup>
            <NameColorRow item={editedFolder} onChange={(nameColor) => changeAppearance({ nameColor })} />
            <FontRow scope="folder" value={appearance.font} onChange={(font) => changeAppearance({ font })} />
          </RowGroup>
        </View>
        <Button
          isCompact
          variant="text"
          icon="restore"
          label="Reset"
          isDisabled={isSameAppearance(appearance, defaultAppearance)}
          onPress={() => changeAppearance(defaultAppearance)}
          style={styles.resetButton}
        />
      </PreviewBody>
      {discardGuard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginRight: SPACING.sm },
  rows: { paddingTop: SPACING.xs },
  resetButton: { alignSelf: 'center' },
});
