import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createAndroidAppLifecycle } from '@/adapters/android-app-lifecycle';
import { createAndroidByteCodec } from '@/adapters/android-byte-codec';
import { createAndroidDeviceStorage } from '@/adapters/android-device-storage';
import { createAndroidDocumentPicker } from '@/adapters/android-document-picker';
import { createAndroidFilePorts } from '@/adapters/android-file-ports';
import { createAndroidInstalledApps } from '@/adapters/android-installed-apps';
import { createAndroidNotificationBadges } from '@/adapters/android-notification-badges';
import { createAndroidShareIntentSource } from '@/adapters/android-share-intent-source';
import { createAndroidShortcutManager } from '@/adapters/android-shortcut-manager';
import { createAndroidSystemTheme } from '@/adapters/android-system-theme';
import { createAndroidTargetLauncher } from '@/adapters/android-target-launcher';
import { createAndroidUriGrants } from '@/adapters/android-uri-grants';
import { getWallpaperColor } from '@/adapters/android-wallpaper-color';
import { createAndroidWidgetManager } from '@/adapters/android-widget-manager';
import { createExpoImageProcessor } from '@/adapters/expo-image-processor';
import { createExpoNetworkStatus } from '@/adapters/expo-network-status';
import { createExpoSqlDatabase } from '@/adapters/expo-sql-database';
import { createPlayProStore } from '@/adapters/play-pro-store';
import { RANDOM_ID_GENERATOR } from '@/adapters/random-id-generator';
import { scheduleIdleTask } from '@/adapters/schedule-idle-task';
import { SYSTEM_CLOCK } from '@/adapters/system-clock';
import { createGooglePlaylistAuth } from '@/adapters/youtube/google-playlist-auth';
import { createYouTubePlaylistSource } from '@/adapters/youtube/youtube-playlist-source';
import { AppRoot } from '@/app-root';
import { setTaskScheduler } from '@/domain/long-task';
import type { Dependencies } from '@/ports/dependencies';

import { version } from './package.json';

const playlistAuth = createGooglePlaylistAuth(process.env.EXPO_PUBLIC_GOOGLE_OAUTH_CLIENT_ID || null);

const dependencies: Dependencies = {
  ...createAndroidFilePorts(),
  appLifecycle: createAndroidAppLifecycle(),
  byteCodec: createAndroidByteCodec(),
  clock: SYSTEM_CLOCK,
  configuration: {
    version,
    helpVideoBaseUrl: process.env.EXPO_PUBLIC_HELP_VIDEO_BASE_URL || null,
    // Notification access keeps the process alive for days, across changes of wallpaper.
    get wallpaperColor() {
      return getWallpaperColor();
    },
  },
  database: createExpoSqlDatabase(),
  deviceStorage: createAndroidDeviceStorage(),
  documentPicker: createAndroidDocumentPicker(),
  idGenerator: RANDOM_ID_GENERATOR,
  imageProcessor: createExpoImageProcessor(),
  installedApps: createAndroidInstalledApps(),
  networkStatus: createExpoNetworkStatus(),
  notificationBadges: createAndroidNotificationBadges(),
  playlistAuth,
  playlistSource: createYouTubePlaylistSource(playlistAuth),
  proStore: createPlayProStore(),
  shareIntentSource: createAndroidShareIntentSource(),
  shortcutManager: createAndroidShortcutManager(),
  systemTheme: createAndroidSystemTheme(),
  targetLauncher: createAndroidTargetLauncher(),
  uriGrants: createAndroidUriGrants(),
  widgetManager: createAndroidWidgetManager(),
};

setTaskScheduler(scheduleIdleTask);
void preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { dependencies }));
