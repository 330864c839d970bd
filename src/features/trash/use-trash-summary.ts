import type { SubtreeSummary } from '@/database/select-subtrees';
import { summarizeTrash } from '@/database/select-trash';
import type { TrashScope } from '@/domain/trash';
import { useDatabaseQuery } from '@/state/use-database-query';

/** `undefined` while it loads. A `scope` of `null` covers the whole Trash. */
export function useTrashSummary(scope: TrashScope | null): SubtreeSummary | undefined {
  return useDatabaseQuery(
    ['trashSummary', scope?.deletionId, scope?.trashRootId],
    (reader) => summarizeTrash(reader, scope),
    { gcTime: 0 },
  ).data;
}
