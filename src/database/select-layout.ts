import type { Layout } from '@/domain/backup/layout';
import { throwIfCancelled } from '@/domain/long-task';
import type { PlaylistEntry, PlaylistLink } from '@/domain/playlists/playlist-link';
import { DEFAULT_LAYOUT_SETTINGS, type LayoutSettings, type Settings } from '@/domain/settings';
import type { SqlReader } from '@/ports/sql-database';

import { listItemColumns, parseItemRow, type ItemRow } from './item-row';
import { selectSettings } from './settings';

const PAGE_SIZE = 500;
/** A folder in Trash keeps its playlist, which a backup omits with it. */
const IS_FOLDER_IN_TREE = 'folderId IN (SELECT id FROM items)';

type PagedQuery = { tableName: string; columns: string; condition?: string };

/** One result with every row would hold the JavaScript thread while it is converted. */
async function selectInPages<Row, Value>(
  reader: SqlReader,
  { tableName, columns, condition = 'true' }: PagedQuery,
  parseRow: (row: Row) => Value,
  signal?: AbortSignal,
): Promise<Value[]> {
  const values: Value[] = [];
  let lastRowId = 0;
  let rows: (Row & { rowId: number })[];
  do {
    throwIfCancelled(signal);
    rows = await reader.selectRows(
      `SELECT rowid AS rowId, ${columns} FROM ${tableName}
       WHERE rowid > $lastRowId AND ${condition} ORDER BY rowid LIMIT ${PAGE_SIZE}`,
      { lastRowId },
    );
    for (const { rowId, ...row } of rows) {
      lastRowId = rowId;
      values.push(parseRow(row as Row));
    }
  } while (rows.length === PAGE_SIZE);
  return values;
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
  const itemQuery = { tableName: 'items', columns: listItemColumns() };
  const entryQuery = {
    tableName: 'playlistEntries',
    columns: 'folderId, entryId, videoId, upstreamTitle',
    condition: IS_FOLDER_IN_TREE,
  };
  return {
    createdAt,
    items: await selectInPages(reader, itemQuery, (row: ItemRow) => parseItemRow(row), signal),
    playlistLinks: await reader.selectRows<PlaylistLink>(
      `SELECT folderId, playlistId, title, lastSyncedAt, status, failureReason FROM playlistLinks
       WHERE ${IS_FOLDER_IN_TREE} ORDER BY rowid`,
    ),
    playlistEntries: await selectInPages(reader, entryQuery, (row: PlaylistEntry) => row, signal),
    settings: pickLayoutSettings(await selectSettings(reader)),
  };
}
