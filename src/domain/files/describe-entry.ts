import { format } from 'date-fns/format';

import { formatBytes, formatCount } from '../format';
import type { FileEntry } from './file-entry';

/** The second line of an entry's row. */
export function describeEntry({ isDirectory, sizeBytes, modifiedAt }: FileEntry): string {
  const size = sizeBytes === null ? null : formatBytes(sizeBytes);
  const date = modifiedAt ? format(modifiedAt, 'MMM d, yyyy') : null;
  return [isDirectory ? 'Folder' : size, date].filter(Boolean).join(' · ');
}

/** `['2 folders', '1 file']`, without the kinds that are absent. */
export function formatEntryCounts({
  directoryCount,
  fileCount,
}: Record<'directoryCount' | 'fileCount', number>): string[] {
  return [
    ...(directoryCount > 0 ? [formatCount(directoryCount, 'folder')] : []),
    ...(fileCount > 0 ? [formatCount(fileCount, 'file')] : []),
  ];
}

export function countEntries(entries: readonly FileEntry[]): Record<'directoryCount' | 'fileCount', number> {
  const directoryCount = entries.filter((entry) => entry.isDirectory).length;
  return { directoryCount, fileCount: entries.length - directoryCount };
}

/** `“Notes.txt”` for one entry, `2 folders and 1 file` for several. */
export function formatSelection(entries: readonly FileEntry[]): string {
  return entries.length === 1 ? `“${entries[0]?.name}”` : formatEntryCounts(countEntries(entries)).join(' and ');
}
