import { ROOT_FOLDER_ID, type ItemType } from '@/domain/item';
import type { PageRange } from '@/domain/page';
import { markWordStarts } from '@/domain/search/mark-word-starts';
import {
  FILTER_BY_ITEM_TYPE,
  listFilterTypes,
  type MatchCounts,
  type SearchFilter,
  type SearchQuery,
  type SearchResult,
} from '@/domain/search/search-query';
import type { SqlParameters, SqlReader } from '@/ports/sql-database';

import { selectItems } from './select-items';
import { selectJsonArray } from './select-json-array';
import { addPathLabels } from './select-path-labels';

const MAX_RECENT_ITEM_COUNT = 20;

/** Sorts after every character that a name can hold. */
const LAST_CODE_POINT = '\u{10FFFF}';

/** Compares `rowid`, because the covering index does not hold `id`. */
const IS_NOT_ROOT = 'items.rowid <> (SELECT rowid FROM items WHERE id = $rootId)';

type SqlFragment = { sql: string; parameters: SqlParameters };

/** True when each of `words` occurs in one of `columnNames`. GLOB is faster than `instr`; its wildcards are escaped. */
function createContainsCondition(columnNames: readonly string[], words: readonly string[]): SqlFragment {
  const patterns = words.map((word, index): [string, string] => [
    `${columnNames[0]}Pattern${index}`,
    `*${word.replace(/[*?[]/g, '[$&]')}*`,
  ]);
  return {
    sql: patterns
      .map(([name]) => `(${columnNames.map((column) => `${column} GLOB $${name}`).join(' OR ')})`)
      .join(' AND '),
    parameters: Object.fromEntries(patterns),
  };
}

function createMatchCondition(words: readonly string[]): SqlFragment {
  return createContainsCondition(['searchName', 'searchDetails'], words);
}

/** Exact name, prefix, word start, substring, then a match that needs the address or the full title. */
function listRankConditions(words: readonly string[]): SqlFragment[] {
  const phrase = words.join(' ');
  const inName = createContainsCondition(['searchName'], words);
  const atWordStart = createContainsCondition(['searchWords'], words.map(markWordStarts));
  return [
    { sql: 'searchName = $phrase', parameters: { phrase } },
    { sql: 'searchName BETWEEN $phrase AND $end', parameters: { phrase, end: phrase + LAST_CODE_POINT } },
    { sql: `${atWordStart.sql} AND ${inName.sql}`, parameters: { ...atWordStart.parameters, ...inName.parameters } },
    inName,
    createMatchCondition(words),
  ];
}

/** A `FROM` clause that walks the covering index by type, in the order of `listFilterTypes`, then by name. */
function createSource(filter: SearchFilter | null, condition: SqlFragment): SqlFragment {
  return {
    sql: `FROM json_each($types) AS requested CROSS JOIN items INDEXED BY itemsForSearch
          WHERE items.type = requested.value AND ${condition.sql} AND ${IS_NOT_ROOT}`,
    parameters: { ...condition.parameters, types: JSON.stringify(listFilterTypes(filter)), rootId: ROOT_FOLDER_ID },
  };
}

/** Reads rank by rank and stops at `limit`, so a query that matches almost everything never sorts it all. */
async function selectBestRowIds(reader: SqlReader, { words, filter }: SearchQuery, limit: number): Promise<number[]> {
  const rowIds = new Set<number>();
  for (const condition of listRankConditions(words)) {
    const source = createSource(filter, condition);
    const rankRowIds = await selectJsonArray<number>(
      reader,
      `SELECT json_group_array(matchRowId) AS json FROM (SELECT items.rowid AS matchRowId ${source.sql} LIMIT $limit)`,
      { ...source.parameters, limit },
    );
    rankRowIds.forEach((rowId) => rowIds.add(rowId));
    if (rowIds.size >= limit) {
      break;
    }
  }
  return [...rowIds].slice(0, limit);
}

/** One page of the matches, best first. `query.words` must not be empty. */
export async function searchItems(reader: SqlReader, query: SearchQuery, range: PageRange): Promise<SearchResult[]> {
  const rowIds = await selectBestRowIds(reader, query, range.offset + range.limit);
  const items = await selectItems(
    reader,
    'JOIN json_each($rowIds) AS ranked ON items.rowid = ranked.value ORDER BY ranked.key',
    { rowIds: JSON.stringify(rowIds.slice(range.offset)) },
  );
  return addPathLabels(reader, items);
}

export async function countMatches(reader: SqlReader, words: readonly string[]): Promise<MatchCounts> {
  const condition = createMatchCondition(words);
  const rows = await reader.selectRows<{ type: ItemType; matchCount: number }>(
    `SELECT type, count(*) AS matchCount FROM items INDEXED BY itemsForSearch
     WHERE ${condition.sql} AND ${IS_NOT_ROOT} GROUP BY type`,
    { ...condition.parameters, rootId: ROOT_FOLDER_ID },
  );
  const counts: MatchCounts = {};
  for (const { type, matchCount } of rows) {
    const filter = FILTER_BY_ITEM_TYPE[type];
    counts[filter] = (counts[filter] ?? 0) + matchCount;
  }
  return counts;
}

/** The id of every match, by type and name. */
export function selectMatchingIds(reader: SqlReader, { words, filter }: SearchQuery): Promise<string[]> {
  const source = createSource(filter, createMatchCondition(words));
  return selectJsonArray(reader, `SELECT json_group_array(items.id) AS json ${source.sql}`, source.parameters);
}

export async function selectRecentlyOpenedItems(reader: SqlReader): Promise<SearchResult[]> {
  const items = await selectItems(
    reader,
    `WHERE openedAt IS NOT NULL AND id <> $rootId ORDER BY openedAt DESC LIMIT ${MAX_RECENT_ITEM_COUNT}`,
    { rootId: ROOT_FOLDER_ID },
  );
  return addPathLabels(reader, items);
}
