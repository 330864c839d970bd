import { addAppShortcuts, type AddAppsRequest, type AddAppsResult } from '@/services/apps/add-app-shortcuts';
import { useShowFolder } from '@/state/browser-store';
import { describeAddition } from '@/state/describe-addition';
import { useServiceMutation, type ServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';

/** Adds the apps, then shows their folder with an Undo snackbar. */
export function useAddApps(): ServiceMutation<AddAppsRequest, AddAppsResult> {
  const showFolder = useShowFolder();
  const showUndoSnackbar = useUndoSnackbar();
  return useServiceMutation(addAppShortcuts, {
    onSuccess(result, { destinationId }) {
      showFolder(destinationId);
      showUndoSnackbar(describeAddition('app', result.addedCount, result.skippedCount), result.undoSteps);
    },
  });
}
