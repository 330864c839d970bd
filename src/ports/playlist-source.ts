export interface PlaylistSource {
  listPlaylists(): Promise<{ id: string; title: string }[]>;
}
