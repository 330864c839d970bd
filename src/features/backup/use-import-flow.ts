import { useState } from 'react';

import { CancelledError, ProRequiredError } from '@/domain/errors';
import { importLayout, restoreBackup, type ImportMode, type ImportResult } from '@/services/backup/import-layout';
import { previewImport, type ImportPreview } from '@/services/backup/preview-import';
import { useLongTask, type LongTask } from '@/state/use-long-task';
import { useErrorReporter } from '@/state/use-service-mutation';

export type ImportOperation = ImportMode | 'restore';

type ImportStep =
  | { name: 'overview' }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'failure'; operation: ImportOperation | 'read'; error: Error }
  | { name: 'result'; operation: ImportOperation; result: ImportResult };

export type ImportFlow = {
  step: ImportStep;
  showOverview: () => void;
  readTask: LongTask<void, unknown>;
  importTask: LongTask<{ preview: ImportPreview; mode: ImportMode }, ImportResult>;
  restoreTask: LongTask<string, ImportResult>;
};

/** The steps from picking a file, or a local backup, to the result. */
export function useImportFlow(): ImportFlow {
  const [step, setStep] = useState<ImportStep>({ name: 'overview' });
  const reportError = useErrorReporter();

  function showFailure(operation: ImportOperation | 'read', error: Error): void {
    if (error instanceof ProRequiredError || error instanceof CancelledError) {
      reportError(error);
    } else {
      setStep({ name: 'failure', operation, error });
    }
  }

  const readTask = useLongTask((dependencies, _request: void, options) => previewImport(dependencies, options), {
    onSuccess: (preview) => preview && setStep({ name: 'preview', preview }),
    onError: (error) => showFailure('read', error),
  });
  const importTask = useLongTask(importLayout, {
    onSuccess: (result, { mode }) => setStep({ name: 'result', operation: mode, result }),
    onError: (error, { mode }) => showFailure(mode, error),
  });
  const restoreTask = useLongTask(restoreBackup, {
    onSuccess: (result) => setStep({ name: 'result', operation: 'restore', result }),
    onError: (error) => showFailure('restore', error),
  });

  return { step, showOverview: () => setStep({ name: 'overview' }), readTask, importTask, restoreTask };
}
