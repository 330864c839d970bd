import type { Dependencies } from '@/ports/dependencies';
import { checkPurchase, ignoreUnreachableStore } from '@/services/pro/pro-purchase';

import { createCoalescedTask } from './create-coalesced-task';
import { combineStopFunctions } from './task-subscriptions';

/** A payment can complete, or be refunded, while the app is closed or offline. */
export function startPurchaseCheck(dependencies: Dependencies): () => void {
  const { appLifecycle, networkStatus, proStore } = dependencies;
  const task = createCoalescedTask('purchaseCheck', () => checkPurchase(dependencies).catch(ignoreUnreachableStore));
  const stopFunctions = [
    task.stop,
    appLifecycle.subscribeToForeground(task.request),
    networkStatus.subscribeToChanges(task.request),
    proStore.subscribeToChanges(task.request),
  ];
  task.request();
  return combineStopFunctions(stopFunctions);
}
