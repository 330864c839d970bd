import type { InstalledApp } from '../installed-app';

/** Well-known apps that the preview can add as "Not installed" shortcuts to their store page. */
export const SUGGESTED_APPS: Pick<InstalledApp, 'label' | 'packageName'>[] = [
  { label: 'WhatsApp', packageName: 'com.whatsapp' },
  { label: 'Facebook', packageName: 'com.facebook.katana' },
  { label: 'YouTube', packageName: 'com.google.android.youtube' },
  { label: 'Spotify', packageName: 'com.spotify.music' },
  { label: 'SoundCloud', packageName: 'com.soundcloud.android' },
  { label: 'Google Translate', packageName: 'com.google.android.apps.translate' },
  { label: 'Microsoft Outlook', packageName: 'com.microsoft.office.outlook' },
  { label: 'Candy Crush Saga', packageName: 'com.king.candycrushsaga' },
];
