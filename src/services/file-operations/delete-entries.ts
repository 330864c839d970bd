import type { FileEntry } from '@/domain/files/file-entry';
import { throwIfCancelled, type LongTaskOptions } from '@/domain/long-task';
import type { Dependencies } from '@/ports/dependencies';

import { detectUnmountedVolume } from './detect-unmounted-volume';
import { scanEntry } from './scan-entry';

/** Deletes files, and directories with their content, permanently. An unreadable directory stops it before it starts. */
export function deleteEntries(
  { deviceStorage }: Pick<Dependencies, 'deviceStorage'>,
  entries: readonly FileEntry[],
  { signal, onProgress }: LongTaskOptions = {},
): Promise<void> {
  const uris = entries.map((entry) => entry.uri);
  return detectUnmountedVolume(deviceStorage, uris, async () => {
    const trees = [];
    for (const entry of entries) {
      trees.push(await scanEntry(deviceStorage, entry, signal));
    }
    const childrenFirst = trees.flatMap((nodes) => nodes.reverse());
    for (const [index, { entry }] of childrenFirst.entries()) {
      throwIfCancelled(signal);
      await deviceStorage.deleteEntry(entry.uri);
      onProgress?.({ completedCount: index + 1, totalCount: childrenFirst.length });
    }
  });
}
