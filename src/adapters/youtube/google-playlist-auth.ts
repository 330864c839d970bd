import { AuthRequest, Prompt } from 'expo-auth-session';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { APPLICATION_ID } from '@/domain/application-id';
import { PlaylistRequestError, SignInCancelledError } from '@/domain/playlists/playlist-errors';
import type { PlaylistAuth } from '@/ports/playlist-auth';

import { createGoogleTokenClient, type AuthorizationCode } from './google-token-client';

const AUTHORIZATION_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';
const READ_ONLY_SCOPE = 'https://www.googleapis.com/auth/youtube.readonly';
const REDIRECT_URI = `${APPLICATION_ID}:/oauth2redirect`;
const REFRESH_TOKEN_KEY = 'youtubeRefreshToken';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('playlist sync is unavailable because clientId=null'));
}

const UNAVAILABLE_AUTH: PlaylistAuth = {
  isAvailable: () => false,
  isConnected: async () => false,
  connect: rejectAsUnavailable,
  disconnect: rejectAsUnavailable,
  getAccessToken: rejectAsUnavailable,
  refreshAccessToken: rejectAsUnavailable,
};

async function requestAuthorizationCode(clientId: string): Promise<AuthorizationCode> {
  const request = new AuthRequest({
    clientId,
    redirectUri: REDIRECT_URI,
    scopes: [READ_ONLY_SCOPE],
    usePKCE: true,
    prompt: [Prompt.SelectAccount, Prompt.Consent],
  });
  const result = await request.promptAsync({ authorizationEndpoint: AUTHORIZATION_ENDPOINT });
  if (!('params' in result) || result.params.error === 'access_denied') {
    throw new SignInCancelledError(result.type);
  }
  const { code } = result.params;
  const { codeVerifier } = request;
  if (result.type === 'error' || code === undefined || codeVerifier === undefined) {
    throw new PlaylistRequestError('unexpectedResponse', `authorization returned error=${result.error?.code}`);
  }
  return { code, codeVerifier, redirectUri: REDIRECT_URI };
}

/** OAuth with PKCE in the system browser. The refresh token is in secure storage, the access token only in memory. */
export function createGooglePlaylistAuth(clientId: string | null): PlaylistAuth {
  if (clientId === null) {
    return UNAVAILABLE_AUTH;
  }
  const tokenClient = createGoogleTokenClient(clientId);
  let accessToken: string | null = null;

  async function refreshAccessToken(): Promise<string> {
    const refreshToken = await getItemAsync(REFRESH_TOKEN_KEY);
    if (refreshToken === null) {
      throw new PlaylistRequestError('revoked', `secure storage has no key=${REFRESH_TOKEN_KEY}`);
    }
    accessToken = await tokenClient.requestAccessToken(refreshToken);
    return accessToken;
  }

  return {
    isAvailable: () => true,
    isConnected: async () => (await getItemAsync(REFRESH_TOKEN_KEY)) !== null,
    async connect() {
      const tokens = await tokenClient.exchangeCode(await requestAuthorizationCode(clientId));
      await setItemAsync(REFRESH_TOKEN_KEY, tokens.refreshToken);
      accessToken = tokens.accessToken;
    },
    async disconnect() {
      const refreshToken = await getItemAsync(REFRESH_TOKEN_KEY);
      await deleteItemAsync(REFRESH_TOKEN_KEY);
      accessToken = null;
      return { isRevoked: refreshToken === null || (await tokenClient.revokeToken(refreshToken)) };
    },
    getAccessToken: async () => accessToken ?? refreshAccessToken(),
    refreshAccessToken,
  };
}
