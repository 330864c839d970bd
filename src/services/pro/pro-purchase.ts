import { saveSettings, selectSettings, updateSettings } from '@/database/settings';
import { StoreUnreachableError, type ProPurchase, type PurchaseState } from '@/domain/pro-purchase';
import type { Dependencies } from '@/ports/dependencies';

type PurchaseDependencies = Pick<Dependencies, 'database' | 'clock' | 'proStore'>;

/** For a call that the next purchase check repeats. */
export function ignoreUnreachableStore(error: unknown): void {
  if (!(error instanceof StoreUnreachableError)) {
    throw error;
  }
}

async function applyPurchase(
  { database, clock, proStore }: PurchaseDependencies,
  { state, isAcknowledged }: ProPurchase,
): Promise<void> {
  const isPro = state === 'purchased';
  await database.runTransaction(async (transaction) => {
    const settings = await selectSettings(transaction);
    if (settings.isPro !== isPro) {
      await updateSettings(transaction, { isPro });
    }
  });
  await saveSettings(database, { proCheckedAt: clock.getTime() }, 'bookkeeping');
  if (isPro && !isAcknowledged) {
    await proStore.acknowledgePurchase().catch(ignoreUnreachableStore);
  }
}

/** Aligns `isPro` with the store. When the store is unreachable, it rejects and the cached value stays. */
export async function checkPurchase(dependencies: PurchaseDependencies): Promise<PurchaseState> {
  const purchase = await dependencies.proStore.getPurchase();
  await applyPurchase(dependencies, purchase);
  return purchase.state;
}

/** Runs the store's payment flow. It never clears `isPro`: only `checkPurchase` does. */
export async function purchasePro(dependencies: PurchaseDependencies): Promise<PurchaseState> {
  const purchase = await dependencies.proStore.purchaseProduct();
  if (purchase.state === 'purchased') {
    await applyPurchase(dependencies, purchase);
  }
  return purchase.state;
}
