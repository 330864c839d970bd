import { useState, type ReactNode } from 'react';

import { NewFolderDialog } from '@/components/new-folder-dialog';
import type { Item } from '@/domain/item';
import { useShowFolder } from '@/state/browser-store';
import { useDocumentActions } from '@/state/use-document-actions';
import { SquareButton } from '@/ui/square-button';

import { AddSheet } from './add-sheet';

export function AddButton({ folder }: { folder: Item }): ReactNode {
  const showFolder = useShowFolder();
  const { addDocuments } = useDocumentActions();
  const [openOverlay, setOpenOverlay] = useState<'sheet' | 'newFolder' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  return (
    <>
      <SquareButton icon="plus" label="Add" onPress={() => setOpenOverlay('sheet')} />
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
