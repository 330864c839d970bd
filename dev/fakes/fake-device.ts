import { createByteCodec } from '@/adapters/create-byte-codec';
import type { Clock } from '@/ports/clock';

import { createFakeAppFiles } from './fake-app-files';
import { createFakeNativeByteCodec } from './fake-byte-codec';
import { createFakeDeviceStorage } from './fake-device-storage';
import { createFakeDocumentPicker } from './fake-document-picker';
import { createFakeFileStreams } from './fake-file-streams';
import { createFakeImageProcessor } from './fake-image-processor';
import { createFakeInstalledApps } from './fake-installed-apps';
import { createFakeNotificationBadges } from './fake-notification-badges';
import { createFakePlatform } from './fake-platform';
import { createFakePlaylistAuth } from './fake-playlist-auth';
import { createFakePlaylistSource } from './fake-playlist-source';
import { createFakeProStore } from './fake-pro-store';
import { createFakeShareIntentSource } from './fake-share-intent-source';
import { createFakeShortcutManager } from './fake-shortcut-manager';
import { createFakeSystemTheme } from './fake-system-theme';
import { createFakeTargetLauncher } from './fake-target-launcher';
import { createFakeUriGrants } from './fake-uri-grants';
import { createFakeWidgetManager } from './fake-widget-manager';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A fake for every device port. The preview persists the `store` of each fake that has one. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- FakeDevice is derived from this value.
export function createFakeDevice(clock: Clock) {
  const platform = createFakePlatform(clock);
  const uriGrants = createFakeUriGrants(platform);
  const deviceStorage = createFakeDeviceStorage({ ...platform, uriGrants });
  const playlistAuth = createFakePlaylistAuth(platform);
  const platformWithFakes = { ...platform, deviceStorage, uriGrants, playlistAuth };
  return {
    ...platformWithFakes,
    appFiles: createFakeAppFiles(platform),
    byteCodec: createByteCodec(createFakeNativeByteCodec()),
    documentPicker: createFakeDocumentPicker(platformWithFakes),
    fileStreams: createFakeFileStreams(platform),
    imageProcessor: createFakeImageProcessor(platform),
    installedApps: createFakeInstalledApps(platform),
    notificationBadges: createFakeNotificationBadges(platform),
    playlistSource: createFakePlaylistSource(platformWithFakes),
    proStore: createFakeProStore(platform),
    shareIntentSource: createFakeShareIntentSource(platform),
    shortcutManager: createFakeShortcutManager(platform),
    systemTheme: createFakeSystemTheme(),
    targetLauncher: createFakeTargetLauncher(platform),
    widgetManager: createFakeWidgetManager(platform),
  };
}
