import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NewFolderDialog } from '@/components/new-folder-dialog';
import type { Item } from '@/domain/item';
import { useShowFolder } from '@/state/browser-store';
import { useDocumentActions } from '@/state/use-document-actions';
import { Icon } from '@/ui/icon';
import { useTheme } from '@/ui/theme-context';
import { BOTTOM_BAR_HEIGHT } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { AddSheet } from './add-sheet';

export function AddButton({ folder }: { folder: Item }): ReactNode {
  const { colors } = useTheme();
  const showFolder = useShowFolder();
  const { addDocuments } = useDocumentActions();
  const [openOverlay, setOpenOverlay] = useState<'sheet' | 'newFolder' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  return (
    <>
      <Touchable
        label="Add"
        stateLayerColor={colors.onPrimary}
        onPress={() => setOpenOverlay('sheet')}
        style={[styles.button, { backgroundColor: colors.primary }]}
      >
        <Icon name="plus" size={28} color={colors.onPrimary} />
      </Touchable>
      {openOverlay === 'sheet' && (
        <AddSheet
          folder={folder}
          onAddFolder={() => setOpenOverlay('newFolder')}
          onAddFiles={(type) => addDocuments({ parentId: folder.id, type })}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'newFolder' && (
        <NewFolderDialog
          parentId={folder.id}
          onClose={closeOverlay}
          onCreated={(createdFolder) => {
            closeOverlay();
            showFolder(folder.id, createdFolder.id);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BOTTOM_BAR_HEIGHT,
    height: BOTTOM_BAR_HEIGHT,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
