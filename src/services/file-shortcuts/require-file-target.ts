import { MissingFileError } from '@/domain/files/file-errors';
import { getFileInfo } from '@/domain/files/file-shortcut';
import { guessMimeType } from '@/domain/files/mime-types';
import type { Item } from '@/domain/item';
import { isAppFileReference } from '@/domain/targets/app-file-reference';
import type { Dependencies } from '@/ports/dependencies';
import type { FileTarget } from '@/ports/target-launcher';

import { createTargetChecker } from './create-target-checker';

/** The file of a document or file shortcut. Rejects with `MissingFileError` when it is unavailable. */
export async function requireFileTarget(
  dependencies: Pick<Dependencies, 'appFiles' | 'deviceStorage'>,
  item: Item,
): Promise<FileTarget & { displayName: string }> {
  const checkTarget = await createTargetChecker(dependencies);
  const reason = await checkTarget(item.target);
  if (reason !== null) {
    throw new MissingFileError(item.target, reason);
  }
  const { displayName, mimeType } = getFileInfo(item);
  const uri = isAppFileReference(item.target) ? dependencies.appFiles.getUri(item.target) : item.target;
  return { uri, displayName, mimeType: mimeType ?? guessMimeType(displayName) };
}
