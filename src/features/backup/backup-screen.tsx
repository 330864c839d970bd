import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { TaskProgressDialog } from '@/components/task-progress-dialog';
import { useBackHandler } from '@/state/use-back-handler';

import { BackupOverview } from './backup-overview';
import { ImportFailureStep } from './import-failure-step';
import { ImportPreviewStep } from './import-preview-step';
import { ImportResultStep } from './import-result-step';
import { useImportFlow, type ImportFlow } from './use-import-flow';
import { useProAction } from './use-pro-action';

const UNCHANGED_MESSAGE = 'Your library changes only when this finishes.';

function CurrentStep({ flow, onImport }: { flow: ImportFlow; onImport: () => void }): ReactNode {
  const { step, showOverview, importTask, restoreTask } = flow;
  switch (step.name) {
    case 'overview':
      return <BackupOverview onImport={onImport} onRestore={restoreTask.run} />;
    case 'preview':
      return (
        <ImportPreviewStep
          preview={step.preview}
          onImport={(mode) => importTask.run({ preview: step.preview, mode })}
          onClose={showOverview}
        />
      );
    case 'failure':
      return (
        <ImportFailureStep
          error={step.error}
          isRestore={step.operation === 'restore'}
          onChooseFile={onImport}
          onClose={showOverview}
        />
      );
    case 'result':
      return <ImportResultStep operation={step.operation} result={step.result} onClose={showOverview} />;
  }
}

export function BackupScreen(): ReactNode {
  const { action } = useLocalSearchParams<{ action?: string }>();
  const flow = useImportFlow();
  const startImport = useProAction(flow.readTask.run);
  const startLinkedImport = useEffectEvent(startImport);
  useBackHandler(flow.step.name === 'overview' ? null : flow.showOverview);
  useEffect(() => {
    if (action === 'import') {
      startLinkedImport();
    }
  }, [action]);

  return (
    <>
      <CurrentStep flow={flow} onImport={startImport} />
      <TaskProgressDialog task={flow.readTask} title="Checking the backup" />
      <TaskProgressDialog task={flow.importTask} title="Importing" message={UNCHANGED_MESSAGE} />
      <TaskProgressDialog task={flow.restoreTask} title="Restoring" message={UNCHANGED_MESSAGE} />
    </>
  );
}
