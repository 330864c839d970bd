import { saveSettings } from '@/database/settings';
import { createTaskQueue } from '@/domain/create-task-queue';
import type { Dependencies } from '@/ports/dependencies';
import { createDailyBackupIfDue } from '@/services/backup/create-local-backup';
import { runWeeklyExportIfDue } from '@/services/backup/weekly-export';

import { createCoalescedTask } from './create-coalesced-task';
import { combineStopFunctions, subscribeToLayoutCommits } from './task-subscriptions';

/** Keeps the database queue free during startup, and is short enough for a brief visit to the app. */
const DELAY_MS = 3_000;

/** Writes the daily backup and the weekly export, when they are due, after launch and each return to the app. */
export function startAutomaticBackup(dependencies: Dependencies): () => void {
  const { appLifecycle, database } = dependencies;
  // A change during a backup must set the flag after that backup clears it.
  const runExclusively = createTaskQueue();
  const markLayoutChanged = (): Promise<void> =>
    saveSettings(database, { hasUnsavedLayoutChanges: true }, 'bookkeeping');

  const changeTask = createCoalescedTask('markLayoutChanged', () => runExclusively(markLayoutChanged));
  const dueTasks = [
    createCoalescedTask('dailyBackup', () => runExclusively(() => createDailyBackupIfDue(dependencies)), DELAY_MS),
    createCoalescedTask('weeklyExport', () => runWeeklyExportIfDue(dependencies), DELAY_MS),
  ];
  const requestDueTasks = (): void => dueTasks.forEach((task) => task.request());

  const stopFunctions = [
    changeTask.stop,
    ...dueTasks.map((task) => task.stop),
    appLifecycle.subscribeToForeground(requestDueTasks),
    subscribeToLayoutCommits(database, changeTask.request),
  ];
  requestDueTasks();
  return combineStopFunctions(stopFunctions);
}
