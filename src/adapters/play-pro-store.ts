import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';

import { NO_PURCHASE, PRO_PRODUCT_ID, StoreUnreachableError, type ProPurchase } from '@/domain/pro-purchase';
import type { ProStore } from '@/ports/pro-store';

/** Play holds an order already, so a query tells its state. */
const EXISTING_ORDER_CODES = new Set<unknown>([
  ErrorCode.AlreadyOwned,
  ErrorCode.DeferredPayment,
  ErrorCode.DuplicatePurchase,
  ErrorCode.Pending,
]);

const CONNECTION_ERROR_CODES = new Set<unknown>([
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceTimeout,
]);

function convertPurchase(purchase: Purchase | undefined): ProPurchase {
  if (purchase === undefined || purchase.purchaseState === 'unknown') {
    return NO_PURCHASE;
  }
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
  return { productId: PRO_PRODUCT_ID, state: purchase.purchaseState, isAcknowledged };
}

/** Play can drop the connection at any time, and `initConnection` reuses one that is still open. */
async function callStore<Result>(operation: string, call: () => Promise<Result>): Promise<Result> {
  try {
    await initConnection();
    return await call();
  } catch (error) {
    throw new StoreUnreachableError(operation, { cause: error });
  }
}

async function queryPurchase(): Promise<Purchase | undefined> {
  const purchases = (await getAvailablePurchases()).filter(({ productId }) => productId === PRO_PRODUCT_ID);
  return purchases.find(({ purchaseState }) => purchaseState === 'purchased') ?? purchases[0];
}

/** The outcome arrives through the listeners, not as the result of `requestPurchase`. */
async function runPaymentFlow(): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      subscriptions.push(purchaseUpdatedListener(resolve), purchaseErrorListener(reject));
      requestPurchase({ type: 'in-app', request: { google: { skus: [PRO_PRODUCT_ID] } } }).catch(reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

async function requestPayment(): Promise<Purchase | undefined> {
  try {
    return await runPaymentFlow();
  } catch (error) {
    const { code } = error as { code?: unknown };
    if (CONNECTION_ERROR_CODES.has(code)) {
      throw error;
    }
    return EXISTING_ORDER_CODES.has(code) ? queryPurchase() : undefined;
  }
}

export function createPlayProStore(): ProStore {
  return {
    getPurchase: async () => convertPurchase(await callStore('getPurchase', queryPurchase)),
    purchaseProduct: async () => convertPurchase(await callStore('purchaseProduct', requestPayment)),
    getLocalizedPrice: () =>
      callStore('getLocalizedPrice', async () => {
        const products = await fetchProducts({ type: 'in-app', skus: [PRO_PRODUCT_ID] });
        // Play lists a product that it does not offer with an empty price.
        return products?.[0]?.displayPrice || null;
      }),
    acknowledgePurchase: () =>
      callStore('acknowledgePurchase', async () => {
        const purchase = await queryPurchase();
        if (purchase?.purchaseState === 'purchased') {
          await finishTransaction({ purchase, isConsumable: false });
        }
      }),
    subscribeToChanges(listener) {
      const subscription = purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
