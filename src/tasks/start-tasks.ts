import type { StoreApi } from 'zustand';

import type { Dependencies } from '@/ports/dependencies';
import type { BackupFailures } from '@/state/backup-failure-store';

import { startAppFileCleanup } from './start-app-file-cleanup';
import { startAppScan } from './start-app-scan';
import { startAutomaticBackup } from './start-automatic-backup';
import { startGrantCleanup } from './start-grant-cleanup';
import { startHomeScreenRefresh } from './start-home-screen-refresh';
import { startPartialFileCleanup } from './start-partial-file-cleanup';
import { startPlaylistSync } from './start-playlist-sync';
import { startPurchaseCheck } from './start-purchase-check';
import { startTrashExpiry } from './start-trash-expiry';
import { combineStopFunctions } from './task-subscriptions';

const TASK_STARTERS = [
  startAppScan,
  startPurchaseCheck,
  startPlaylistSync,
  startHomeScreenRefresh,
  startTrashExpiry,
  startGrantCleanup,
  startAppFileCleanup,
  startPartialFileCleanup,
];

/** Starts the work that has no screen, and returns a function that stops it. */
export function startTasks(dependencies: Dependencies, backupFailureStore: StoreApi<BackupFailures>): () => void {
  const stopFunctions = TASK_STARTERS.map((startTask) => startTask(dependencies));
  return combineStopFunctions([...stopFunctions, startAutomaticBackup(dependencies, backupFailureStore)]);
}
