import { useState } from 'react';

import { CancelledError } from '@/domain/errors';
import type { FileEntry } from '@/domain/files/file-entry';
import { RecursiveTransferError } from '@/domain/files/file-errors';
import { formatCount, formatNumber } from '@/domain/format';
import type { Conflict, ConflictAnswer, ConflictResolver } from '@/services/file-operations/plan-placements';
import {
  transferEntries,
  type TransferRequest,
  type TransferResult,
} from '@/services/file-operations/transfer-entries';
import { useRefreshStorage } from '@/state/storage-queries';
import { useLongTask, type LongTask } from '@/state/use-long-task';
import { useErrorReporter } from '@/state/use-service-mutation';
import { useSnackbar } from '@/ui/snackbar';

export type PendingTransfer = { mode: 'copy' | 'move'; entries: readonly FileEntry[] };

export type ConflictPrompt = {
  conflict: Conflict;
  onAnswer: (answer: ConflictAnswer) => void;
  onCancel: () => void;
};

export type Transfer = {
  /** The entries that wait while the user navigates to their destination. */
  pending: PendingTransfer | null;
  conflictPrompt: ConflictPrompt | null;
  task: LongTask<TransferRequest, TransferResult>;
  beginTransfer: (pending: PendingTransfer) => void;
  finishTransfer: (destinationUri: string) => void;
  clearTransfer: () => void;
};

function describeResult({ transferredCount, skippedCount }: TransferResult, { mode }: TransferRequest): string {
  const summary = `${formatCount(transferredCount, 'item')} ${mode === 'copy' ? 'copied' : 'moved'}`;
  return skippedCount === 0 ? summary : `${summary}, ${formatNumber(skippedCount)} skipped`;
}

export function useTransfer(): Transfer {
  const refreshStorage = useRefreshStorage();
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();
  const [pending, setPending] = useState<PendingTransfer | null>(null);
  const [conflictPrompt, setConflictPrompt] = useState<ConflictPrompt | null>(null);

  const task = useLongTask(transferEntries, {
    onSuccess(result, request) {
      setPending(null);
      void refreshStorage();
      showSnackbar({ text: describeResult(result, request) });
    },
    onError(error) {
      // After any other failure, some of the pending entries may have moved.
      if (!(error instanceof RecursiveTransferError)) {
        setPending(null);
      }
      void refreshStorage();
      if (error instanceof CancelledError) {
        showSnackbar({ text: 'Cancelled. Anything that had already arrived was kept.' });
      } else {
        reportError(error);
      }
    },
  });

  const resolveConflict: ConflictResolver = (conflict) =>
    new Promise<ConflictAnswer>((resolve, reject) => {
      setConflictPrompt({ conflict, onAnswer: resolve, onCancel: () => reject(new CancelledError()) });
    }).finally(() => setConflictPrompt(null));

  return {
    pending,
    conflictPrompt,
    task,
    beginTransfer: setPending,
    finishTransfer: (destinationUri) => pending && task.run({ ...pending, destinationUri, resolveConflict }),
    clearTransfer: () => setPending(null),
  };
}
