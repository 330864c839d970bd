import { z } from 'zod/v3';

import { BACKGROUND_KINDS, SORT_MODES, VIEW_MODES } from '../folder-style';
import { ICON_KINDS, ITEM_SOURCES, ITEM_TYPES } from '../item';
import { isEmbeddedIcon } from './layout';
import { PLAYLIST_FAILURE_REASONS, PLAYLIST_LINK_STATUSES } from '../playlists/playlist-link';
import { AUTO_ADD_MODES, STARTUP_MODES, THEME_MODES } from '../settings';
import { isAppFileReference } from '../targets/app-file-reference';

// Unknown keys are dropped, which is what keeps `isPro` and every other device setting out of an import.

/** A glyph, package, preset or font name. It has no colon or slash, so it is never a URI. */
const IDENTIFIER_PATTERN = /^\w[\w.-]{0,254}$/;
/** The largest value that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

const identifier = z.string().regex(IDENTIFIER_PATTERN);
const timestamp = z.number().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);
const color = z.string().regex(/^#[\da-f]{6}$/i);
const appFileReference = z.string().refine(isAppFileReference);
const identifierOrReference = z.string().refine((value) => IDENTIFIER_PATTERN.test(value) || isAppFileReference(value));

const folderStyle = z.object({
  backgroundKind: z.enum(BACKGROUND_KINDS).optional(),
  backgroundColor: color.nullish(),
  backgroundImageRef: appFileReference.nullish(),
  animationId: identifier.nullish(),
  folderColor: color.nullish(),
  font: identifierOrReference.nullish(),
  viewMode: z.enum(VIEW_MODES).nullish(),
  sortMode: z.enum(SORT_MODES).optional(),
});

const fileInfo = z.object({
  displayName: z.string(),
  sizeBytes: z.number().finite().nullable(),
  mimeType: z.string().nullable(),
  relativePath: z.string().nullable(),
});

export const REQUIRED_ITEM_SCHEMA = z.object({
  id: identifier,
  parentId: identifier.nullable(),
  type: z.enum(ITEM_TYPES),
  name: z.string(),
  sortIndex: z.number().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER),
  createdAt: timestamp,
});

export const OPTIONAL_ITEM_FIELDS = {
  updatedAt: timestamp,
  openedAt: timestamp.nullable(),
  originalTitle: z.string().nullable(),
  target: z.string(),
  profileId: identifier.nullable(),
  iconKind: z.enum(ICON_KINDS),
  iconRef: identifierOrReference.nullable(),
  iconMotion: identifier.nullable(),
  embeddedIconIndex: z.number().int().nonnegative(),
  thumbnailRef: appFileReference.nullable(),
  nameColor: color.nullable(),
  source: z.enum(ITEM_SOURCES),
  sourceRef: z.string().nullable(),
  fileInfo: fileInfo.nullable(),
  folderStyle: folderStyle.nullable(),
};

export type ItemRecord = z.infer<typeof REQUIRED_ITEM_SCHEMA> &
  Partial<z.infer<z.ZodObject<typeof OPTIONAL_ITEM_FIELDS>>>;

export const EMBEDDED_ICON_SCHEMA = z.string().refine(isEmbeddedIcon);

export const PLAYLIST_LINK_SCHEMA = z.object({
  folderId: identifier,
  playlistId: z.string(),
  title: z.string(),
  lastSyncedAt: timestamp.nullable(),
  status: z.enum(PLAYLIST_LINK_STATUSES),
  failureReason: z.enum(PLAYLIST_FAILURE_REASONS).nullable(),
});

export const PLAYLIST_ENTRY_SCHEMA = z.object({
  folderId: identifier,
  entryId: z.string(),
  videoId: z.string(),
  upstreamTitle: z.string(),
});

const settings = z
  .object({
    startupMode: z.enum(STARTUP_MODES),
    startupFolderId: identifier.nullable(),
    lastFolderId: identifier.nullable(),
    autoAddMode: z.enum(AUTO_ADD_MODES),
    autoAddFolderId: identifier.nullable(),
    badgesEnabled: z.boolean(),
    liveIconsEnabled: z.boolean(),
    defaultView: z.enum(VIEW_MODES),
    themeMode: z.enum(THEME_MODES),
    font: identifierOrReference,
    customFonts: z.array(z.object({ reference: appFileReference, name: z.string() })),
  })
  .partial();

/** The elements of these lists are validated later, in slices that keep the UI responsive. */
const uncheckedList = z.custom<unknown[]>(Array.isArray);

export const DOCUMENT_SCHEMA = z.object({
  createdAt: timestamp,
  settings,
  items: uncheckedList,
  playlistLinks: uncheckedList,
  playlistEntries: uncheckedList,
  embeddedIcons: uncheckedList,
});

export const HEADER_SCHEMA = z.object({ application: z.string(), version: z.unknown() });
