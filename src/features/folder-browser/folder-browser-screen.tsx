import { type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DestinationField } from '@/components/folder-picker/destination-field';
import { useBrowserStore, useShowFolder } from '@/state/browser-store';
import { Screen, ScrollBody } from '@/ui/screen';

export function FolderBrowserScreen(): ReactNode {
  const folderId = useStore(useBrowserStore(), (state) => state.folderId);
  return (
    <Screen title="Folders">
      <ScrollBody>
        <DestinationField label="Current folder" folderId={folderId} onChange={useShowFolder()} />
      </ScrollBody>
    </Screen>
  );
}
