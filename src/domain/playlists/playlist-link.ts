export const PLAYLIST_LINK_STATUSES = ['ok', 'error', 'revoked'] as const;
type PlaylistLinkStatus = (typeof PLAYLIST_LINK_STATUSES)[number];

export const PLAYLIST_FAILURE_REASONS = [
  'offline',
  'timeout',
  'quotaExceeded',
  'playlistUnavailable',
  'noChannel',
  'unexpectedResponse',
] as const;
export type PlaylistFailureReason = (typeof PLAYLIST_FAILURE_REASONS)[number];

/** Ties a folder to the playlist that fills it. */
export type PlaylistLink = {
  folderId: string;
  playlistId: string;
  /** The playlist's upstream title. The folder's name is the user's to change. */
  title: string;
  /** The time of the last successful sync. */
  lastSyncedAt: number | null;
  status: PlaylistLinkStatus;
  /** `null` unless `status` is `error`. */
  failureReason: PlaylistFailureReason | null;
};

/** A playlist entry that a sync has seen. Without an item in the folder it is an exclusion: the user removed it. */
export type PlaylistEntry = {
  folderId: string;
  /** The `sourceRef` of the entry's item. A video that is listed twice has two entry ids. */
  entryId: string;
  videoId: string;
  /** The title at the last sync. An item whose name no longer derives from it was renamed by the user. */
  upstreamTitle: string;
};
