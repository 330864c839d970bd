import type { ReactNode } from 'react';

import type { PlaylistLink } from '@/domain/playlists/playlist-link';
import { disconnectAccount, unlinkPlaylists } from '@/services/playlists/unlink-playlists';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useSnackbar } from '@/ui/snackbar';

import { KeepVideosDialog } from './keep-videos-dialog';

export function UnlinkDialog({ link, onClose }: { link: PlaylistLink; onClose: () => void }): ReactNode {
  const mutation = useServiceMutation(
    (dependencies, { keepsVideos }: { keepsVideos: boolean }) =>
      unlinkPlaylists(dependencies, { folderIds: [link.folderId], keepsVideos }),
    { onSuccess: onClose, showsErrorInline: true },
  );
  return (
    <KeepVideosDialog
      title="Stop syncing?"
      message={`“${link.title}” will no longer update. Nothing changes on YouTube.`}
      confirmLabel="Stop syncing"
      hasVideos
      mutation={mutation}
      onClose={onClose}
    />
  );
}

type DisconnectDialogProps = { hasLinks: boolean; onDisconnected: () => void; onClose: () => void };

export function DisconnectDialog({ hasLinks, onDisconnected, onClose }: DisconnectDialogProps): ReactNode {
  const showSnackbar = useSnackbar();
  const mutation = useServiceMutation(disconnectAccount, {
    showsErrorInline: true,
    onSuccess({ isRevoked }) {
      onDisconnected();
      showSnackbar({
        text: isRevoked
          ? 'Disconnected from YouTube'
          : "Disconnected, but Google couldn't be reached. Also remove this app in your Google Account.",
      });
    },
  });
  return (
    <KeepVideosDialog
      title="Disconnect YouTube?"
      message="This app loses access to your playlists and forgets your sign-in."
      confirmLabel="Disconnect"
      hasVideos={hasLinks}
      mutation={mutation}
      onClose={onClose}
    />
  );
}
