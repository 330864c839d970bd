import type { StoreApi } from 'zustand';

import { saveSettings } from '@/database/settings';
import { createTaskQueue } from '@/domain/create-task-queue';
import { HOUR_MS } from '@/domain/durations';
import type { Dependencies } from '@/ports/dependencies';
import { createDailyBackupIfDue } from '@/services/backup/create-local-backup';
import { runWeeklyExportIfDue } from '@/services/backup/weekly-export';
import type { BackupFailures } from '@/state/backup-failure-store';

import { createCoalescedTask } from './create-coalesced-task';
import { combineStopFunctions, subscribeToLayoutCommits } from './task-subscriptions';

/** Keeps the database queue free during startup, and is short enough for a brief visit to the app. */
const DELAY_MS = 3_000;
/** A failing export can write gigabytes before it fails. */
const EXPORT_RETRY_INTERVAL_MS = HOUR_MS;

/** Writes the daily backup and the weekly export, when they are due, after launch and each return to the app. */
export function startAutomaticBackup(dependencies: Dependencies, failureStore: StoreApi<BackupFailures>): () => void {
  const { appLifecycle, clock, database } = dependencies;
  // A change during a backup must set the flag after that backup clears it.
  const runExclusively = createTaskQueue();
  const markLayoutChanged = (): Promise<void> =>
    saveSettings(database, { hasUnsavedLayoutChanges: true }, 'bookkeeping');

  async function reportOutcome(name: keyof BackupFailures, attempt: Promise<void>): Promise<void> {
    const [outcome] = await Promise.allSettled([attempt]);
    const failure =
      outcome.status === 'rejected' ? { failedAt: clock.getTime(), error: outcome.reason as unknown } : null;
    failureStore.setState({ [name]: failure });
  }

  function runDailyBackup(): Promise<void> {
    return reportOutcome(
      'dailyBackup',
      runExclusively(() => createDailyBackupIfDue(dependencies)),
    );
  }

  async function runWeeklyExport(): Promise<void> {
    const failure = failureStore.getState().weeklyExport;
    if (failure === null || Math.abs(clock.getTime() - failure.failedAt) >= EXPORT_RETRY_INTERVAL_MS) {
      await reportOutcome('weeklyExport', runWeeklyExportIfDue(dependencies));
    }
  }

  const changeTask = createCoalescedTask('markLayoutChanged', () => runExclusively(markLayoutChanged));
  const dueTasks = [
    createCoalescedTask('dailyBackup', runDailyBackup, DELAY_MS),
    createCoalescedTask('weeklyExport', runWeeklyExport, DELAY_MS),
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
