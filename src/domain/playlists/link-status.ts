import type { PlaylistProblem } from './playlist-errors';
import type { PlaylistLink } from './playlist-link';
import { DAY_MS } from '../durations';

const SYNC_INTERVAL_MS = DAY_MS;

/** A problem that no retry resolves. */
export type PersistentProblem = Extract<PlaylistProblem, 'revoked' | 'playlistUnavailable'>;

export function getLinkProblem({ status, failureReason }: PlaylistLink): PlaylistProblem | null {
  return status === 'revoked' ? 'revoked' : failureReason;
}

export function getPersistentProblem(link: PlaylistLink): PersistentProblem | null {
  const problem = getLinkProblem(link);
  return problem === 'revoked' || problem === 'playlistUnavailable' ? problem : null;
}

export function markLinkFailed(link: PlaylistLink, problem: PlaylistProblem): PlaylistLink {
  return problem === 'revoked'
    ? { ...link, status: 'revoked', failureReason: null }
    : { ...link, status: 'error', failureReason: problem };
}

/** Whether the automatic sync covers `link`. The absolute difference tolerates a clock that was set back. */
export function isSyncDue(link: PlaylistLink, currentTime: number): boolean {
  const isStale = link.lastSyncedAt === null || Math.abs(currentTime - link.lastSyncedAt) > SYNC_INTERVAL_MS;
  return isStale && getPersistentProblem(link) === null;
}
