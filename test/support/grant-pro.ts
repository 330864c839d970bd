import type { TestDependencies } from './create-test-dependencies';
import { setSettings } from './items';

/** Sets `isPro` and the fake store's purchase, so that the purchase check at launch does not revoke it. */
export function grantPro(dependencies: TestDependencies) {
  dependencies.proStore.setPurchaseState('purchased');
  return setSettings(dependencies, { isPro: true });
}
