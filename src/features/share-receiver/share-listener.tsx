import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useDependencies } from '@/state/dependencies-context';
import { useErrorReporter } from '@/state/use-service-mutation';

import { useShareQueue } from './share-queue-provider';

const SHARE_PATH = '/share';

/** Opens the Share Receiver whenever a share is pending and another screen is on top. */
export function ShareListener(): null {
  const { shareIntentSource } = useDependencies();
  const shareQueue = useShareQueue();
  const reportError = useErrorReporter();
  const pathname = usePathname();

  useEffect(() => {
    if (pathname === SHARE_PATH) {
      return;
    }
    let isListening = true;
    async function openPendingShare(): Promise<void> {
      const shares = await shareQueue.listShares();
      if (isListening && shares.length > 0) {
        isListening = false;
        // A receiver that another screen has covered moves to the top, instead of opening twice.
        router.push(SHARE_PATH, { dangerouslySingular: true });
      }
    }
    const unsubscribe = shareIntentSource.subscribeToShares(() => void openPendingShare().catch(reportError));
    openPendingShare().catch(reportError);
    return () => {
      isListening = false;
      unsubscribe();
    };
  }, [pathname, reportError, shareIntentSource, shareQueue]);

  return null;
}
