import type { Dependencies } from '@/ports/dependencies';
import { syncDuePlaylists } from '@/services/playlists/sync-due-playlists';

import { createCoalescedTask } from './create-coalesced-task';
import { combineStopFunctions } from './task-subscriptions';

/** Syncs the links that are due, at launch and on each return to the app. */
export function startPlaylistSync(dependencies: Dependencies): () => void {
  const task = createCoalescedTask('playlistSync', () => syncDuePlaylists(dependencies));
  const unsubscribe = dependencies.appLifecycle.subscribeToForeground(task.request);
  task.request();
  return combineStopFunctions([task.stop, unsubscribe]);
}
