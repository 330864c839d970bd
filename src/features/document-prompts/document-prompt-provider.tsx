import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { MissingFileSheet } from '@/components/missing-file-sheet';
import { useDependencies } from '@/state/dependencies-context';
import { DocumentPromptContext, type DocumentPrompt } from '@/state/document-prompt';
import { useRefreshStorage } from '@/state/storage-queries';
import { ConfirmDialog } from '@/ui/dialog';

function GrantLimitDialog({ onAnswer }: { onAnswer: (isAccepted: boolean) => void }): ReactNode {
  const maxGrantCount = useDependencies().uriGrants.getMaxGrantCount();
  return (
    <ConfirmDialog
      title="Allow the whole folder?"
      message={`Android lets an app keep access to ${maxGrantCount} files, and your shortcuts are close to that. Choose the folder that holds what you picked. It counts as one, so your older shortcuts keep working.`}
      confirmLabel="Choose folder"
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    />
  );
}

/** Shows document prompts above any screen, and refreshes the storage queries when a card is inserted or removed. */
export function DocumentPromptProvider({ children }: { children: ReactNode }): ReactNode {
  const { deviceStorage } = useDependencies();
  const refreshStorage = useRefreshStorage();
  const [prompt, setPrompt] = useState<DocumentPrompt | null>(null);

  useEffect(() => deviceStorage.subscribeToVolumeChanges(() => void refreshStorage()), [deviceStorage, refreshStorage]);

  return (
    <DocumentPromptContext value={setPrompt}>
      {children}
      {prompt?.kind === 'missingFile' && (
        <MissingFileSheet
          item={prompt.item}
          reason={prompt.reason}
          onRelinkAll={() => router.push('/relink')}
          onClose={() => setPrompt(null)}
        />
      )}
      {prompt?.kind === 'grantLimit' && (
        <GrantLimitDialog
          onAnswer={(isAccepted) => {
            setPrompt(null);
            prompt.onAnswer(isAccepted);
          }}
        />
      )}
    </DocumentPromptContext>
  );
}
