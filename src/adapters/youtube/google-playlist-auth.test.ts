import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { SignInCancelledError } from '@/domain/playlists/playlist-errors';

import { createGooglePlaylistAuth } from './google-playlist-auth';

const mockSecureStorage = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockSecureStorage.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockSecureStorage.set(key, value),
  deleteItemAsync: async (key: string) => mockSecureStorage.delete(key),
}));
jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const mockFetch = jest.fn();

function respondWith(body: object) {
  const bytes = new TextEncoder().encode(JSON.stringify(body));
  mockFetch.mockResolvedValue({ status: 200, headers: new Map(), arrayBuffer: async () => bytes });
}

/** Makes the browser return with `query`, and with the request's own state unless `state` replaces it. */
function redirectWith(query: string, state?: string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${query}&state=${state ?? new URL(url).searchParams.get('state')}`,
  }));
}

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(jest.mocked(openAuthSessionAsync).mock.lastCall?.[0] ?? '').searchParams);
}

function getLastPostedFields() {
  return Object.fromEntries(new URLSearchParams(mockFetch.mock.lastCall[1].body));
}

async function createConnectedAuth() {
  const auth = createGooglePlaylistAuth('test-client');
  await auth.connect();
  return auth;
}

beforeEach(() => {
  mockSecureStorage.clear();
  globalThis.fetch = mockFetch;
  redirectWith('code=authorization-code');
  respondWith({ access_token: 'access-token', refresh_token: 'refresh-token' });
});

test('is unavailable without a client id', () => {
  expect(createGooglePlaylistAuth(null).isAvailable()).toBe(false);
});

test('requests only the read-only scope', async () => {
  await createConnectedAuth();

  expect(getAuthorizationParameters()).toMatchObject({
    client_id: 'test-client',
    redirect_uri: 'app.homeorganizer:/oauth2redirect',
    scope: 'https://www.googleapis.com/auth/youtube.readonly',
  });
});

test('exchanges the code with the verifier of its challenge', async () => {
  await createConnectedAuth();

  const verifier = getLastPostedFields().code_verifier ?? '';
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(getAuthorizationParameters().code_challenge);
});

test('stores only the refresh token', async () => {
  await createConnectedAuth();

  expect([...mockSecureStorage.values()]).toEqual(['refresh-token']);
});

test('obtains an access token from the stored token after a restart', async () => {
  await createConnectedAuth();
  respondWith({ access_token: 'new-access-token' });

  expect(await createGooglePlaylistAuth('test-client').getAccessToken()).toBe('new-access-token');
});

test('reports a closed browser as cancelled', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.DISMISS });

  await expect(createConnectedAuth()).rejects.toBeInstanceOf(SignInCancelledError);
});

test('reports refused consent as cancelled', async () => {
  redirectWith('error=access_denied');

  await expect(createConnectedAuth()).rejects.toBeInstanceOf(SignInCancelledError);
});

test('rejects a redirect with another state', async () => {
  redirectWith('code=authorization-code', 'other-state');

  await expect(createConnectedAuth()).rejects.toMatchObject({ problem: 'unexpectedResponse' });
});

test('revokes the token on disconnect', async () => {
  const auth = await createConnectedAuth();

  await auth.disconnect();

  expect(mockFetch.mock.lastCall).toMatchObject([
    'https://oauth2.googleapis.com/revoke',
    { body: 'token=refresh-token' },
  ]);
});

test('deletes the token when the revocation fails', async () => {
  const auth = await createConnectedAuth();
  mockFetch.mockRejectedValue(new TypeError('Network request failed'));

  await auth.disconnect();

  expect(await auth.isConnected()).toBe(false);
});
