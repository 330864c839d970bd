import { getPlaylistProblem, SignInCancelledError, type PlaylistProblem } from '@/domain/playlists/playlist-errors';

type ProblemText = {
  /** Short enough for a folder tile. */
  label: string;
  title: string;
  message: string;
};

export const PLAYLIST_PROBLEM_TEXTS: Record<PlaylistProblem, ProblemText> = {
  revoked: {
    label: 'Reconnect',
    title: 'YouTube access has ended',
    message: 'Sign in again to keep your playlists up to date. Your saved videos stay.',
  },
  playlistUnavailable: {
    label: 'Playlist deleted',
    title: 'This playlist is no longer on YouTube',
    message: 'It was deleted, or it belongs to another account. Your saved videos stay.',
  },
  quotaExceeded: {
    label: 'Try later',
    title: 'Try later',
    message: "This app has reached YouTube's daily limit. It resets within a day.",
  },
  timeout: {
    label: 'Timed out',
    title: "YouTube didn't answer",
    message: 'YouTube took too long to answer. Check your connection and try again.',
  },
  offline: {
    label: 'No connection',
    title: "Can't reach YouTube",
    message: 'Playlist sync needs a connection. Check yours and try again.',
  },
  noChannel: {
    label: 'No channel',
    title: 'This account has no YouTube channel',
    message: 'Playlists belong to a channel. Create one on YouTube, or disconnect and use another account.',
  },
  unexpectedResponse: {
    label: 'Sync failed',
    title: 'YouTube had a problem',
    message: "YouTube sent an answer that this app can't use. Try again in a moment.",
  },
};

export function getPlaylistErrorMessage(error: unknown): string | null {
  if (error instanceof SignInCancelledError) {
    return 'Sign-in was cancelled. Nothing was shared.';
  }
  const problem = getPlaylistProblem(error);
  return problem === null ? null : PLAYLIST_PROBLEM_TEXTS[problem].message;
}
