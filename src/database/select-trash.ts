import type { Item } from '@/domain/item';
import type { PageRange } from '@/domain/page';
import type { TrashEntry, TrashEntryKey, TrashScope } from '@/domain/trash';
import type { SqlReader } from '@/ports/sql-database';

import { ITEM_FIELDS, listItemColumns } from './item-row';
import { listJsonFields, selectJsonObjects } from './select-json-array';
import { addPathLabels } from './select-path-labels';
import { IS_STORED_FILE, type SubtreeSummary } from './select-subtrees';
import { createScopeFilter } from './trash';

type TrashEntryRow = Item & TrashEntryKey & Pick<TrashEntry, 'deletedAt' | 'descendantCount'>;

const ENTRY_FIELDS = `${ITEM_FIELDS}, ${listJsonFields(['deletionId', 'trashRootId', 'deletedAt', 'descendantCount'])}`;

/** The most recently deleted first. */
export async function selectTrashEntries(reader: SqlReader, range: PageRange): Promise<TrashEntry[]> {
  const sql = `SELECT ${listItemColumns('entry')}, deletionId, trashRootId, deletedAt, (
      SELECT count(*) - 1 FROM trashedItems WHERE deletionId = entry.deletionId AND trashRootId = entry.trashRootId
    ) AS descendantCount
    FROM trashedItems AS entry WHERE id = trashRootId
    ORDER BY deletedAt DESC, rowid DESC LIMIT $limit OFFSET $offset`;
  return addPathLabels(reader, await selectJsonObjects<TrashEntryRow>(reader, { fields: ENTRY_FIELDS, sql }, range));
}

/** `itemCount` is the number of entries. A `scope` of `null` covers the whole Trash. */
export async function summarizeTrash(reader: SqlReader, scope: TrashScope | null): Promise<SubtreeSummary> {
  const [condition, parameters] = scope === null ? ['true', {}] : createScopeFilter(scope);
  const [summary] = (await reader.selectRows<SubtreeSummary>(
    `SELECT count(*) FILTER (WHERE id = trashRootId) AS itemCount,
            count(*) FILTER (WHERE id <> trashRootId) AS descendantCount,
            count(*) FILTER (WHERE ${IS_STORED_FILE}) AS storedFileCount
     FROM trashedItems WHERE ${condition}`,
    parameters,
  )) as [SubtreeSummary];
  return summary;
}
