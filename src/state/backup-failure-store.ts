import { createStore, type StoreApi } from 'zustand';

import { createRequiredContext } from './create-required-context';

export type BackupFailure = { failedAt: number; error: unknown };

/**
 * Why the last attempt failed. It is not stored, because a full disk, the usual cause, would prevent that too.
 * Each launch tries again and finds the cause anew.
 */
export type BackupFailures = Record<'dailyBackup' | 'weeklyExport', BackupFailure | null>;

export function createBackupFailureStore(): StoreApi<BackupFailures> {
  return createStore<BackupFailures>(() => ({ dailyBackup: null, weeklyExport: null }));
}

export const [BackupFailureStoreContext, useBackupFailureStore] =
  createRequiredContext<StoreApi<BackupFailures>>('BackupFailureStore');
