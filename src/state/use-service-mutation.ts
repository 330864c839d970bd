import { useMutation, useMutationState } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useRef } from 'react';

import { CancelledError, ProRequiredError } from '@/domain/errors';
import type { Dependencies } from '@/ports/dependencies';
import { useSnackbar } from '@/ui/snackbar';

import { useDependencies } from './dependencies-context';
import { getErrorMessage } from './error-messages/get-error-message';

export type ServiceMutationOptions<Request, Result> = {
  onSuccess?: (result: Result, request: Request) => void;
  /** Replaces the default handling, which shows the error's message in a snackbar. */
  onError?: (error: Error, request: Request) => void;
  /** Turns the default handling off, for a caller that renders `error` itself. */
  showsErrorInline?: boolean;
  /** What `PendingNotice` shows while a slow call runs, for an action that has no busy button or dialog. */
  pendingText?: string;
};

export type ServiceMutation<Request, Result> = {
  /** Ignored while an earlier call is pending, so a double tap runs the service once. Its identity is stable. */
  run: (request: Request) => void;
  isPending: boolean;
  result: Result | undefined;
  error: Error | null;
  reset: () => void;
};

/** Returns a function that tells the user about `error`. A Pro-locked action opens Pro Upgrade instead. */
export function useErrorReporter(): (error: unknown) => void {
  const showSnackbar = useSnackbar();
  return useCallback(
    (error) => {
      if (error instanceof ProRequiredError) {
        router.push('/pro');
      } else if (!(error instanceof CancelledError)) {
        showSnackbar({ text: getErrorMessage(error) });
      }
    },
    [showSnackbar],
  );
}

/** Connects a service to a screen. The callbacks run even when the screen has unmounted. */
export function useServiceMutation<Request = void, Result = void>(
  service: (dependencies: Dependencies, request: Request) => Promise<Result>,
  { onSuccess, onError, showsErrorInline, pendingText }: ServiceMutationOptions<Request, Result> = {},
): ServiceMutation<Request, Result> {
  const dependencies = useDependencies();
  const reportError = useErrorReporter();
  const isRunningRef = useRef(false);
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: (request: Request) => service(dependencies, request),
    meta: { pendingText },
    onSuccess,
    onError: onError ?? (showsErrorInline ? undefined : reportError),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });
  const run = useCallback(
    (request: Request) => {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        mutate(request);
      }
    },
    [mutate],
  );
  return { run, isPending, result: data, error, reset };
}

/** The `pendingText` of the oldest running mutation that has one. */
export function usePendingText(): string | undefined {
  const texts = useMutationState({ filters: { status: 'pending' }, select: (mutation) => mutation.meta?.pendingText });
  return texts.find((text) => typeof text === 'string');
}
