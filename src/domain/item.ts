import type { FolderStyle } from './folder-style';

export const ROOT_FOLDER_ID = '00000000-0000-4000-8000-000000000000';

export const ITEM_TYPES = ['folder', 'app', 'bookmark', 'document', 'file', 'video', 'shared'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];
export type ShortcutType = Exclude<ItemType, 'folder'>;

export const ITEM_SOURCES = ['manual', 'appScan', 'browser', 'playlist', 'share', 'ai'] as const;
export type ItemSource = (typeof ITEM_SOURCES)[number];

export const ICON_KINDS = ['auto', 'image', 'glyph', 'app'] as const;
type IconKind = (typeof ICON_KINDS)[number];

/** What was known about a document or file when its shortcut was created. Relink matches on it. */
export type FileInfo = {
  displayName: string;
  sizeBytes: number | null;
  mimeType: string | null;
  /** Path below the volume root, file name included. */
  relativePath: string | null;
};

/** A folder or shortcut. Timestamps are epoch milliseconds and colors are `#rrggbb`. */
export type Item = {
  id: string;
  /** `null` only for the root folder. */
  parentId: string | null;
  type: ItemType;
  name: string;
  /** The untruncated title, when `name` is a truncation of it. */
  originalTitle: string | null;
  /** Package name, URL, URI, video id or app file reference, according to `type`. Empty for a folder. */
  target: string;
  /** The Android profile of an app shortcut, or `null` for the personal profile. */
  profileId: string | null;
  iconKind: IconKind;
  /** App file reference (`image`), glyph name (`glyph`) or package name (`app`). */
  iconRef: string | null;
  /** Motion preset of a glyph icon. */
  iconMotion: string | null;
  /** The `data:image/…` icon that a bookmarks file supplied. */
  embeddedIcon: string | null;
  /** App file reference of a synced video's thumbnail. */
  thumbnailRef: string | null;
  nameColor: string | null;
  sortIndex: number;
  source: ItemSource;
  sourceRef: string | null;
  /** `null` unless `type` is `app`. */
  isInstalled: boolean | null;
  fileInfo: FileInfo | null;
  /** `null` unless `type` is `folder`. */
  folderStyle: FolderStyle | null;
  createdAt: number;
  updatedAt: number;
  openedAt: number | null;
};

/** The fields that a caller chooses for a new item. */
export type ItemDraft = Pick<Item, 'type' | 'name'> & Partial<Item>;

/** One folder on the path from the root to an item. */
export type PathSegment = Pick<Item, 'id' | 'name'>;
