import type { ByteCodec } from '@/domain/zip/byte-codec';

import type { AppFiles } from './app-files';
import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { DeviceStorage } from './device-storage';
import type { DocumentPicker } from './document-picker';
import type { FileStreams } from './file-streams';
import type { IdGenerator } from './id-generator';
import type { ImageProcessor } from './image-processor';
import type { InstalledApps } from './installed-apps';
import type { NetworkStatus } from './network-status';
import type { NotificationBadges } from './notification-badges';
import type { PlaylistAuth } from './playlist-auth';
import type { PlaylistSource } from './playlist-source';
import type { ProStore } from './pro-store';
import type { ShareIntentSource } from './share-intent-source';
import type { ShortcutManager } from './shortcut-manager';
import type { SqlDatabase } from './sql-database';
import type { SystemTheme } from './system-theme';
import type { TargetLauncher } from './target-launcher';
import type { UriGrants } from './uri-grants';
import type { WidgetManager } from './widget-manager';

type AppConfiguration = {
  version: string;
  /** `null` plays the bundled help videos. */
  helpVideoBaseUrl: string | null;
  /** The wallpaper's accent color on Android 12 and later. */
  wallpaperColor: string | null;
};

/** Everything that an entry point hands to the app. */
export type Dependencies = {
  appFiles: AppFiles;
  appLifecycle: AppLifecycle;
  byteCodec: ByteCodec;
  clock: Clock;
  configuration: AppConfiguration;
  database: SqlDatabase;
  deviceStorage: DeviceStorage;
  documentPicker: DocumentPicker;
  fileStreams: FileStreams;
  idGenerator: IdGenerator;
  imageProcessor: ImageProcessor;
  installedApps: InstalledApps;
  networkStatus: NetworkStatus;
  notificationBadges: NotificationBadges;
  playlistAuth: PlaylistAuth;
  playlistSource: PlaylistSource;
  proStore: ProStore;
  shareIntentSource: ShareIntentSource;
  shortcutManager: ShortcutManager;
  systemTheme: SystemTheme;
  targetLauncher: TargetLauncher;
  uriGrants: UriGrants;
  widgetManager: WidgetManager;
};
