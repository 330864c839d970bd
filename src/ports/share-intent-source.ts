import type { IncomingShare } from '@/domain/share/list-share-entries';

/** Content that other apps shared. A share is pending from its arrival until `removeShare`, and never again. */
export interface ShareIntentSource {
  /** Oldest first, the one that launched the app included. */
  listPendingShares(): Promise<IncomingShare[]>;
  removeShare(shareId: string): Promise<void>;
  /** Calls `listener` after each arrival. */
  subscribeToShares(listener: () => void): () => void;
  /** Moves this app behind the sharing app, and shows `confirmation` over it. */
  returnToSender(confirmation: string | null): Promise<void>;
}
