import { ITEM_TYPES, ROOT_FOLDER_ID, type ItemType } from '@/domain/item';
import type { PageRange } from '@/domain/page';
import {
  FILTER_BY_ITEM_TYPE,
  type MatchCounts,
  type SearchQuery,
  type SearchResult,
} from '@/domain/search/search-query';
import type { SqlParameters, SqlReader } from '@/ports/sql-database';

import { selectItems } from './select-items';
import { selectJsonArray } from './select-json-array';
import { addPathLabels } from './select-path-labels';

const MAX_RECENT_ITEM_COUNT = 20;

/** A GLOB class: the space, ASCII punctuation, and the quotes, dashes and brackets of other scripts. */
const WORD_SEPARATOR = '[ -/:-@[-`{-~¡«·»¿‐-‧、-】]';

type SqlFragment = { sql: string; parameters: SqlParameters };

/** A `FROM` clause that reads only the covering index. `instr` has no wildcards, so every character is literal. */
function createMatchSource({ words, filter }: SearchQuery): SqlFragment {
  const types = ITEM_TYPES.filter((type) => filter === null || FILTER_BY_ITEM_TYPE[type] === filter);
  const conditions = [
    'type IN (SELECT value FROM json_each($types))',
    ...words.map((_, index) => `(instr(searchName, $word${index}) OR instr(searchDetails, $word${index}))`),
    'rowid <> (SELECT rowid FROM items WHERE id = $rootId)',
  ];
  return {
    sql: `FROM items INDEXED BY itemsForSearch WHERE ${conditions.join(' AND ')}`,
    parameters: {
      types: JSON.stringify(types),
      rootId: ROOT_FOLDER_ID,
      ...Object.fromEntries(words.map((word, index) => [`word${index}`, word])),
    },
  };
}

/** Lowest for an exact name, then prefix, word start, substring, and a match that needs the address or full title. */
function createRank(words: readonly string[]): SqlFragment {
  const joinWordTests = (createTest: (index: number) => string): string =>
    words.map((_, index) => createTest(index)).join(' AND ');
  const escapeGlob = (word: string): string => word.replace(/[*?[]/g, '[$&]');
  return {
    sql: `CASE
      WHEN searchName = $phrase THEN 0
      WHEN instr(searchName, $phrase) = 1 THEN 1
      WHEN NOT (${joinWordTests((index) => `instr(searchName, $word${index})`)}) THEN 4
      WHEN ${joinWordTests((index) => `(' ' || searchName) GLOB $wordStart${index}`)} THEN 2
      ELSE 3 END`,
    parameters: {
      phrase: words.join(' '),
      ...Object.fromEntries(
        words.map((word, index) => [`wordStart${index}`, `*${WORD_SEPARATOR}${escapeGlob(word)}*`]),
      ),
    },
  };
}

/** One page of the matches, best first. `query.words` must not be empty. */
export async function searchItems(reader: SqlReader, query: SearchQuery, range: PageRange): Promise<SearchResult[]> {
  const source = createMatchSource(query);
  const rank = createRank(query.words);
  const order = 'matchRank, length(searchName), matchRowId';
  const items = await selectItems(
    reader,
    `JOIN (
       SELECT rowid AS matchRowId, ${rank.sql} AS matchRank ${source.sql} ORDER BY ${order} LIMIT $limit OFFSET $offset
     ) ON items.rowid = matchRowId ORDER BY ${order}`,
    { ...source.parameters, ...rank.parameters, ...range },
  );
  return addPathLabels(reader, items);
}

export async function countMatches(reader: SqlReader, words: string[]): Promise<MatchCounts> {
  const source = createMatchSource({ words, filter: null });
  const rows = await reader.selectRows<{ type: ItemType; matchCount: number }>(
    `SELECT type, count(*) AS matchCount ${source.sql} GROUP BY type`,
    source.parameters,
  );
  const counts: MatchCounts = {};
  for (const { type, matchCount } of rows) {
    const filter = FILTER_BY_ITEM_TYPE[type];
    counts[filter] = (counts[filter] ?? 0) + matchCount;
  }
  return counts;
}

/** The id of every match, in no particular order. */
export function selectMatchingIds(reader: SqlReader, query: SearchQuery): Promise<string[]> {
  const source = createMatchSource(query);
  return selectJsonArray(reader, `SELECT json_group_array(id) AS json ${source.sql}`, source.parameters);
}

export async function selectRecentlyOpenedItems(reader: SqlReader): Promise<SearchResult[]> {
  const items = await selectItems(
    reader,
    `WHERE openedAt IS NOT NULL AND id <> $rootId ORDER BY openedAt DESC LIMIT ${MAX_RECENT_ITEM_COUNT}`,
    { rootId: ROOT_FOLDER_ID },
  );
  return addPathLabels(reader, items);
}
