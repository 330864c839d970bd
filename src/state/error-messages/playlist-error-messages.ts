export function getPlaylistErrorMessage(_error: unknown): string | null {
  return null;
}
