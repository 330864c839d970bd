import type { PlaylistFailureReason } from './playlist-link';

/** Why a playlist does not sync. */
export type PlaylistProblem = PlaylistFailureReason | 'revoked';

/** A request to the video site or its authorization server failed. */
export class PlaylistRequestError extends Error {
  readonly problem: PlaylistProblem;

  constructor(problem: PlaylistProblem, detail: string) {
    super(`request failed with problem=${problem}: ${detail}`);
    this.problem = problem;
  }
}

/** The user closed the sign-in page or refused access. */
export class SignInCancelledError extends Error {
  constructor(resultType: string) {
    super(`authorization ended with resultType=${resultType}`);
  }
}

/** The problem behind `error`, or `null` when it did not come from a request. */
export function getPlaylistProblem(error: unknown): PlaylistProblem | null {
  return error instanceof PlaylistRequestError ? error.problem : null;
}

/** Rethrows an error that did not come from a request, such as a cancellation or a full disk. */
export function requirePlaylistProblem(error: unknown): PlaylistProblem {
  if (error instanceof PlaylistRequestError) {
    return error.problem;
  }
  throw error;
}
