import { formatNumber } from '@/domain/format';
import {
  importBookmarks,
  type BookmarkImportRequest,
  type BookmarkImportResult,
} from '@/services/bookmarks/import-bookmarks';
import { useShowFolder } from '@/state/browser-store';
import { useLongTask, type LongTask } from '@/state/use-long-task';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';

function describeResult({ addedCount, skippedCount, unsupportedCount }: BookmarkImportResult): string {
  const summary = `${formatNumber(addedCount)} added, ${formatNumber(skippedCount)} skipped`;
  return unsupportedCount === 0 ? summary : `${summary}, ${formatNumber(unsupportedCount)} unsupported`;
}

/** Runs the import, then shows the destination and the counts with Undo. */
export function useImportTask(): LongTask<BookmarkImportRequest, BookmarkImportResult> {
  const showFolder = useShowFolder();
  const showUndoSnackbar = useUndoSnackbar();
  return useLongTask(importBookmarks, {
    showsErrorInline: true,
    onSuccess(result, { destinationId }) {
      showFolder(destinationId, result.importFolderId ?? undefined);
      showUndoSnackbar(describeResult(result), result.undoSteps);
    },
  });
}
