import { router } from 'expo-router';

import type { FakeDevice } from '../fakes/fake-device';

/** Follows Android's order: the app's listeners, then the router, then leaving the app. */
export function pressSystemBack({ appLifecycle, activityLog }: FakeDevice): void {
  if (appLifecycle.pressBack()) {
    return;
  }
  if (router.canGoBack()) {
    router.back();
  } else {
    activityLog.addEntry('Left the app');
  }
}

/** Escape acts as system Back. An open sheet or dialog handles that key itself. */
export function listenForEscapeKey(device: FakeDevice): void {
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape' && document.querySelector('[aria-modal="true"]') === null) {
        pressSystemBack(device);
      }
    },
    { capture: true },
  );
}
