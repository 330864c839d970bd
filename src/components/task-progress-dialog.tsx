import type { ReactNode } from 'react';

import type { LongTask } from '@/state/use-long-task';
import { ProgressDialog } from '@/ui/progress';

type TaskProgressDialogProps = {
  task: Pick<LongTask<unknown, unknown>, 'isPending' | 'progress' | 'cancel'>;
  title: string;
  message?: string;
};

/** Open while `task` is pending. */
export function TaskProgressDialog({ task, ...texts }: TaskProgressDialogProps): ReactNode {
  return task.isPending && <ProgressDialog {...texts} progress={task.progress} onCancel={task.cancel} />;
}
