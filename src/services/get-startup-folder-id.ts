import { resolveFolderId } from '@/database/select-items';
import { selectSettings } from '@/database/settings';
import { parseIncomingLink } from '@/domain/links/parse-incoming-link';
import type { Dependencies } from '@/ports/dependencies';

/** The linked folder, otherwise the one that the startup setting names. A deleted folder falls back to the root. */
export async function getStartupFolderId({
  database,
  appLifecycle,
}: Pick<Dependencies, 'database' | 'appLifecycle'>): Promise<string> {
  // The router waits only 150 ms for the initial URL on Android, so startup reads it too.
  const link = parseIncomingLink((await appLifecycle.getInitialUrl()) ?? '');
  if (link?.kind === 'folder') {
    return resolveFolderId(database, link.folderId);
  }
  const { startupMode, lastFolderId, startupFolderId } = await selectSettings(database);
  const folderIdsByMode = { lastFolder: lastFolderId, chosenFolder: startupFolderId, root: null };
  return resolveFolderId(database, folderIdsByMode[startupMode]);
}
