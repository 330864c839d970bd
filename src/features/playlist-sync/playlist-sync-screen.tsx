import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/query-screen';
import { TaskProgressDialog } from '@/components/task-progress-dialog';
import { useDependencies } from '@/state/dependencies-context';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { ConnectView } from './connect-view';
import { ConnectedView } from './connected-view';
import { usePlaylistSync } from './use-playlist-sync';

function UnavailableView(): ReactNode {
  return (
    <Screen title="Playlist sync">
      <EmptyState
        illustration="playlist-remove"
        title="Playlist sync is unavailable"
        message="This version of the app can't connect to YouTube. You can still save a video by sharing it to this app."
      />
    </Screen>
  );
}

export function PlaylistSyncScreen(): ReactNode {
  const { playlistAuth } = useDependencies();
  const connectionQuery = useQuery({
    queryKey: ['playlistConnection'],
    queryFn: () => playlistAuth.isConnected(),
    gcTime: 0,
  });
  const sync = usePlaylistSync();

  if (!playlistAuth.isAvailable()) {
    return <UnavailableView />;
  }
  if (!connectionQuery.isSuccess) {
    return <QueryScreen title="Playlist sync" query={connectionQuery} errorTitle="Can't check your account" />;
  }
  return (
    <>
      {connectionQuery.data ? (
        <ConnectedView sync={sync} onDisconnected={() => void connectionQuery.refetch()} />
      ) : (
        <ConnectView
          onConnected={() => {
            void connectionQuery.refetch();
            sync.syncAllPlaylists();
          }}
        />
      )}
      <TaskProgressDialog task={sync} title="Syncing…" message="Getting videos and thumbnails from YouTube." />
    </>
  );
}
