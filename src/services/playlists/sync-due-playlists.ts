import { selectActiveLinks } from '@/database/playlist-links';
import { isSyncDue } from '@/domain/playlists/link-status';
import type { Dependencies } from '@/ports/dependencies';

import { syncPlaylists, type SyncDependencies } from './sync-playlists';

/** The automatic sync. It sends no request unless an account is connected and a link is due. */
export async function syncDuePlaylists(
  dependencies: SyncDependencies & Pick<Dependencies, 'playlistAuth' | 'networkStatus'>,
): Promise<void> {
  const { database, clock, playlistAuth, networkStatus } = dependencies;
  const dueLinks = (await selectActiveLinks(database)).filter((link) => isSyncDue(link, clock.getTime()));
  if (dueLinks.length > 0 && (await playlistAuth.isConnected()) && (await networkStatus.isOnline())) {
    await syncPlaylists(dependencies, dueLinks);
  }
}
