import type { ProPurchase } from '@/domain/pro-purchase';

/** The store's one-time product. Every call rejects with `StoreUnreachableError` when the store gives no answer. */
export interface ProStore {
  getPurchase(): Promise<ProPurchase>;
  /** `null` when the store does not offer the product to this account. */
  getLocalizedPrice(): Promise<string | null>;
  /** Shows the store's payment sheet. A cancelled or declined payment resolves with `state` `none`. */
  purchaseProduct(): Promise<ProPurchase>;
  /** The store refunds a purchase that is not acknowledged within three days. */
  acknowledgePurchase(): Promise<void>;
  /** Calls `listener` when a purchase changes while this process runs. */
  subscribeToChanges(listener: () => void): () => void;
}
