import type { InstalledApp } from '@/domain/installed-app';

/** An app for the fake phone. Omitted fields mean the personal profile, no category and internal storage. */
export type SampleApp = Pick<InstalledApp, 'label' | 'packageName'> &
  Partial<InstalledApp> & { isOnMemoryCard?: boolean };

const WORK_PROFILE_ID = '10';

/** As on a real phone, most apps declare no category. Jira exists only in the work profile. */
export const PREINSTALLED_APPS: SampleApp[] = [
  { label: 'WhatsApp', packageName: 'com.whatsapp', category: 'social' },
  { label: 'Instagram', packageName: 'com.instagram.android', category: 'social' },
  { label: 'Signal', packageName: 'org.thoughtcrime.securesms' },
  { label: 'Reddit', packageName: 'com.reddit.frontpage' },
  { label: 'Discord', packageName: 'com.discord' },
  { label: 'Pinterest', packageName: 'com.pinterest' },
  { label: 'Mastodon', packageName: 'org.joinmastodon.android' },
  { label: 'Telegram', packageName: 'org.telegram.messenger' },
  { label: 'Messages', packageName: 'com.google.android.apps.messaging' },
  { label: 'Spotify', packageName: 'com.spotify.music', category: 'audio' },
  { label: 'YouTube', packageName: 'com.google.android.youtube', category: 'video' },
  { label: 'Netflix', packageName: 'com.netflix.mediaclient' },
  { label: 'Twitch', packageName: 'tv.twitch.android.app' },
  { label: 'VLC', packageName: 'org.videolan.vlc' },
  { label: 'Photos', packageName: 'com.google.android.apps.photos', category: 'image' },
  { label: 'Shazam', packageName: 'com.shazam.android' },
  { label: 'Pocket Casts', packageName: 'au.com.shiftyjelly.pocketcasts' },
  { label: 'Gmail', packageName: 'com.google.android.gm', category: 'productivity' },
  { label: 'Figma', packageName: 'com.figma.mirror' },
  { label: 'Todoist', packageName: 'com.todoist' },
  { label: 'Notion', packageName: 'notion.id' },
  { label: 'GitHub', packageName: 'com.github.android' },
  { label: 'Drive', packageName: 'com.google.android.apps.docs', category: 'productivity' },
  { label: 'Dropbox', packageName: 'com.dropbox.android' },
  { label: 'Calendar', packageName: 'com.google.android.calendar' },
  { label: 'Keep Notes', packageName: 'com.google.android.keep' },
  { label: 'Clock', packageName: 'com.google.android.deskclock' },
  { label: 'Calculator', packageName: 'com.google.android.calculator' },
  { label: 'Bitwarden', packageName: 'com.x8bit.bitwarden' },
  { label: 'Firefox', packageName: 'org.mozilla.firefox' },
  { label: 'Chrome', packageName: 'com.android.chrome' },
  { label: 'Play Store', packageName: 'com.android.vending' },
  { label: 'Translate', packageName: 'com.google.android.apps.translate' },
  { label: 'Booking.com', packageName: 'com.booking' },
  { label: 'Uber', packageName: 'com.ubercab' },
  { label: 'Maps', packageName: 'com.google.android.apps.maps', category: 'maps' },
  { label: 'Airbnb', packageName: 'com.airbnb.android' },
  { label: 'Organic Maps', packageName: 'app.organicmaps', isOnMemoryCard: true },
  { label: 'PayPal', packageName: 'com.paypal.android.p2pmobile' },
  { label: 'Revolut', packageName: 'com.revolut.revolut' },
  { label: 'Wise', packageName: 'com.transferwise.android' },
  { label: 'eBay', packageName: 'com.ebay.mobile' },
  { label: 'Etsy', packageName: 'com.etsy.android' },
  { label: 'Vinted', packageName: 'fr.vinted' },
  { label: 'The Guardian', packageName: 'com.guardian', category: 'news' },
  { label: 'Feedly', packageName: 'com.devhd.feedly' },
  { label: 'Deliveroo', packageName: 'com.deliveroo.orderapp' },
  { label: 'Fitbit', packageName: 'com.fitbit.FitbitMobile' },
  { label: 'Headspace', packageName: 'com.getsomeheadspace.android' },
  { label: 'Duolingo', packageName: 'com.duolingo' },
  { label: 'Wikipedia', packageName: 'org.wikipedia' },
  { label: 'Khan Academy', packageName: 'org.khanacademy.android' },
  { label: 'Lichess', packageName: 'org.lichess.mobileapp', category: 'game' },
  { label: 'Chess.com', packageName: 'com.chess', category: 'game' },
  { label: 'Roblox', packageName: 'com.roblox.client', category: 'game' },
  { label: 'Gmail', packageName: 'com.google.android.gm', category: 'productivity', profileId: WORK_PROFILE_ID },
  { label: 'Calendar', packageName: 'com.google.android.calendar', profileId: WORK_PROFILE_ID },
  { label: 'Drive', packageName: 'com.google.android.apps.docs', category: 'productivity', profileId: WORK_PROFILE_ID },
  { label: 'Jira', packageName: 'com.atlassian.android.jira.core', profileId: WORK_PROFILE_ID },
];

/** The fake phone once had this app, and the sample layout still has its shortcut. */
export const UNINSTALLED_APP: SampleApp = { label: 'Strava', packageName: 'com.strava' };

/** Further apps that the simulator can install. */
export const INSTALLABLE_APPS: SampleApp[] = [
  UNINSTALLED_APP,
  { label: 'Bluesky', packageName: 'xyz.blueskyweb.app' },
  { label: 'TikTok', packageName: 'com.zhiliaoapp.musically', category: 'social' },
  { label: 'SoundCloud', packageName: 'com.soundcloud.android', category: 'audio' },
  { label: 'Audible', packageName: 'com.audible.application' },
  { label: 'Obsidian', packageName: 'md.obsidian' },
  { label: 'Trello', packageName: 'com.trello' },
  { label: 'Tripadvisor', packageName: 'com.tripadvisor.tripadvisor' },
  { label: 'Ryanair', packageName: 'com.ryanair.cheapflights' },
  { label: 'N26', packageName: 'de.number26.android' },
  { label: 'AliExpress', packageName: 'com.alibaba.aliexpresshd' },
  { label: 'Uber Eats', packageName: 'com.ubercab.eats' },
  { label: 'Trello', packageName: 'com.trello', profileId: WORK_PROFILE_ID },
];
