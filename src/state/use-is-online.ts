import { useEffect, useState } from 'react';

import { useDependencies } from './dependencies-context';

/** `null` until the first answer. */
export function useIsOnline(): boolean | null {
  const { networkStatus } = useDependencies();
  const [isOnline, setOnline] = useState<boolean | null>(null);
  useEffect(() => {
    void networkStatus.isOnline().then(setOnline);
    return networkStatus.subscribeToChanges(setOnline);
  }, [networkStatus]);
  return isOnline;
}
