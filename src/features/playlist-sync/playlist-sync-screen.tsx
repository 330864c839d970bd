import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { useDependencies } from '@/state/dependencies-context';
import { EmptyState } from '@/ui/empty-state';
import { ProgressDialog } from '@/ui/progress';
import { ListBody, Screen } from '@/ui/screen';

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
    return (
      <Screen title="Playlist sync">
        <ListBody>
          <QueryView query={connectionQuery} errorTitle="Can't check your account">
            {() => null}
          </QueryView>
        </ListBody>
      </Screen>
    );
  }
  return (
    <>
      {connectionQuery.data ? (
        <ConnectedView sync={sync} onDisconnected={() => void connectionQuery.refetch()} />
      ) : (
        <ConnectView
          onConnected={() => {
            void connectionQuery.refetch();
            sync.syncAll();
          }}
        />
      )}
      {sync.isPending && (
        <ProgressDialog
          title="Syncing…"
          message="Getting videos and thumbnails from YouTube."
          progress={sync.progress}
          onCancel={sync.cancel}
        />
      )}
    </>
  );
}
