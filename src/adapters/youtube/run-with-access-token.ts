import { PlaylistRequestError } from '@/domain/playlists/playlist-errors';
import type { PlaylistAuth } from '@/ports/playlist-auth';

export type AccessTokenProvider = Pick<PlaylistAuth, 'getAccessToken' | 'refreshAccessToken'>;

/** What a request resolves to when the server rejects its access token. */
export const UNAUTHORIZED = Symbol('unauthorized');

/** Repeats an unauthorized `request` once with a refreshed token. A second rejection means that access was revoked. */
export async function runWithAccessToken<Result>(
  tokenProvider: AccessTokenProvider,
  request: (accessToken: string) => Promise<Result | typeof UNAUTHORIZED>,
): Promise<Result> {
  const firstResult = await request(await tokenProvider.getAccessToken());
  if (firstResult !== UNAUTHORIZED) {
    return firstResult;
  }
  const secondResult = await request(await tokenProvider.refreshAccessToken());
  if (secondResult === UNAUTHORIZED) {
    throw new PlaylistRequestError('revoked', 'status=401 for a refreshed access token');
  }
  return secondResult;
}
