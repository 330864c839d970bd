import type { Progress } from '@/domain/long-task';
import { describeSyncResult } from '@/domain/playlists/sync-result';
import { linkPlaylist, type LinkRequest } from '@/services/playlists/link-playlist';
import { syncAllPlaylists, syncPlaylists } from '@/services/playlists/sync-playlists';
import { useLongTask } from '@/state/use-long-task';
import { useSnackbar } from '@/ui/snackbar';

export type PlaylistSync = {
  syncAll: () => void;
  /** Creates the playlist's folder and fills it. */
  addPlaylist: (request: LinkRequest) => void;
  isPending: boolean;
  progress: Progress | null;
  cancel: () => void;
};

export function usePlaylistSync(): PlaylistSync {
  const showSnackbar = useSnackbar();
  const { run, isPending, progress, cancel } = useLongTask(
    async (dependencies, request: LinkRequest | 'all', options) =>
      request === 'all'
        ? syncAllPlaylists(dependencies, options)
        : syncPlaylists(dependencies, [await linkPlaylist(dependencies, request)], options),
    {
      onSuccess(result) {
        // The sync after a first sign-in has no playlist to report on.
        if (result.syncedPlaylistCount + result.failedPlaylistCount > 0) {
          showSnackbar({ text: describeSyncResult(result) });
        }
      },
    },
  );
  return { syncAll: () => run('all'), addPlaylist: run, isPending, progress, cancel };
}
