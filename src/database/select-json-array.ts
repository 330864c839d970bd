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

/** One object for each row of `sql`, in its order. `fields` are the arguments of `json_object`. */
export function selectJsonObjects<Row>(
  reader: SqlReader,
  { fields, sql }: { fields: string; sql: string },
  parameters?: SqlParameters,
): Promise<Row[]> {
  return selectJsonArray(reader, `SELECT json_group_array(json_object(${fields})) AS json FROM (${sql})`, parameters);
}

/** The `json_object` arguments for fields that are named like their columns. */
export function listJsonFields(columnNames: readonly string[]): string {
  return columnNames.map((name) => `'${name}', ${name}`).join(', ');
}
