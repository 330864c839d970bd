import { selectItemsByIds } from '@/database/select-items';
import { selectSubtreeShortcutIds } from '@/database/select-subtrees';
import type { FileEntry } from '@/domain/files/file-entry';
import { isDirectoryShortcut, isFileShortcut } from '@/domain/files/file-shortcut';
import type { Item } from '@/domain/item';
import { getStorePageUrl } from '@/domain/targets/get-launch-request';
import { getVideoUrl } from '@/domain/targets/video-id';
import type { Dependencies } from '@/ports/dependencies';

import { requireFileTarget } from '../file-shortcuts/require-file-target';

/** Android refuses an intent above about 1 MB. */
export const MAX_SHARED_COUNT = 300;

export class ShareLimitError extends Error {
  constructor(sharedCount: number) {
    super(`sharedCount=${sharedCount} exceeds the limit of ${MAX_SHARED_COUNT}`);
  }
}

export class EmptyShareError extends Error {
  constructor() {
    super('the selection holds neither a link nor a file');
  }
}

function assertSharedCount(sharedCount: number): void {
  if (sharedCount === 0) {
    throw new EmptyShareError();
  }
  if (sharedCount > MAX_SHARED_COUNT) {
    throw new ShareLimitError(sharedCount);
  }
}

function formatLink({ type, name, target }: Item): string {
  if (type === 'app') {
    return `${name}\n${getStorePageUrl(target)}`;
  }
  return `${name}\n${type === 'video' ? getVideoUrl(target) : target}`;
}

/** Shares links, videos and apps as text, and documents as attachments. A folder stands for everything in it. */
export async function shareItems(
  dependencies: Pick<Dependencies, 'appFiles' | 'database' | 'deviceStorage' | 'targetLauncher'>,
  itemIds: readonly string[],
): Promise<void> {
  const shortcutIds = await selectSubtreeShortcutIds(dependencies.database, itemIds);
  assertSharedCount(shortcutIds.length);
  const items = await selectItemsByIds(dependencies.database, shortcutIds);
  const shortcuts = items.filter((item) => !isDirectoryShortcut(item));
  assertSharedCount(shortcuts.length);
  const files = await Promise.all(
    shortcuts.filter(isFileShortcut).map((item) => requireFileTarget(dependencies, item)),
  );
  const links = shortcuts.filter((item) => !isFileShortcut(item)).map(formatLink);
  await dependencies.targetLauncher.shareContent({ text: links.join('\n\n') || null, files });
}

export async function shareFiles(
  { targetLauncher }: Pick<Dependencies, 'targetLauncher'>,
  files: readonly FileEntry[],
): Promise<void> {
  assertSharedCount(files.length);
  await targetLauncher.shareContent({ text: null, files: files.map(({ uri, mimeType }) => ({ uri, mimeType })) });
}
