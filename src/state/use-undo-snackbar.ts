import { useCallback } from 'react';

import type { UndoStep } from '@/domain/undo-step';
import { undoChanges } from '@/services/undo-changes';
import { useSnackbar } from '@/ui/snackbar';

import { useDependencies } from './dependencies-context';
import { useErrorReporter } from './use-service-mutation';

/** Returns a function that shows `text` with an Undo action. The action still works after its screen has closed. */
export function useUndoSnackbar(): (text: string, undoSteps: readonly UndoStep[]) => void {
  const dependencies = useDependencies();
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();
  return useCallback(
    (text, undoSteps) => {
      const action = { label: 'Undo', onPress: () => void undoChanges(dependencies, undoSteps).catch(reportError) };
      showSnackbar({ text, action: undoSteps.length > 0 ? action : undefined });
    },
    [dependencies, reportError, showSnackbar],
  );
}
