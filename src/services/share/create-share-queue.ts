import { saveSettings } from '@/database/settings';
import type { IncomingShare } from '@/domain/share/list-share-entries';
import type { Dependencies } from '@/ports/dependencies';

/** The shares that are neither saved nor cancelled. Unlike the queue of `ShareIntentSource`, it outlives the process. */
export type ShareQueue = {
  /** Oldest first. */
  listShares(): Promise<IncomingShare[]>;
  /** `hasSender` is false for a share from an earlier process, whose sender is no longer behind this app. */
  removeShare(shareId: string): Promise<{ hasSender: boolean }>;
};

/** `storedShares` is the `pendingShares` setting at launch. */
export function createShareQueue(
  { database, shareIntentSource }: Pick<Dependencies, 'database' | 'shareIntentSource'>,
  storedShares: readonly IncomingShare[],
): ShareQueue {
  let shares = [...storedShares];
  // Removed shares stay here, because a listing that started earlier can still return them.
  const knownIds = new Set(shares.map((share) => share.id));
  const receivedIds = new Set<string>();

  /** Best effort: on a full disk, a share must still open and close. */
  async function storeShares(): Promise<void> {
    await Promise.allSettled([saveSettings(database, { pendingShares: shares }, 'bookkeeping')]);
  }

  return {
    async listShares() {
      const receivedShares = await shareIntentSource.listPendingShares();
      receivedShares.forEach((share) => receivedIds.add(share.id));
      const newShares = receivedShares.filter((share) => !knownIds.has(share.id));
      if (newShares.length > 0) {
        newShares.forEach((share) => knownIds.add(share.id));
        shares = [...shares, ...newShares];
        await storeShares();
      }
      return shares;
    },
    async removeShare(shareId) {
      await shareIntentSource.removeShare(shareId);
      shares = shares.filter((share) => share.id !== shareId);
      await storeShares();
      return { hasSender: receivedIds.has(shareId) };
    },
  };
}
