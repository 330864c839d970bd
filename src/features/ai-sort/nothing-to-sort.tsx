import { useState, type ReactNode } from 'react';

import { FolderPicker } from '@/components/folder-picker/folder-picker';
import type { SortProposal } from '@/services/ai-sort/propose-sort';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

type NothingToSortProps = { proposal: SortProposal; onChangeFolder: (folderId: string) => void };

export function NothingToSort({ proposal: { folder, looseItemCount }, onChangeFolder }: NothingToSortProps): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const message =
    looseItemCount === 0
      ? `${folder.name} has no loose apps, links or files.`
      : `The loose items in ${folder.name} don't form a group or match one of your folders.`;
  return (
    <>
      <EmptyState illustration="creation-outline" title="Nothing to sort" message={message}>
        <Button variant="tonal" icon="folder-outline" label="Sort another folder" onPress={() => setPicking(true)} />
      </EmptyState>
      {isPicking && (
        <FolderPicker initialFolderId={folder.id} onPick={onChangeFolder} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
