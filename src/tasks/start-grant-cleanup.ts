import type { Dependencies } from '@/ports/dependencies';
import { releaseUnusedGrants } from '@/services/release-unused-grants';

import { createCoalescedTask } from './create-coalesced-task';

const DELAY_MS = 10_000;

/** A grant from this launch may belong to an editor that has not saved yet, so only earlier ones are released. */
export function startGrantCleanup(dependencies: Dependencies): () => void {
  const grantedBefore = dependencies.clock.getTime();
  const task = createCoalescedTask(
    'grantCleanup',
    () => releaseUnusedGrants(dependencies, { grantedBefore }),
    DELAY_MS,
  );
  const unsubscribe = dependencies.database.subscribeToCommits((scope) => {
    if (scope === 'layout') {
      task.request();
    }
  });
  task.request();
  return () => {
    unsubscribe();
    task.stop();
  };
}
