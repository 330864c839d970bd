import { loadAllPages } from '@/domain/playlists/load-all-pages';
import { PlaylistRequestError } from '@/domain/playlists/playlist-errors';
import type { PlaylistFailureReason } from '@/domain/playlists/playlist-link';
import type { PlaylistSource } from '@/ports/playlist-source';

import { runWithAccessToken, UNAUTHORIZED, type AccessTokenProvider } from './run-with-access-token';
import {
  parseJsonBody,
  REQUEST_TIMEOUT_MS,
  requireJsonBody,
  sendRequest,
  type BodySchema,
  type HttpResponse,
} from './send-request';
import { API_ERROR_SCHEMA, PLAYLIST_ITEM_PAGE_SCHEMA, PLAYLIST_PAGE_SCHEMA } from './youtube-schemas';

const API_BASE_URL = 'https://www.googleapis.com/youtube/v3';
const MAX_PAGE_SIZE = '50';

const FAILURES_BY_API_REASON = new Map<string | undefined, PlaylistFailureReason>([
  ['quotaExceeded', 'quotaExceeded'],
  ['dailyLimitExceeded', 'quotaExceeded'],
  ['rateLimitExceeded', 'quotaExceeded'],
  ['playlistNotFound', 'playlistUnavailable'],
  ['playlistItemsNotAccessible', 'playlistUnavailable'],
  ['youtubeSignupRequired', 'noChannel'],
  ['channelNotFound', 'noChannel'],
]);

function parseApiResponse<Body>(response: HttpResponse, schema: BodySchema<Body>): Body | typeof UNAUTHORIZED {
  if (response.status === 200) {
    return requireJsonBody(response, schema);
  }
  const reason = parseJsonBody(response, API_ERROR_SCHEMA)?.error.errors[0]?.reason;
  const failure = FAILURES_BY_API_REASON.get(reason);
  // An account without a channel also gets a 401, which no refresh resolves.
  if (response.status === 401 && failure === undefined) {
    return UNAUTHORIZED;
  }
  throw new PlaylistRequestError(failure ?? 'unexpectedResponse', `status=${response.status} reason=${reason}`);
}

/** A client for the YouTube Data API v3. */
export function createYouTubePlaylistSource(
  tokenProvider: AccessTokenProvider,
  { baseUrl = API_BASE_URL, timeoutMs = REQUEST_TIMEOUT_MS }: { baseUrl?: string; timeoutMs?: number } = {},
): PlaylistSource {
  function getPage<Body>(
    resource: string,
    { pageToken, ...parameters }: { part: string; mine?: string; playlistId?: string; pageToken?: string },
    schema: BodySchema<Body>,
  ): Promise<Body> {
    const query = new URLSearchParams({ ...parameters, maxResults: MAX_PAGE_SIZE, ...(pageToken && { pageToken }) });
    return runWithAccessToken<Body>(tokenProvider, async (accessToken) => {
      const headers = { Authorization: `Bearer ${accessToken}` };
      return parseApiResponse(await sendRequest(`${baseUrl}/${resource}?${query}`, { headers }, timeoutMs), schema);
    });
  }

  return {
    listPlaylists: () =>
      loadAllPages((pageToken) =>
        getPage('playlists', { part: 'snippet,contentDetails', mine: 'true', pageToken }, PLAYLIST_PAGE_SCHEMA),
      ),
    listItems: (playlistId, pageToken) =>
      getPage('playlistItems', { part: 'snippet', playlistId, pageToken }, PLAYLIST_ITEM_PAGE_SCHEMA),
    async downloadThumbnail(thumbnailUrl) {
      const { status, body } = await sendRequest(thumbnailUrl, {}, timeoutMs);
      if (status !== 200) {
        throw new PlaylistRequestError('unexpectedResponse', `status=${status} for thumbnailUrl=${thumbnailUrl}`);
      }
      return { bytes: body, extension: 'jpg' };
    },
  };
}
