import { formatCount, formatNumber } from '@/domain/format';
import { addAppShortcuts, type AddAppsRequest, type AddAppsResult } from '@/services/apps/add-app-shortcuts';
import { useShowFolder } from '@/state/browser-store';
import { useServiceMutation, type ServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';

function describeResult({ addedCount, skippedCount }: AddAppsResult): string {
  if (addedCount === 0) {
    return 'Already in this folder';
  }
  const skipped = skippedCount === 0 ? '' : `, ${formatNumber(skippedCount)} already here`;
  return `${formatCount(addedCount, 'app')} added${skipped}`;
}

/** Adds the apps, then shows their folder with an Undo snackbar. */
export function useAddApps(): ServiceMutation<AddAppsRequest, AddAppsResult> {
  const showFolder = useShowFolder();
  const showUndoSnackbar = useUndoSnackbar();
  return useServiceMutation(addAppShortcuts, {
    onSuccess(result, { destinationId }) {
      showFolder(destinationId);
      showUndoSnackbar(describeResult(result), result.undoSteps);
    },
  });
}
