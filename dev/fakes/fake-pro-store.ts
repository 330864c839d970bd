import { createStore, type StoreApi } from 'zustand/vanilla';

import { NO_PURCHASE, StoreUnreachableError, type ProPurchase, type PurchaseState } from '@/domain/pro-purchase';
import type { ProStore } from '@/ports/pro-store';

import type { FakePlatform } from './fake-platform';

export const PAYMENT_RESULTS = ['purchased', 'pending', 'declined'] as const;
type PaymentResult = (typeof PAYMENT_RESULTS)[number];

type FakeProStoreState = { purchase: ProPurchase; paymentResult: PaymentResult; isReachable: boolean };

export type FakeProStore = ProStore & {
  store: StoreApi<FakeProStoreState>;
  /** Changes the account outside the app: a purchase on another phone, a completed payment or a refund. */
  setPurchaseState(state: PurchaseState): void;
  /** Sets how the payment sheet ends. */
  setPaymentResult(paymentResult: PaymentResult): void;
  /** The store is also unreachable while the fake phone is offline. */
  setReachable(isReachable: boolean): void;
};

export function createFakeProStore({ networkStatus }: FakePlatform): FakeProStore {
  const store = createStore<FakeProStoreState>(() => ({
    purchase: NO_PURCHASE,
    paymentResult: 'purchased',
    isReachable: true,
  }));

  async function assertReachable(operation: string): Promise<void> {
    if (!store.getState().isReachable || !(await networkStatus.isOnline())) {
      throw new StoreUnreachableError(operation);
    }
  }

  function setPurchaseState(state: PurchaseState): void {
    store.setState({ purchase: { ...NO_PURCHASE, state } });
  }

  return {
    store,
    setPurchaseState,
    setPaymentResult: (paymentResult) => store.setState({ paymentResult }),
    setReachable: (isReachable) => store.setState({ isReachable }),
    async getPurchase() {
      await assertReachable('getPurchase');
      return store.getState().purchase;
    },
    async getLocalizedPrice() {
      await assertReachable('getLocalizedPrice');
      return '$4.99';
    },
    async purchaseProduct() {
      await assertReachable('purchaseProduct');
      const { purchase, paymentResult } = store.getState();
      if (purchase.state === 'none' && paymentResult !== 'declined') {
        setPurchaseState(paymentResult);
      }
      return store.getState().purchase;
    },
    async acknowledgePurchase() {
      await assertReachable('acknowledgePurchase');
      store.setState(({ purchase }) => ({ purchase: { ...purchase, isAcknowledged: true } }));
    },
    subscribeToChanges: (listener) =>
      store.subscribe((current, previous) => {
        if (current.purchase.state !== previous.purchase.state) {
          listener();
        }
      }),
  };
}
