import { useQuery } from '@tanstack/react-query';

import { selectActiveLinks } from '@/database/playlist-links';
import { getLinkProblem } from '@/domain/playlists/link-status';
import type { Playlist } from '@/domain/playlists/playlist';
import { getPlaylistProblem, type PlaylistProblem } from '@/domain/playlists/playlist-errors';
import type { PlaylistLink } from '@/domain/playlists/playlist-link';
import { useDependencies } from '@/state/dependencies-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useIsOnline } from '@/state/use-is-online';

/** A playlist of the account, a linked folder, or both. `videoCount` is unknown while only the link is. */
export type PlaylistChoice = Omit<Playlist, 'videoCount'> & { videoCount: number | null; link: PlaylistLink | null };

export type PlaylistOverview = {
  choices: PlaylistChoice[];
  links: PlaylistLink[];
  isLoading: boolean;
  isOffline: boolean;
  /** What affects the whole account. A deleted playlist is shown on its own row instead. */
  problem: PlaylistProblem | null;
  reloadPlaylists: () => void;
};

/** In upstream order, so that a switch stays where it was pressed. Links without a listed playlist come last. */
function createChoices(playlists: readonly Playlist[], links: readonly PlaylistLink[]): PlaylistChoice[] {
  const listedChoices = playlists.map((playlist) => ({
    ...playlist,
    link: links.find((link) => link.playlistId === playlist.id) ?? null,
  }));
  const unlistedChoices = links
    .filter((link) => !listedChoices.some((choice) => choice.link === link))
    .map((link) => ({ id: link.playlistId, title: link.title, videoCount: null, link }));
  return [...listedChoices, ...unlistedChoices];
}

function getAccountProblem(listError: Error | null, links: readonly PlaylistLink[]): PlaylistProblem | null {
  if (listError !== null) {
    return getPlaylistProblem(listError) ?? 'unexpectedResponse';
  }
  return links.map(getLinkProblem).find((problem) => problem !== null && problem !== 'playlistUnavailable') ?? null;
}

export function usePlaylistOverview(): PlaylistOverview {
  const { playlistSource } = useDependencies();
  const isOnline = useIsOnline();
  const isOffline = isOnline === false;
  const linksQuery = useDatabaseQuery(['playlistLinks'], selectActiveLinks, { throwOnError: true });
  // Every request costs quota, so the list loads once a visit and not on each return to the app.
  const playlistsQuery = useQuery({
    queryKey: ['playlists'],
    queryFn: () => playlistSource.listPlaylists(),
    enabled: isOnline === true,
    gcTime: 0,
  });
  const links = linksQuery.data ?? [];
  return {
    choices: createChoices(playlistsQuery.data ?? [], links),
    links,
    isLoading: linksQuery.isPending || (playlistsQuery.isPending && !isOffline),
    isOffline,
    problem: isOffline ? 'offline' : getAccountProblem(playlistsQuery.error, links),
    reloadPlaylists: () => void playlistsQuery.refetch(),
  };
}
