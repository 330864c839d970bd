import { normalizeSearchText } from './normalize-search-text';

/** The first of `items` called `name`, apart from case and accents. */
export function findByName<Named extends { name: string }>(items: readonly Named[], name: string): Named | null {
  const searchName = normalizeSearchText(name);
  return items.find((item) => normalizeSearchText(item.name) === searchName) ?? null;
}
