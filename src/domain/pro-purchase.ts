export const PRO_PRODUCT_ID = 'pro_unlock';

/** `pending`: the order exists but is not paid yet, as with cash or a bank transfer. It grants nothing. */
export type PurchaseState = 'none' | 'pending' | 'purchased';

export type ProPurchase = { productId: typeof PRO_PRODUCT_ID; state: PurchaseState; isAcknowledged: boolean };

export const NO_PURCHASE: ProPurchase = { productId: PRO_PRODUCT_ID, state: 'none', isAcknowledged: false };

export class StoreUnreachableError extends Error {
  constructor(operation: string, options?: ErrorOptions) {
    super(`billing operation=${operation} failed`, options);
  }
}
