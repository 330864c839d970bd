import type { Dependencies } from '@/ports/dependencies';
import { releaseUnusedGrants } from '@/services/file-shortcuts/release-unused-grants';

import { createCoalescedTask } from './create-coalesced-task';
import { combineStopFunctions, subscribeToLayoutCommits } from './task-subscriptions';

const DELAY_MS = 10_000;

/** A grant from this launch may belong to an editor that has not saved yet, so only earlier ones are released. */
export function startGrantCleanup(dependencies: Dependencies): () => void {
  const grantedBefore = dependencies.clock.getTime();
  const task = createCoalescedTask(
    'grantCleanup',
    () => releaseUnusedGrants(dependencies, { grantedBefore }),
    DELAY_MS,
  );
  const unsubscribe = subscribeToLayoutCommits(dependencies.database, task.request);
  task.request();
  return combineStopFunctions([task.stop, unsubscribe]);
}
