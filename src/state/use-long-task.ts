import { useEffect, useRef, useState } from 'react';

import { CancelledError } from '@/domain/errors';
import type { LongTaskOptions, Progress } from '@/domain/long-task';
import type { Dependencies } from '@/ports/dependencies';

import { useServiceMutation, type ServiceMutation, type ServiceMutationOptions } from './use-service-mutation';

const PROGRESS_INTERVAL_MS = 100;

export type LongTask<Request, Result> = ServiceMutation<Request, Result> & {
  progress: Progress | null;
  cancel: () => void;
};

/** A service mutation with progress and cancellation. Unmounting cancels it, and cancellation is not an error. */
export function useLongTask<Request = void, Result = void>(
  service: (dependencies: Dependencies, request: Request, options: LongTaskOptions) => Promise<Result>,
  options?: ServiceMutationOptions<Request, Result>,
): LongTask<Request, Result> {
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useServiceMutation((dependencies, request: Request) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(null);
    let reportedAtMs = -Infinity;
    return service(dependencies, request, {
      signal: controller.signal,
      onProgress(nextProgress) {
        if (performance.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
          reportedAtMs = performance.now();
          setProgress(nextProgress);
        }
      },
    });
  }, options);

  return {
    ...mutation,
    error: mutation.error instanceof CancelledError ? null : mutation.error,
    progress,
    cancel: () => controllerRef.current?.abort(),
  };
}
