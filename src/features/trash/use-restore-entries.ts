import type { TrashScope } from '@/domain/trash';
import { restoreFromTrash } from '@/services/organize/restore-from-trash';
import { useShowFolder } from '@/state/browser-store';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useSnackbar } from '@/ui/snackbar';

/** Returns a function that restores entries and offers to show where they went. */
export function useRestoreEntries(): (scope: TrashScope) => void {
  const showSnackbar = useSnackbar();
  const showFolder = useShowFolder();
  return useServiceMutation(restoreFromTrash, {
    pendingText: 'Restoring…',
    onSuccess: ({ itemId, folder }, { trashRootId }) =>
      showSnackbar({
        text: trashRootId === undefined ? 'Items restored' : `Restored to ${folder.name}`,
        action: { label: 'Show', onPress: () => showFolder(folder.id, itemId) },
      }),
  }).run;
}
