import type { Dependencies } from '@/ports/dependencies';
import { deleteUnusedAppFiles } from '@/services/delete-unused-app-files';

import { createCoalescedTask } from './create-coalesced-task';
import { combineStopFunctions } from './task-subscriptions';

/** Keeps the database queue free during startup. */
const DELAY_MS = 15_000;

export function startAppFileCleanup(dependencies: Dependencies): () => void {
  const launchedAt = dependencies.clock.getTime();
  const task = createCoalescedTask('appFileCleanup', () => deleteUnusedAppFiles(dependencies, launchedAt), DELAY_MS);
  const stopFunctions = [task.stop, dependencies.appLifecycle.subscribeToForeground(task.request)];
  task.request();
  return combineStopFunctions(stopFunctions);
}
