import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { IncomingShare } from '@/domain/share/list-share-entries';
import { useDependencies } from '@/state/dependencies-context';
import { DEVICE_QUERY_KEY } from '@/state/query-client';
import { useServiceMutation } from '@/state/use-service-mutation';
import { navigateBack } from '@/ui/navigate-back';
import { useSnackbar } from '@/ui/snackbar';

import { useShareQueue } from './share-queue-provider';

type FinishShareRequest = { shareId: string; confirmation: string | null };

type PendingShares = {
  query: UseQueryResult<IncomingShare[]>;
  /** Consumes a saved or cancelled share. After the last one, the user returns to the sharing app. */
  finishShare: (request: FinishShareRequest) => void;
};

export function usePendingShares(): PendingShares {
  const { shareIntentSource } = useDependencies();
  const shareQueue = useShareQueue();
  const showSnackbar = useSnackbar();
  const query = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'pendingShares'],
    queryFn: () => shareQueue.listShares(),
    staleTime: 0,
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => shareIntentSource.subscribeToShares(() => void refetch()), [refetch, shareIntentSource]);

  const { run: finishShare } = useServiceMutation(
    async (_dependencies, { shareId, confirmation }: FinishShareRequest) => {
      const { hasSender } = await shareQueue.removeShare(shareId);
      if ((await shareQueue.listShares()).length > 0) {
        await refetch();
        return;
      }
      navigateBack();
      if (hasSender) {
        await shareIntentSource.returnToSender(confirmation);
      } else if (confirmation !== null) {
        showSnackbar({ text: confirmation });
      }
    },
  );
  return { query, finishShare };
}
