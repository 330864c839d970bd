import type { ReactNode } from 'react';

import type { Dependencies } from '@/ports/dependencies';
import { useServiceMutation } from '@/state/use-service-mutation';
import { Banner } from '@/ui/banner';

import type { AccessProblem } from './use-badge-setup';

function openAppInfo({ notificationBadges }: Dependencies): Promise<void> {
  return notificationBadges.openAppInfo();
}

/** Says why badges do not show. */
export function AccessNotice({ problem }: { problem: AccessProblem }): ReactNode {
  const appInfoLaunch = useServiceMutation(openAppInfo);
  switch (problem) {
    case 'revoked':
      return (
        <Banner
          isError
          icon="bell-off-outline"
          title="Notification access was turned off"
          message="Badges stay hidden until you allow it again."
        />
      );
    case 'refused':
      return (
        <Banner
          icon="shield-key-outline"
          title="Did Android say “Restricted setting”?"
          message="That happens to apps from outside an app store. Open app info, tap the three dots, choose “Allow restricted settings”, then try again."
          action={{ label: 'Open app info', onPress: () => appInfoLaunch.run() }}
        />
      );
    case 'unavailable':
      return (
        <Banner
          isError
          icon="bell-cancel-outline"
          title="Badges aren't available on this phone"
          message="Its version of Android has no notification access for apps."
        />
      );
  }
}
