import { useState, type ReactNode } from 'react';

import { PLAYLIST_PROBLEM_ICONS, PlaylistProblemBanner } from '@/components/playlist-problem-banner';
import { formatCount } from '@/domain/format';
import { PLAYLIST_PROBLEM_TEXTS } from '@/state/error-messages/playlist-error-messages';
import { useServiceMutation } from '@/state/use-service-mutation';
import { Button, type LabeledAction } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ACCENT_COLORS } from '@/ui/icon-tile';
import { ListBody, Screen } from '@/ui/screen';
import { SkeletonList } from '@/ui/skeleton-list';

import { PlaylistList } from './playlist-list';
import { DisconnectDialog } from './stop-sync-dialogs';
import { usePlaylistOverview, type PlaylistOverview } from './use-playlist-overview';
import type { PlaylistSync } from './use-playlist-sync';

function EmptyListState({ overview, action }: { overview: PlaylistOverview; action?: LabeledAction }): ReactNode {
  const { problem, isLoading } = overview;
  if (isLoading) {
    return <SkeletonList />;
  }
  if (problem === null) {
    return (
      <EmptyState
        illustration="playlist-plus"
        title="No playlists yet"
        message="Create a playlist on YouTube and it shows up here. YouTube doesn't let apps read Watch later."
      >
        <Button label="Check again" icon="refresh" onPress={overview.reloadPlaylists} />
      </EmptyState>
    );
  }
  const { title, message } = PLAYLIST_PROBLEM_TEXTS[problem];
  return (
    <EmptyState
      illustration={PLAYLIST_PROBLEM_ICONS[problem]}
      color={ACCENT_COLORS.amber}
      title={title}
      message={message}
    >
      {action && <Button {...action} />}
    </EmptyState>
  );
}

export function ConnectedView({ sync, onDisconnected }: { sync: PlaylistSync; onDisconnected: () => void }): ReactNode {
  const overview = usePlaylistOverview();
  const { choices, links, problem, isOffline } = overview;
  const [isDisconnecting, setDisconnecting] = useState(false);

  function refreshPlaylists(): void {
    overview.reloadPlaylists();
    sync.syncAllPlaylists();
  }
  const reconnection = useServiceMutation(({ playlistAuth }) => playlistAuth.connect(), {
    onSuccess: refreshPlaylists,
  });
  const reconnectAction = { label: 'Reconnect', onPress: () => reconnection.run() };
  const retryAction =
    isOffline || problem === 'quotaExceeded' ? undefined : { label: 'Try again', onPress: refreshPlaylists };
  const action = problem === 'revoked' ? reconnectAction : retryAction;

  return (
    <Screen
      title="Playlist sync"
      subtitle={
        links.length === 0
          ? 'Each playlist you turn on becomes a folder'
          : `${formatCount(links.length, 'playlist')} turned on · updates once a day`
      }
      actions={<Button isCompact variant="text" label="Disconnect" onPress={() => setDisconnecting(true)} />}
      footer={
        links.length > 0 && <Button label="Sync now" icon="sync" isDisabled={isOffline} onPress={refreshPlaylists} />
      }
    >
      <ListBody>
        {choices.length > 0 ? (
          <PlaylistList
            overview={overview}
            banner={problem && <PlaylistProblemBanner problem={problem} action={action} />}
            onAdd={sync.addPlaylist}
          />
        ) : (
          <EmptyListState overview={overview} action={action} />
        )}
      </ListBody>
      {isDisconnecting && (
        <DisconnectDialog
          hasLinks={links.length > 0}
          onDisconnected={onDisconnected}
          onClose={() => setDisconnecting(false)}
        />
      )}
    </Screen>
  );
}
