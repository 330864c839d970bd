import type { SqlParameters, SqlReader } from '@/ports/sql-database';

/**
 * Runs a query whose only value is a `json_group_array` named `json`. One JSON value crosses from native code far
 * faster than one row per element.
 */
export async function selectJsonArray<Element>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlParameters,
): Promise<Element[]> {
  const [row] = await reader.selectRows<{ json: string }>(sql, parameters);
  return JSON.parse(row?.json ?? '[]') as Element[];
}
