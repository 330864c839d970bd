import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { StoreUnreachableError, type PurchaseState } from '@/domain/pro-purchase';
import { checkPurchase, purchasePro } from '@/services/pro/pro-purchase';
import { useDependencies } from '@/state/dependencies-context';
import { DEVICE_QUERY_KEY } from '@/state/query-client';
import { useErrorReporter, useServiceMutation, type ServiceMutation } from '@/state/use-service-mutation';

type AttemptFailure = 'notCompleted' | 'nothingToRestore' | 'unreachable';
export type PurchaseNotice = AttemptFailure | 'pending';

export type ProUpgrade = {
  price: string | null;
  notice: PurchaseNotice | null;
  purchase: ServiceMutation<void, PurchaseState>;
  restoration: ServiceMutation<void, PurchaseState>;
};

export function useProUpgrade(): ProUpgrade {
  const { proStore } = useDependencies();
  const reportError = useErrorReporter();
  const [failure, setFailure] = useState<AttemptFailure | null>(null);
  const stateQuery = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'purchaseState'],
    queryFn: async () => (await proStore.getPurchase()).state,
    gcTime: 0,
  });
  const priceQuery = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'proPrice'],
    queryFn: () => proStore.getLocalizedPrice(),
    gcTime: 0,
  });
  const refetchState = stateQuery.refetch;
  useEffect(() => proStore.subscribeToChanges(() => void refetchState()), [proStore, refetchState]);

  function finishAttempt(state: PurchaseState, failureWithoutPurchase: AttemptFailure): void {
    setFailure(state === 'none' ? failureWithoutPurchase : null);
    void refetchState();
    void priceQuery.refetch();
  }

  function handleError(error: Error): void {
    if (error instanceof StoreUnreachableError) {
      setFailure('unreachable');
    } else {
      reportError(error);
    }
  }

  const purchase = useServiceMutation(purchasePro, {
    onSuccess: (state) => finishAttempt(state, 'notCompleted'),
    onError: handleError,
  });
  const restoration = useServiceMutation(checkPurchase, {
    onSuccess: (state) => finishAttempt(state, 'nothingToRestore'),
    onError: handleError,
  });

  const storeFailure = stateQuery.isError || priceQuery.isError ? 'unreachable' : null;
  const isPaymentPending = stateQuery.data === 'pending' && failure !== 'unreachable';
  const notice = isPaymentPending ? 'pending' : (failure ?? storeFailure);
  return { price: priceQuery.data ?? null, notice, purchase, restoration };
}
