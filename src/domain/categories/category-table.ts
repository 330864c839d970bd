import { CATEGORIES, type Category } from './category';

/**
 * The shape of the JSON files in `data/`. Each string is a line of lower-case entries, separated by spaces, because
 * every separate string adds several bytes to the Hermes bundle.
 */
export type CategoryTable = Partial<Record<Category, string[]>>;

export function listTableEntries(table: CategoryTable): [entry: string, category: Category][] {
  return CATEGORIES.flatMap((category) =>
    (table[category] ?? []).flatMap((line) => line.split(' ')).map((entry): [string, Category] => [entry, category]),
  );
}

/** Returns a getter that calls `load` on first use, which keeps the tables out of app startup. */
export function memoizeLoader<Value>(load: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= load());
}

/** Returns a function that finds an entry's category, and loads the table on its first call. */
export function createTableLookup(loadTable: () => CategoryTable): (entry: string) => Category | null {
  const getIndex = memoizeLoader(() => new Map(listTableEntries(loadTable())));
  return (entry) => getIndex().get(entry) ?? null;
}
