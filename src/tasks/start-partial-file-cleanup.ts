import type { StorageVolume } from '@/domain/files/file-entry';
import type { Dependencies } from '@/ports/dependencies';
import { discardAbandonedFiles } from '@/services/file-operations/partial-files';

import { createCoalescedTask } from './create-coalesced-task';
import { combineStopFunctions } from './task-subscriptions';

/** Deletes what an interrupted copy left behind: at launch, and when its memory card returns. */
export function startPartialFileCleanup(dependencies: Dependencies): () => void {
  let previousVolumes: StorageVolume[] = [];
  const task = createCoalescedTask('partialFileCleanup', async () => {
    const activeVolumes = previousVolumes;
    previousVolumes = await dependencies.deviceStorage.listVolumes();
    await discardAbandonedFiles(dependencies, activeVolumes);
  });
  const unsubscribe = dependencies.deviceStorage.subscribeToVolumeChanges(task.request);
  task.request();
  return combineStopFunctions([task.stop, unsubscribe]);
}
