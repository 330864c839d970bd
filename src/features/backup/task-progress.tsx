import type { ReactNode } from 'react';

import type { LongTask } from '@/state/use-long-task';
import { ProgressDialog } from '@/ui/progress';

type TaskProgressProps = {
  task: Pick<LongTask<unknown, unknown>, 'isPending' | 'progress' | 'cancel'>;
  title: string;
  message?: string;
};

export function TaskProgress({ task, ...texts }: TaskProgressProps): ReactNode {
  return task.isPending && <ProgressDialog {...texts} progress={task.progress} onCancel={task.cancel} />;
}
