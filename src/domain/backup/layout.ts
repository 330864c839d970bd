import type { Item } from '../item';
import type { PlaylistEntry, PlaylistLink } from '../playlists/playlist-link';
import type { LayoutSettings } from '../settings';

export const LAYOUT_VERSION = 1;

/** Everything that a backup holds, apart from the app files. */
export type Layout = {
  /** When it was read from the database. */
  createdAt: number;
  /** The root included. */
  items: Item[];
  playlistLinks: PlaylistLink[];
  playlistEntries: PlaylistEntry[];
  settings: LayoutSettings;
};

/** The values that layout.json omits. */
export const ITEM_DEFAULTS = {
  originalTitle: null,
  target: '',
  profileId: null,
  iconKind: 'auto',
  iconRef: null,
  iconMotion: null,
  thumbnailRef: null,
  nameColor: null,
  source: 'manual',
  sourceRef: null,
  fileInfo: null,
  openedAt: null,
} satisfies Partial<Item>;

export function isEmbeddedIcon(value: string): boolean {
  return /^data:image\/[\w.+-]+[;,]/i.test(value);
}

/** Without the root. */
export function countLayoutItems(layout: Layout): number {
  return layout.items.length - 1;
}
