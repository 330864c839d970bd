import { router } from 'expo-router';
import { useCallback } from 'react';

import { MissingFileError } from '@/domain/files/file-errors';
import { isDirectoryShortcut } from '@/domain/files/file-shortcut';
import type { Item } from '@/domain/item';
import { AppLaunchError, openItem, openStorePage } from '@/services/open-item';
import { useSnackbar } from '@/ui/snackbar';

import { useShowFolder } from './browser-store';
import { useDependencies } from './dependencies-context';
import { useShowDocumentPrompt } from './document-prompt';
import { getErrorMessage } from './error-messages/get-error-message';
import { useErrorReporter, useServiceMutation } from './use-service-mutation';

/** Returns a stable function that opens any item, and tells the user when it cannot be opened. */
export function useOpenItem(): (item: Item) => void {
  const dependencies = useDependencies();
  const showFolder = useShowFolder();
  const showPrompt = useShowDocumentPrompt();
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();
  const { run } = useServiceMutation(openItem, {
    onSuccess(_, item) {
      if (isDirectoryShortcut(item)) {
        router.push({ pathname: '/files', params: { folderId: item.parentId, itemId: item.id } });
      }
    },
    onError(error, item) {
      if (error instanceof MissingFileError) {
        showPrompt({ kind: 'missingFile', item, reason: error.reason });
      } else if (error instanceof AppLaunchError) {
        const openStore = (): void => void openStorePage(dependencies, item.target).catch(reportError);
        showSnackbar({ text: getErrorMessage(error), action: { label: 'Open store', onPress: openStore } });
      } else {
        reportError(error);
      }
    },
  });
  return useCallback((item) => (item.type === 'folder' ? showFolder(item.id) : run(item)), [showFolder, run]);
}
