import type { WidgetAction } from '@/domain/home-screen/widget-snapshot';
import { LINK_SCHEME } from '@/domain/links/parse-incoming-link';
import { isAppFileReference } from '@/domain/targets/app-file-reference';

import type { FakeDevice } from './fake-device';

export type WidgetTap = { widgetId: number; action: WidgetAction; itemLink?: string };

export function createWidgetLink(widgetId: number): string {
  return `${LINK_SCHEME}://widget/${widgetId}`;
}

async function openFile(device: FakeDevice, target: string, mimeType: string | null): Promise<boolean> {
  const isStoredInApp = isAppFileReference(target);
  const isAvailable = isStoredInApp
    ? await device.appFiles.hasFile(target)
    : (await device.deviceStorage.getEntry(target)) !== null;
  const uri = isStoredInApp ? device.appFiles.getUri(target) : target;
  return isAvailable && device.targetLauncher.openFile({ uri, mimeType });
}

/** Handles a tap as the Kotlin module does. Resolves to the link that starts the app, or `null` when another app opened. */
export async function dispatchWidgetAction(
  device: FakeDevice,
  { widgetId, action, itemLink }: WidgetTap,
): Promise<string | null> {
  const getFallbackLink = (isOpened: boolean): string | null => (isOpened ? null : (itemLink ?? null));
  switch (action.kind) {
    case 'link':
      return action.url;
    case 'configure':
      return createWidgetLink(widgetId);
    case 'app':
      return getFallbackLink(await device.installedApps.launchApp(action));
    case 'url':
      return getFallbackLink(await device.targetLauncher.openUrl(action.url));
    case 'file':
      return getFallbackLink(await openFile(device, action.target, action.mimeType));
  }
}
