import type { Item } from '@/domain/item';
import { addFileShortcuts } from '@/services/file-shortcuts/add-file-shortcuts';
import { pickFileLinks } from '@/services/file-shortcuts/pick-file-links';
import { relinkItem } from '@/services/file-shortcuts/relink-item';
import { saveToDevice } from '@/services/file-shortcuts/save-to-device';
import { shareItems } from '@/services/share/share-items';
import { useSnackbar } from '@/ui/snackbar';

import { useShowFolder } from './browser-store';
import { useDependencies } from './dependencies-context';
import { describeAddition } from './describe-addition';
import { useShowDocumentPrompt } from './document-prompt';
import { useErrorReporter, useServiceMutation } from './use-service-mutation';
import { useUndoSnackbar } from './use-undo-snackbar';

const MIME_TYPES = { document: ['application/*', 'text/*', 'image/*'], file: ['*/*'] };

type AddRequest = { parentId: string; type: 'document' | 'file' };

type PickedTarget = Pick<Item, 'target' | 'fileInfo'>;

type DocumentActions = {
  /** Opens the system picker, adds a shortcut for each picked file, and shows them in their folder. */
  addDocuments: (request: AddRequest) => void;
  /** Opens the system picker for a shortcut's new target. The caller stores it. A failure is reported and yields `null`. */
  pickTarget: () => Promise<PickedTarget | null>;
  /** Opens the system picker and stores the new target. */
  relinkItem: (item: Item) => void;
  /** Copies an app-owned file to a location that the user picks. */
  saveToDevice: (item: Item) => void;
  /** Shares any items, folders with their content, through the system share sheet. */
  shareItems: (itemIds: string[]) => void;
};

export function useDocumentActions(): DocumentActions {
  const dependencies = useDependencies();
  const showFolder = useShowFolder();
  const showPrompt = useShowDocumentPrompt();
  const showSnackbar = useSnackbar();
  const showUndoSnackbar = useUndoSnackbar();
  const reportError = useErrorReporter();

  const confirmDirectoryGrant = (): Promise<boolean> =>
    new Promise((onAnswer) => showPrompt({ kind: 'grantLimit', onAnswer }));

  const addition = useServiceMutation(async (_, request: AddRequest) => {
    const mimeTypes = MIME_TYPES[request.type];
    const links = await pickFileLinks(dependencies, { mimeTypes, allowsMultiple: true, confirmDirectoryGrant });
    if (links.length > 0) {
      const { addedItems, skippedCount, undoSteps } = await addFileShortcuts(dependencies, { ...request, links });
      showFolder(request.parentId, addedItems[0]?.id);
      showUndoSnackbar(describeAddition('shortcut', addedItems.length, skippedCount), undoSteps);
    }
  });
  const relinking = useServiceMutation((_, item: Item) => relinkItem(dependencies, { item, confirmDirectoryGrant }), {
    onSuccess: (isRelinked) => isRelinked && showSnackbar({ text: 'Shortcut relinked' }),
  });
  const saving = useServiceMutation(saveToDevice, {
    onSuccess: (isSaved) => isSaved && showSnackbar({ text: 'Saved to your device' }),
  });
  const sharing = useServiceMutation(shareItems);

  async function pickTarget(): Promise<PickedTarget | null> {
    try {
      const [link] = await pickFileLinks(dependencies, { mimeTypes: MIME_TYPES.file, confirmDirectoryGrant });
      return link ?? null;
    } catch (error) {
      reportError(error);
      return null;
    }
  }

  return {
    addDocuments: addition.run,
    pickTarget,
    relinkItem: relinking.run,
    saveToDevice: saving.run,
    shareItems: sharing.run,
  };
}
