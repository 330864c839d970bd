import type { ReactNode } from 'react';

import { useDependencies } from '@/state/dependencies-context';
import { useIsOnline } from '@/state/use-is-online';
import { Banner } from '@/ui/banner';

/** Always false in a build that plays the bundled videos. */
export function useAreVideosOffline(): boolean {
  const { configuration } = useDependencies();
  return useIsOnline() === false && configuration.helpVideoBaseUrl !== null;
}

export function OfflineBanner(): ReactNode {
  return <Banner icon="wifi-off" title="Videos need a connection." message="The written steps work offline." />;
}
