import type { Page, Playlist, PlaylistItem } from '@/domain/playlists/playlist';

/** The connected account's playlists. Every failure is a `PlaylistRequestError`. */
export interface PlaylistSource {
  listPlaylists(): Promise<Playlist[]>;
  listItems(playlistId: string, pageToken?: string): Promise<Page<PlaylistItem>>;
  downloadThumbnail(thumbnailUrl: string): Promise<{ bytes: Uint8Array; extension: string }>;
}
