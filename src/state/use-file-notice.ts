import { isFileShortcut } from '@/domain/files/file-shortcut';
import { isOnUnmountedVolume } from '@/domain/files/storage-location';
import type { Item } from '@/domain/item';

import { MISSING_FILE_MESSAGES } from './error-messages/file-error-messages';
import { useVolumes } from './storage-queries';

/** Replaces a document's subtitle while its memory card is removed. All cells share one query, and none reads its file. */
export function useFileNotice({ type, target }: Item): string | null {
  const isOnRemovableVolume = isFileShortcut({ type }) && isOnUnmountedVolume(target, []);
  const volumesQuery = useVolumes({ isEnabled: isOnRemovableVolume });
  const volumes = isOnRemovableVolume ? volumesQuery.data : undefined;
  return volumes && isOnUnmountedVolume(target, volumes) ? MISSING_FILE_MESSAGES.cardRemoved : null;
}
