import { isFileShortcut } from '@/domain/files/file-shortcut';
import { guessMimeType } from '@/domain/files/mime-types';
import type { Item } from '@/domain/item';
import { isAppFileReference } from '@/domain/targets/app-file-reference';

import { useDependencies } from './dependencies-context';

/** The image source for a shortcut to a picture or video file. It reads nothing, so the caller handles a load failure. */
export function useThumbnailUri({ type, target, fileInfo }: Item): string | null {
  const { appFiles, deviceStorage } = useDependencies();
  if (!isFileShortcut({ type })) {
    return null;
  }
  const mimeType = fileInfo?.mimeType ?? guessMimeType(fileInfo?.displayName ?? target);
  const uri = isAppFileReference(target) ? appFiles.getUri(target) : target;
  return deviceStorage.getThumbnailUri({ uri, mimeType });
}
