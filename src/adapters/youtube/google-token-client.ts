import { z } from 'zod/v3';

import { PlaylistRequestError } from '@/domain/playlists/playlist-errors';

import { parseJsonBody, REQUEST_TIMEOUT_MS, requireJsonBody, sendRequest, type HttpResponse } from './send-request';

const OAUTH_BASE_URL = 'https://oauth2.googleapis.com';

const ACCESS_TOKEN_SCHEMA = z.object({ access_token: z.string().min(1) });
const TOKEN_PAIR_SCHEMA = ACCESS_TOKEN_SCHEMA.extend({ refresh_token: z.string().min(1) });
const OAUTH_ERROR_SCHEMA = z.object({ error: z.string() });

export type AuthorizationCode = { code: string; codeVerifier: string; redirectUri: string };

type GoogleTokenClient = {
  exchangeCode(authorization: AuthorizationCode): Promise<{ accessToken: string; refreshToken: string }>;
  requestAccessToken(refreshToken: string): Promise<string>;
  /** Resolves to whether the grant has ended, and never rejects. */
  revokeToken(refreshToken: string): Promise<boolean>;
};

function getErrorCode(response: HttpResponse): string | undefined {
  return parseJsonBody(response, OAUTH_ERROR_SCHEMA)?.error;
}

/** Google's token endpoints. The equivalents in expo-auth-session have no timeout and validate no response. */
export function createGoogleTokenClient(clientId: string, baseUrl = OAUTH_BASE_URL): GoogleTokenClient {
  function postForm(path: string, fields: Record<string, string>): Promise<HttpResponse> {
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    const body = new URLSearchParams(fields).toString();
    return sendRequest(baseUrl + path, { method: 'POST', headers, body }, REQUEST_TIMEOUT_MS);
  }

  return {
    async exchangeCode({ code, codeVerifier, redirectUri }) {
      const response = await postForm('/token', {
        grant_type: 'authorization_code',
        client_id: clientId,
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      });
      const tokens = requireJsonBody(response, TOKEN_PAIR_SCHEMA);
      return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
    },
    async requestAccessToken(refreshToken) {
      const response = await postForm('/token', {
        grant_type: 'refresh_token',
        client_id: clientId,
        refresh_token: refreshToken,
      });
      if (getErrorCode(response) === 'invalid_grant') {
        throw new PlaylistRequestError('revoked', 'the token endpoint returned error=invalid_grant');
      }
      return requireJsonBody(response, ACCESS_TOKEN_SCHEMA).access_token;
    },
    revokeToken: (refreshToken) =>
      postForm('/revoke', { token: refreshToken }).then(
        // invalid_token means that the grant had already ended.
        (response) => response.status === 200 || getErrorCode(response) === 'invalid_token',
        () => false,
      ),
  };
}
