import { useState, type ReactNode } from 'react';

import { createShareQueue, type ShareQueue } from '@/services/share/create-share-queue';
import { createRequiredContext } from '@/state/create-required-context';
import { useDependencies } from '@/state/dependencies-context';
import { useSetting } from '@/state/use-settings';

const [ShareQueueContext, useShareQueue] = createRequiredContext<ShareQueue>('ShareQueue');

export { useShareQueue };

export function ShareQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const storedShares = useSetting('pendingShares');
  const [shareQueue] = useState(() => createShareQueue(dependencies, storedShares));
  return <ShareQueueContext value={shareQueue}>{children}</ShareQueueContext>;
}
