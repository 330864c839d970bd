import * as iap from 'expo-iap';

import { createEmitter } from '@/domain/create-emitter';
import { StoreUnreachableError } from '@/domain/pro-purchase';

import { createPlayProStore } from './play-pro-store';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const billing = iap as unknown as Record<keyof typeof iap, jest.Mock>;
const PURCHASE = {
  productId: 'pro_unlock',
  purchaseState: 'purchased',
  isAcknowledgedAndroid: false,
  purchaseToken: 't',
};

let purchaseEvents = createEmitter<object>();
let errorEvents = createEmitter<object>();

beforeEach(() => {
  jest.resetAllMocks();
  purchaseEvents = createEmitter();
  errorEvents = createEmitter();
  billing.getAvailablePurchases.mockResolvedValue([]);
  billing.purchaseUpdatedListener.mockImplementation((listener) => ({ remove: purchaseEvents.subscribe(listener) }));
  billing.purchaseErrorListener.mockImplementation((listener) => ({ remove: errorEvents.subscribe(listener) }));
});

test.each([
  ['no purchase', [], 'none'],
  ['another product', [{ ...PURCHASE, productId: 'other' }], 'none'],
  ['an unknown state', [{ ...PURCHASE, purchaseState: 'unknown' }], 'none'],
  ['a pending order', [{ ...PURCHASE, purchaseState: 'pending' }], 'pending'],
  ['a paid order after a pending one', [{ ...PURCHASE, purchaseState: 'pending' }, PURCHASE], 'purchased'],
])('maps %s', async (_description, purchases, expectedState) => {
  billing.getAvailablePurchases.mockResolvedValue(purchases);

  expect((await createPlayProStore().getPurchase()).state).toBe(expectedState);
});

test('reports that a purchase is acknowledged', async () => {
  billing.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: true }]);

  expect((await createPlayProStore().getPurchase()).isAcknowledged).toBe(true);
});

test.each(['initConnection', 'getAvailablePurchases'] as const)(
  'rejects a query when %s fails',
  async (functionName) => {
    billing[functionName].mockRejectedValue(new Error('billing unavailable'));

    await expect(createPlayProStore().getPurchase()).rejects.toBeInstanceOf(StoreUnreachableError);
  },
);

test.each([
  [[{ displayPrice: '4,99 €' }], '4,99 €'],
  [[], null],
])('reads the price from products=%j', async (products, expectedPrice) => {
  billing.fetchProducts.mockResolvedValue(products);

  expect(await createPlayProStore().getLocalizedPrice()).toBe(expectedPrice);
});

test('takes the result of a payment from the listener', async () => {
  billing.requestPurchase.mockImplementation(async () => void setTimeout(() => purchaseEvents.emit(PURCHASE)));

  expect(await createPlayProStore().purchaseProduct()).toEqual({
    productId: 'pro_unlock',
    state: 'purchased',
    isAcknowledged: false,
  });
});

test('resolves a cancelled payment without a purchase', async () => {
  billing.requestPurchase.mockImplementation(async () => errorEvents.emit({ code: 'user-cancelled' }));

  expect((await createPlayProStore().purchaseProduct()).state).toBe('none');
});

test('queries the purchase after already-owned', async () => {
  billing.requestPurchase.mockImplementation(async () => errorEvents.emit({ code: 'already-owned' }));
  billing.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  expect((await createPlayProStore().purchaseProduct()).state).toBe('purchased');
});

test('rejects a payment after a network error', async () => {
  billing.requestPurchase.mockRejectedValue({ code: 'network-error' });

  await expect(createPlayProStore().purchaseProduct()).rejects.toBeInstanceOf(StoreUnreachableError);
});

test('acknowledges without consuming', async () => {
  billing.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  await createPlayProStore().acknowledgePurchase();

  expect(billing.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test('notifies a subscriber until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createPlayProStore().subscribeToChanges(listener);

  purchaseEvents.emit(PURCHASE);
  unsubscribe();
  purchaseEvents.emit(PURCHASE);

  expect(listener).toHaveBeenCalledTimes(1);
});
