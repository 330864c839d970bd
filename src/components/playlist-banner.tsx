import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSyncResult } from '@/domain/playlists/sync-result';
import { syncAllPlaylists } from '@/services/playlists/sync-playlists';
import { unlinkPlaylists } from '@/services/playlists/unlink-playlists';
import { usePlaylistProblem } from '@/state/use-playlist-notice';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useSnackbar } from '@/ui/snackbar';
import { SPACING } from '@/ui/tokens';

import { PlaylistProblemBanner } from './playlist-problem-banner';

function ReconnectBanner(): ReactNode {
  const showSnackbar = useSnackbar();
  const reconnection = useServiceMutation(
    async (dependencies) => {
      await dependencies.playlistAuth.connect();
      return syncAllPlaylists(dependencies);
    },
    { onSuccess: (result) => showSnackbar({ text: describeSyncResult(result) }) },
  );
  const action = { label: reconnection.isPending ? 'Connecting…' : 'Reconnect', onPress: () => reconnection.run() };
  return <PlaylistProblemBanner problem="revoked" action={action} />;
}

function DeletedPlaylistBanner({ folderId }: { folderId: string }): ReactNode {
  const unlinking = useServiceMutation(unlinkPlaylists);
  const action = { label: 'Stop syncing', onPress: () => unlinking.run({ folderIds: [folderId], keepsVideos: true }) };
  return <PlaylistProblemBanner problem="playlistUnavailable" action={action} />;
}

/** Shown above a synced folder's items when its playlist needs attention. */
export function PlaylistBanner({ folderId }: { folderId: string }): ReactNode {
  const problem = usePlaylistProblem(folderId);
  if (problem === null) {
    return null;
  }
  return (
    <View style={styles.frame}>
      {problem === 'revoked' ? <ReconnectBanner /> : <DeletedPlaylistBanner folderId={folderId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: SPACING.sm },
});
