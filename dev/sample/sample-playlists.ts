import type { PlaylistItem } from '@/domain/playlists/playlist';

export type FakePlaylist = { id: string; title: string; items: PlaylistItem[] };

/** An available video whose entry id, video id and thumbnail derive from `videoNumber`. */
export function createPlaylistItem(videoNumber: number, title = `Video ${videoNumber}`): PlaylistItem {
  const videoId = `video${String(videoNumber).padStart(6, '0')}`;
  const thumbnailUrl = `https://thumbnails.example/${videoId}`;
  return { entryId: `entry-${videoNumber}`, videoId, title, thumbnailUrl, isAvailable: true };
}

/** "Video 1" to "Video <count>". */
export function createPlaylistItems(count: number): PlaylistItem[] {
  return Array.from({ length: count }, (_, index) => createPlaylistItem(index + 1));
}

/** What YouTube lists for `item` once its video is private. */
export function markAsPrivate(item: PlaylistItem): PlaylistItem {
  return { ...item, title: 'Private video', thumbnailUrl: null, isAvailable: false };
}

function createItems(firstVideoNumber: number, titles: string[]): PlaylistItem[] {
  return titles.map((title, index) => createPlaylistItem(firstVideoNumber + index, title));
}

export const SAMPLE_PLAYLISTS: FakePlaylist[] = [
  {
    id: 'cooking',
    title: 'Weeknight cooking',
    items: createItems(1_000, [
      'Pasta basics',
      'One-pan chicken',
      'Fried rice in ten minutes',
      'Miso soup',
      'Flatbread without yeast',
      'Roast vegetables',
      'Three quick sauces',
      'Apple crumble',
    ]),
  },
  {
    id: 'guitar',
    title: 'Guitar lessons',
    items: [
      ...createItems(2_000, ['First chords', 'Strumming patterns', 'Barre chords', 'Fingerpicking']),
      markAsPrivate(createPlaylistItem(2_004)),
    ],
  },
  {
    id: 'yoga',
    title: 'Morning yoga',
    items: createItems(
      3_000,
      Array.from({ length: 120 }, (_, index) => `Morning yoga, day ${index + 1}`),
    ),
  },
  {
    id: 'talks',
    title: 'Conference talks to watch on the long train ride from Lisbon to Porto',
    items: createItems(4_000, ['How bridges stay up', 'A short history of maps', 'Designing for one hand']),
  },
];
