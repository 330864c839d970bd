import type { Dependencies } from '@/ports/dependencies';
import { deleteExpiredTrash } from '@/services/organize/purge-trash';

import { createCoalescedTask } from './create-coalesced-task';
import { combineStopFunctions } from './task-subscriptions';

/** Deletes expired Trash entries at launch and on each return to the app. */
export function startTrashExpiry(dependencies: Pick<Dependencies, 'database' | 'clock' | 'appLifecycle'>): () => void {
  const task = createCoalescedTask('trashExpiry', () => deleteExpiredTrash(dependencies));
  const unsubscribe = dependencies.appLifecycle.subscribeToForeground(task.request);
  task.request();
  return combineStopFunctions([task.stop, unsubscribe]);
}
