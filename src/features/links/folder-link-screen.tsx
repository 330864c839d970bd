import { Stack, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { resolveFolderId } from '@/database/select-items';
import { useShowFolder } from '@/state/browser-store';
import { useDependencies } from '@/state/dependencies-context';
import { useErrorReporter } from '@/state/use-service-mutation';
import { navigateBack } from '@/ui/navigate-back';
import { useSnackbar } from '@/ui/snackbar';

/** Shows the linked folder in the Folder Browser and closes. It renders nothing. */
export function FolderLinkScreen(): ReactNode {
  const { id: linkedFolderId, itemId } = useLocalSearchParams<{ id: string; itemId?: string }>();
  const { database } = useDependencies();
  const showFolder = useShowFolder();
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();

  useEffect(() => {
    resolveFolderId(database, linkedFolderId).then(
      (folderId) => {
        showFolder(folderId, itemId);
        if (folderId !== linkedFolderId) {
          showSnackbar({ text: 'That folder no longer exists, so Root opened instead.' });
        }
      },
      (error: unknown) => {
        navigateBack();
        reportError(error);
      },
    );
  }, [database, linkedFolderId, itemId, showFolder, showSnackbar, reportError]);

  return <Stack.Screen options={{ animation: 'none' }} />;
}
