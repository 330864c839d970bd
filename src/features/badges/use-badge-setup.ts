import { useEffect, useEffectEvent } from 'react';

import type { Dependencies } from '@/ports/dependencies';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useSetting, useUpdateSettings } from '@/state/use-settings';

/**
 * `revoked`: badges are enabled, but the access is gone. `refused`: the user came back from the system page without
 * granting it. `unavailable`: the phone has no such page.
 */
export type AccessProblem = 'revoked' | 'refused' | 'unavailable';

export type BadgeSetup = {
  problem: AccessProblem | null;
  badgesEnabled: boolean;
  setBadgesEnabled: (badgesEnabled: boolean) => void;
  /** Opens the system page. Badges turn on if the user comes back with the access. */
  requestAccess: () => void;
  /** Opens the same page and changes no setting. */
  manageAccess: () => void;
};

function openAccessSettings({ notificationBadges }: Dependencies): Promise<boolean> {
  return notificationBadges.openAccessSettings();
}

export function useBadgeSetup(hasAccess: boolean): BadgeSetup {
  const badgesEnabled = useSetting('badgesEnabled');
  const updateSettings = useUpdateSettings();
  const { run: requestAccess, result: isPageOpened, reset } = useServiceMutation(openAccessSettings);
  const { run: manageAccess } = useServiceMutation(openAccessSettings);
  const isRequested = isPageOpened !== undefined;

  const finishRequest = useEffectEvent(() => {
    updateSettings({ badgesEnabled: true });
    reset();
  });
  useEffect(() => {
    if (isRequested && hasAccess) {
      finishRequest();
    }
  }, [isRequested, hasAccess]);

  function getProblem(): AccessProblem | null {
    if (hasAccess) {
      return null;
    }
    if (isRequested) {
      return isPageOpened ? 'refused' : 'unavailable';
    }
    return badgesEnabled ? 'revoked' : null;
  }

  return {
    problem: getProblem(),
    badgesEnabled,
    setBadgesEnabled: (isEnabled) => updateSettings({ badgesEnabled: isEnabled }),
    requestAccess,
    manageAccess,
  };
}
