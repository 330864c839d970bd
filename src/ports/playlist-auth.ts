export interface PlaylistAuth {
  isConnected(): Promise<boolean>;
}
