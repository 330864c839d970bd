import type { LongTaskOptions, Progress } from '@/domain/long-task';
import { describeSyncResult, type SyncResult } from '@/domain/playlists/sync-result';
import type { Dependencies } from '@/ports/dependencies';
import { linkPlaylist, type LinkRequest } from '@/services/playlists/link-playlist';
import { syncAllPlaylists, syncPlaylists } from '@/services/playlists/sync-playlists';
import { useShowFolder } from '@/state/browser-store';
import { useLongTask } from '@/state/use-long-task';
import { useSnackbar } from '@/ui/snackbar';

export type PlaylistSync = {
  syncAllPlaylists: () => void;
  /** Creates the playlist's folder and fills it. */
  addPlaylist: (request: LinkRequest) => void;
  isPending: boolean;
  progress: Progress | null;
  cancel: () => void;
};

async function runSync(
  dependencies: Dependencies,
  request: LinkRequest | 'all',
  options: LongTaskOptions,
): Promise<SyncResult & { addedFolderId?: string }> {
  if (request === 'all') {
    return syncAllPlaylists(dependencies, options);
  }
  const link = await linkPlaylist(dependencies, request);
  return { ...(await syncPlaylists(dependencies, [link], options)), addedFolderId: link.folderId };
}

export function usePlaylistSync(): PlaylistSync {
  const showFolder = useShowFolder();
  const showSnackbar = useSnackbar();
  const { run, isPending, progress, cancel } = useLongTask(runSync, {
    onSuccess({ addedFolderId, ...result }) {
      // The sync after a first sign-in has no playlist to report on.
      if (result.syncedPlaylistCount + result.failedPlaylistCount > 0) {
        const action =
          addedFolderId === undefined ? undefined : { label: 'Show', onPress: () => showFolder(addedFolderId) };
        showSnackbar({ text: describeSyncResult(result), action });
      }
    },
  });
  return { syncAllPlaylists: () => run('all'), addPlaylist: run, isPending, progress, cancel };
}
