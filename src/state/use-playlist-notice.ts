import { selectActiveLinks } from '@/database/playlist-links';
import type { Item } from '@/domain/item';
import { getPersistentProblem, type PersistentProblem } from '@/domain/playlists/link-status';
import type { PlaylistAuth } from '@/ports/playlist-auth';
import type { SqlReader } from '@/ports/sql-database';

import { useDependencies } from './dependencies-context';
import { PLAYLIST_PROBLEM_TEXTS } from './error-messages/playlist-error-messages';
import { useDatabaseQuery } from './use-database-query';

async function loadProblemsByFolderId(
  reader: SqlReader,
  playlistAuth: PlaylistAuth,
): Promise<Map<string, PersistentProblem | null>> {
  const links = await selectActiveLinks(reader);
  if (links.length === 0 || !playlistAuth.isAvailable()) {
    return new Map();
  }
  // An imported layout has links but no token.
  const isConnected = await playlistAuth.isConnected();
  return new Map(links.map((link) => [link.folderId, isConnected ? getPersistentProblem(link) : 'revoked']));
}

/** The problem of a synced folder that only the user can resolve. All callers share one query. */
export function usePlaylistProblem(folderId: string | null): PersistentProblem | null {
  const { playlistAuth } = useDependencies();
  const { data } = useDatabaseQuery(['playlistProblems'], (reader) => loadProblemsByFolderId(reader, playlistAuth), {
    subscribed: folderId !== null,
    select: (problems) => problems.get(folderId ?? '') ?? null,
  });
  return data ?? null;
}

/** Replaces a synced folder's item count when its playlist needs attention, for example "Reconnect". */
export function usePlaylistNotice(item: Item): string | null {
  const problem = usePlaylistProblem(item.type === 'folder' ? item.id : null);
  return problem === null ? null : PLAYLIST_PROBLEM_TEXTS[problem].label;
}
