/** The user's read-only authorization for the video site. Failed requests are `PlaylistRequestError`. */
export interface PlaylistAuth {
  /** False in a build without an OAuth client id. */
  isAvailable(): boolean;
  /** Whether a token is stored. It sends no request, so the token may have been revoked. */
  isConnected(): Promise<boolean>;
  /** Opens the sign-in page and stores the token. Rejects with `SignInCancelledError` when the user backs out. */
  connect(): Promise<void>;
  /** Always deletes the token. `isRevoked` is false when the authorization server could not be told. */
  disconnect(): Promise<{ isRevoked: boolean }>;
  /** The current access token, which may have expired. */
  getAccessToken(): Promise<string>;
  /** Replaces the access token. A refused refresh has the problem `revoked`. */
  refreshAccessToken(): Promise<string>;
}
