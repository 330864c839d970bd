import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.homeorganizer';

// The widget draws glyphs and monograms without JavaScript, so it needs these as Android assets.
const WIDGET_FONT_PATHS = [
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
  './node_modules/@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf',
];

const config: ExpoConfig = {
  name: 'Home Screen Organizer',
  slug: 'home-screen-organizer',
  version,
  platforms: ['android'],
  // The second scheme receives the OAuth redirect.
  scheme: ['homeorganizer', APPLICATION_ID],
  userInterfaceStyle: 'automatic',
  icon: './assets/launcher/icon.png',
  updates: { enabled: false },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    // With the predictive gesture, Android 13 to 15 would not pass Back to React Native.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/launcher/foreground.png',
      monochromeImage: './assets/launcher/monochrome.png',
      backgroundColor: '#4156c6',
    },
    // Libraries declare these for features that the app does not use. docs/permissions.md lists them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    intentFilters: ['SEND', 'SEND_MULTIPLE'].map((action) => ({
      action,
      category: ['DEFAULT'],
      data: [{ mimeType: '*/*' }],
    })),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-font', { fonts: WIDGET_FONT_PATHS }],
    [
      'expo-splash-screen',
      {
        image: './assets/launcher/splash.png',
        imageWidth: 160,
        backgroundColor: '#f1effa',
        dark: { backgroundColor: '#12131b' },
      },
    ],
    'expo-iap',
    './plugins/with-left-to-right-layout.js',
    './plugins/with-local-data-rules.js',
    './plugins/with-manifest-overrides.js',
    './plugins/with-restored-intent-flag.js',
  ],
};

export default config;
