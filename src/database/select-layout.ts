import type { Layout } from '@/domain/backup/layout';
import { splitIntoBatches, throwIfCancelled } from '@/domain/long-task';
import type { PlaylistLink } from '@/domain/playlists/playlist-link';
import { DEFAULT_LAYOUT_SETTINGS, type LayoutSettings, type Settings } from '@/domain/settings';
import type { SqlReader } from '@/ports/sql-database';

import { ITEM_FIELDS } from './item-row';
import { listJsonFields, selectJsonArray, selectJsonObjects } from './select-json-array';
import { selectSettings } from './settings';

const PAGE_SIZE = 500;
/** A folder in Trash keeps its playlist, which a backup omits with it. */
const IS_FOLDER_IN_TREE = 'folderId IN (SELECT id FROM items)';

type PagedQuery = { tableName: string; fields: string; condition?: string };

/** One result with every row would hold the JavaScript thread while it is parsed. */
async function selectInPages<Row>(
  reader: SqlReader,
  { tableName, fields, condition = 'true' }: PagedQuery,
  signal?: AbortSignal,
): Promise<Row[]> {
  const rowIds = await selectJsonArray<number>(
    reader,
    `SELECT json_group_array(rowId) AS json
     FROM (SELECT rowid AS rowId FROM ${tableName} WHERE ${condition} ORDER BY rowid)`,
  );
  const sql = `SELECT * FROM ${tableName} WHERE rowid IN (SELECT value FROM json_each($rowIds)) ORDER BY rowid`;
  const rows: Row[] = [];
  for (const page of splitIntoBatches(rowIds, PAGE_SIZE)) {
    throwIfCancelled(signal);
    rows.push(...(await selectJsonObjects<Row>(reader, { fields, sql }, { rowIds: JSON.stringify(page) })));
  }
  return rows;
}

function pickLayoutSettings(settings: Settings): LayoutSettings {
  return Object.fromEntries(
    Object.entries(settings).filter(([name]) => name in DEFAULT_LAYOUT_SETTINGS),
  ) as LayoutSettings;
}

/** Its pages form a consistent snapshot only if no change is committed between them. */
export async function selectLayout(
  reader: SqlReader,
  { createdAt, signal }: { createdAt: number; signal?: AbortSignal },
): Promise<Layout> {
  const entryQuery = {
    tableName: 'playlistEntries',
    fields: listJsonFields(['folderId', 'entryId', 'videoId', 'upstreamTitle']),
    condition: IS_FOLDER_IN_TREE,
  };
  return {
    createdAt,
    items: await selectInPages(reader, { tableName: 'items', fields: ITEM_FIELDS }, signal),
    playlistLinks: await reader.selectRows<PlaylistLink>(
      `SELECT folderId, playlistId, title, lastSyncedAt, status, failureReason FROM playlistLinks
       WHERE ${IS_FOLDER_IN_TREE} ORDER BY rowid`,
    ),
    playlistEntries: await selectInPages(reader, entryQuery, signal),
    settings: pickLayoutSettings(await selectSettings(reader)),
  };
}
