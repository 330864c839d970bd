import { useCallback } from 'react';

import type { UndoStep } from '@/domain/undo-step';
import { undoChanges } from '@/services/undo-changes';
import { useSnackbar } from '@/ui/snackbar';

import { useServiceMutation } from './use-service-mutation';

/** Returns a function that shows `text` with an Undo action. The action still works after its screen has closed. */
export function useUndoSnackbar(): (text: string, undoSteps: readonly UndoStep[]) => void {
  const showSnackbar = useSnackbar();
  const { run } = useServiceMutation(undoChanges, { pendingText: 'Undoing…' });
  return useCallback(
    (text, undoSteps) => {
      const action = { label: 'Undo', onPress: () => run(undoSteps) };
      showSnackbar({ text, action: undoSteps.length > 0 ? action : undefined });
    },
    [run, showSnackbar],
  );
}
