import type { FolderStyle } from '@/domain/folder-style';
import type { ItemDraft } from '@/domain/item';

import { getLastSegment } from '../fakes/get-last-segment';

export type SampleNode = { draft: ItemDraft; style?: Partial<FolderStyle>; children?: SampleNode[] };

function createFolder(name: string, children: SampleNode[], style?: Partial<FolderStyle>): SampleNode {
  return { draft: { type: 'folder', name }, style, children };
}

function createApps(packagesByName: Record<string, string>): SampleNode[] {
  return Object.entries(packagesByName).map(([name, target]) => ({ draft: { type: 'app', name, target } }));
}

function createLink(name: string, target: string): SampleNode {
  return { draft: { type: 'bookmark', name, target } };
}

function createVideo(name: string, target: string): SampleNode {
  return { draft: { type: 'video', name, target } };
}

function createDocument(name: string, relativePath: string, sizeBytes: number): SampleNode {
  const displayName = getLastSegment(relativePath);
  const target = encodeURI(`file:///storage/emulated/0/${relativePath}`);
  return {
    draft: { type: 'document', name, target, fileInfo: { displayName, relativePath, sizeBytes, mimeType: null } },
  };
}

export const SAMPLE_LAYOUT: SampleNode[] = [
  createFolder(
    'Social',
    createApps({
      WhatsApp: 'com.whatsapp',
      Instagram: 'com.instagram.android',
      Signal: 'org.thoughtcrime.securesms',
      Reddit: 'com.reddit.frontpage',
      Discord: 'com.discord',
      Pinterest: 'com.pinterest',
      Mastodon: 'org.joinmastodon.android',
    }),
  ),
  createFolder('Media', [
    ...createApps({
      Spotify: 'com.spotify.music',
      YouTube: 'com.google.android.youtube',
      Netflix: 'com.netflix.mediaclient',
      Twitch: 'tv.twitch.android.app',
      VLC: 'org.videolan.vlc',
    }),
    createLink('Films to watch', 'https://letterboxd.com/films/popular/'),
    createLink('Radio Garden', 'https://radio.garden/'),
  ]),
  createFolder('Work', [
    ...createApps({ Gmail: 'com.google.android.gm' }),
    createDocument('Contract', 'Documents/Contract.pdf', 284_000),
    ...createApps({ Figma: 'com.figma.mirror' }),
    createDocument('Timesheet', 'Documents/Timesheet.xlsx', 38_000),
    ...createApps({ Todoist: 'com.todoist', Notion: 'notion.id', GitHub: 'com.github.android' }),
    createLink('MDN Web Docs', 'https://developer.mozilla.org/'),
    createLink('Material Design', 'https://m3.material.io/'),
  ]),
  createFolder('Travel', [
    ...createApps({ 'Booking.com': 'com.booking', Uber: 'com.ubercab', Maps: 'com.google.android.apps.maps' }),
    createLink('Train routes in Europe', 'https://www.seat61.com/'),
    createFolder(
      'Lisbon trip',
      [
        createFolder('Day trips', [
          createLink('Sintra palaces', 'https://www.parquesdesintra.pt/en/'),
          createLink('Cabo da Roca', 'geo:38.7804,-9.4989'),
          createLink('Trains to Cascais', 'https://www.cp.pt/'),
        ]),
        ...createApps({ Airbnb: 'com.airbnb.android' }),
        createDocument('Boarding passes', 'Download/Boarding passes.pdf', 412_000),
        createLink('Miradouro da Graça', 'geo:38.7163,-9.1314'),
        createLink('Tram 28 route and times', 'https://www.carris.pt/'),
        createVideo('Lisbon in three days', 'lisbon3days'),
        createLink("What's on this week", 'https://www.visitlisboa.com/en/events'),
        createDocument('Packing list', 'Documents/Packing list.docx', 21_000),
      ],
      { viewMode: 'list', folderColor: '#d49a3a', backgroundKind: 'animated', animationId: 'dusk' },
    ),
  ]),
  createFolder('Recipes', [
    createVideo('Sourdough at home', 'sourdough01'),
    createLink('Shakshuka', 'https://www.seriouseats.com/shakshuka'),
    createVideo('Knife skills', 'knifeskill1'),
    createLink('Lentil dal', 'https://www.bbcgoodfood.com/recipes/lentil-dal'),
    createLink('Crème brûlée', 'https://www.marmiton.org/recettes/creme-brulee'),
    createLink('Café-style pancakes', 'https://www.recipetineats.com/pancakes/'),
  ]),
  createFolder(
    'Tools',
    createApps({
      Bitwarden: 'com.x8bit.bitwarden',
      Drive: 'com.google.android.apps.docs',
      Firefox: 'org.mozilla.firefox',
      Dropbox: 'com.dropbox.android',
      Calendar: 'com.google.android.calendar',
      Clock: 'com.google.android.deskclock',
    }),
  ),
  ...createApps({ Telegram: 'org.telegram.messenger', Duolingo: 'com.duolingo' }),
  createDocument('Lease 2027', 'Documents/Lease 2027.pdf', 1_240_000),
  createLink('Bus times', 'https://bustimes.org/'),
  createVideo('Pasta basics', 'abc123XYZ00'),
  createLink('Dentist on Elm Street', 'geo:0,0?q=Elm+Street+dentist'),
  createDocument('Budget', 'Documents/Budget.xlsx', 56_000),
  { draft: { type: 'app', name: 'Strava', target: 'com.strava', isInstalled: false } },
];
