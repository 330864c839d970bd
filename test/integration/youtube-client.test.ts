import { createGoogleTokenClient } from '@/adapters/youtube/google-token-client';
import { createYouTubePlaylistSource } from '@/adapters/youtube/youtube-playlist-source';
import { startLoopbackServer, type LoopbackServer } from '@test/support/start-loopback-server';
import {
  createApiError,
  createItemResource,
  createPage,
  createPlaylistResource,
} from '@test/support/youtube-responses';

let server: LoopbackServer;

beforeEach(async () => {
  server = await startLoopbackServer();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.stop();
});

function createTokenClient() {
  return createGoogleTokenClient('test-client', server.url);
}

function createSource(timeoutMs?: number) {
  const tokenProvider = {
    getAccessToken: async () => 'first-token',
    refreshAccessToken: () => createTokenClient().requestAccessToken('refresh-token'),
  };
  return createYouTubePlaylistSource(tokenProvider, { baseUrl: server.url, timeoutMs });
}

const UNAUTHORIZED_RESPONSE = createApiError(401, 'authError');
const REFRESH_RESPONSE = { body: { access_token: 'second-token', expires_in: 3599, token_type: 'Bearer' } };

describe('pages', () => {
  test('joins the playlists of every page', async () => {
    server.queueResponses(
      createPage([createPlaylistResource('PL1', 'Cooking')], 'CDIQAA'),
      createPage([createPlaylistResource('PL2', 'Music')]),
    );

    expect(await createSource().listPlaylists()).toEqual([
      { id: 'PL1', title: 'Cooking', videoCount: 3 },
      { id: 'PL2', title: 'Music', videoCount: 3 },
    ]);
  });

  test("requests the account's playlists with the page token", async () => {
    server.queueResponses(createPage([], 'CDIQAA'), createPage([]));

    await createSource().listPlaylists();

    expect(server.requests.map((request) => request.url)).toEqual([
      '/playlists?part=snippet%2CcontentDetails&mine=true&maxResults=50',
      '/playlists?part=snippet%2CcontentDetails&mine=true&maxResults=50&pageToken=CDIQAA',
    ]);
  });

  test('rejects a page token that repeats', async () => {
    server.queueResponses(createPage([], 'CDIQAA'), createPage([], 'CDIQAA'), createPage([]));

    await expect(createSource().listPlaylists()).rejects.toMatchObject({ problem: 'unexpectedResponse' });
  });

  test('requests a page of items with the access token', async () => {
    server.queueResponses(createPage([]));

    await createSource().listItems('PL1', 'CDIQAA');

    expect(server.requests).toMatchObject([
      {
        url: '/playlistItems?part=snippet&playlistId=PL1&maxResults=50&pageToken=CDIQAA',
        authorization: 'Bearer first-token',
      },
    ]);
  });

  test('parses a page of items', async () => {
    server.queueResponses(createPage([createItemResource()], 'CDIQAA'));

    expect(await createSource().listItems('PL1')).toEqual({
      nextPageToken: 'CDIQAA',
      totalCount: 2,
      items: [
        {
          entryId: 'UExjb29raW5n',
          videoId: 'abc123XYZ00',
          title: 'Crème brûlée',
          thumbnailUrl: 'https://thumbnails.example/mqdefault.jpg',
          isAvailable: true,
        },
      ],
    });
  });

  test.each([
    { title: 'Private video', thumbnails: {} },
    { title: 'Deleted video', thumbnails: undefined },
  ])('marks "$title" as unavailable', async (snippet) => {
    server.queueResponses(createPage([createItemResource(snippet)]));

    expect(await createSource().listItems('PL1')).toMatchObject({ items: [{ isAvailable: false }] });
  });
});

describe('errors', () => {
  test.each([
    [403, 'quotaExceeded', 'quotaExceeded'],
    [403, 'dailyLimitExceeded', 'quotaExceeded'],
    [403, 'playlistItemsNotAccessible', 'playlistUnavailable'],
    [404, 'playlistNotFound', 'playlistUnavailable'],
    [401, 'youtubeSignupRequired', 'noChannel'],
    [404, 'channelNotFound', 'noChannel'],
    [503, 'backendError', 'unexpectedResponse'],
  ])('maps %i %s to %s', async (status, reason, problem) => {
    server.queueResponses(createApiError(status, reason));

    await expect(createSource().listItems('PL1')).rejects.toMatchObject({ problem });
  });

  test.each([
    ['an HTML page', { body: '<html>Wi-Fi sign-in</html>' }],
    ['a page without items', { body: { pageInfo: { totalResults: 0 } } }],
    ['an invalid video id', createPage([createItemResource({ resourceId: { videoId: 'not a video id' } })])],
  ])('rejects %s', async (_description, response) => {
    server.queueResponses(response);

    await expect(createSource().listItems('PL1')).rejects.toMatchObject({ problem: 'unexpectedResponse' });
  });

  test('times out on a body that stalls', async () => {
    server.queueResponses({ isStalled: true });

    await expect(createSource(100).listItems('PL1')).rejects.toMatchObject({ problem: 'timeout' });
  });

  test('allows a request 15 seconds by default', async () => {
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    server.queueResponses(createPage([]));

    await createSource().listItems('PL1');

    expect(setTimeoutSpy).toHaveBeenCalledWith(expect.any(Function), 15_000);
  });

  test('reports a dropped connection as offline', async () => {
    server.resetConnections();

    await expect(createSource().listItems('PL1')).rejects.toMatchObject({ problem: 'offline' });
  });
});

describe('tokens', () => {
  test('repeats an unauthorized request with a refreshed token', async () => {
    server.queueResponses(UNAUTHORIZED_RESPONSE, REFRESH_RESPONSE, createPage([]));

    await createSource().listItems('PL1');

    expect(server.requests).toMatchObject([
      { authorization: 'Bearer first-token' },
      { url: '/token', body: 'grant_type=refresh_token&client_id=test-client&refresh_token=refresh-token' },
      { authorization: 'Bearer second-token' },
    ]);
  });

  test('treats a second 401 as revoked', async () => {
    server.queueResponses(UNAUTHORIZED_RESPONSE, REFRESH_RESPONSE, UNAUTHORIZED_RESPONSE);

    await expect(createSource().listItems('PL1')).rejects.toMatchObject({ problem: 'revoked' });
  });

  test('treats invalid_grant as revoked', async () => {
    const body = { error: 'invalid_grant', error_description: 'Token has been expired or revoked.' };
    server.queueResponses(UNAUTHORIZED_RESPONSE, { status: 400, body });

    await expect(createSource().listItems('PL1')).rejects.toMatchObject({ problem: 'revoked' });
  });

  test('does not treat an outage of the token endpoint as revoked', async () => {
    server.queueResponses(UNAUTHORIZED_RESPONSE, { status: 503 });

    await expect(createSource().listItems('PL1')).rejects.toMatchObject({ problem: 'unexpectedResponse' });
  });

  test.each([
    [{ status: 200 }, true],
    [{ status: 400, body: { error: 'invalid_token' } }, true],
    [{ status: 503 }, false],
  ])('resolves a revocation answered with %j to %s', async (response, expectedResult) => {
    server.queueResponses(response);

    expect(await createTokenClient().revokeToken('refresh-token')).toBe(expectedResult);
  });
});

// Expo's fetch resolves these bodies on Android, where Node's rejects them.
describe('partial bodies', () => {
  test('rejects a body that is shorter than its Content-Length', async () => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('JF', { headers: { 'Content-Length': '4' } }));

    const download = createSource().downloadThumbnail(`${server.url}/mqdefault.jpg`);

    await expect(download).rejects.toMatchObject({ problem: 'offline' });
  });

  test('reports a body that the timeout ended as a timeout', async () => {
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, init) => {
      await new Promise((resolve) => init?.signal?.addEventListener('abort', resolve));
      return new Response('{"items":[');
    });

    await expect(createSource(10).listItems('PL1')).rejects.toMatchObject({ problem: 'timeout' });
  });
});

describe('thumbnails', () => {
  test('returns the bytes of the image', async () => {
    server.queueResponses({ body: 'JFIF' });

    const { bytes } = await createSource().downloadThumbnail(`${server.url}/mqdefault.jpg`);

    expect([...bytes]).toEqual([74, 70, 73, 70]);
  });

  test('sends no token to the image host', async () => {
    server.queueResponses({ body: 'JFIF' });

    await createSource().downloadThumbnail(`${server.url}/mqdefault.jpg`);

    expect(server.requests).toEqual([{ url: '/mqdefault.jpg', authorization: undefined, body: '' }]);
  });

  test('rejects a missing image', async () => {
    server.queueResponses({ status: 404 });

    const download = createSource().downloadThumbnail(`${server.url}/mqdefault.jpg`);

    await expect(download).rejects.toMatchObject({ problem: 'unexpectedResponse' });
  });
});
