import { CancelledError } from '@/domain/errors';
import { throwIfCancelled } from '@/domain/long-task';

/** Lets Cancel take effect at once instead of after the request timeout. The result of `request` is then discarded. */
export function rejectOnCancel<Result>(
  signal: AbortSignal | undefined,
  request: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const handleAbort = (): void => reject(new CancelledError());
    signal?.addEventListener('abort', handleAbort);
    request()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
