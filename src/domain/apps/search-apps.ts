import type { InstalledApp } from '../installed-app';
import { normalizeSearchText, splitSearchWords } from '../search/normalize-search-text';

function getSortKey({ label, profileId }: InstalledApp): string {
  return `${normalizeSearchText(label)}\0${profileId ?? ''}`;
}

function compareCodeUnits(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** The apps whose label holds every word of `query`, by label. A work-profile copy follows the personal one. */
export function searchApps(apps: readonly InstalledApp[], query: string): InstalledApp[] {
  const words = splitSearchWords(query);
  return apps
    .filter((app) => words.every((word) => normalizeSearchText(app.label).includes(word)))
    .map((app) => ({ app, sortKey: getSortKey(app) }))
    .sort((left, right) => compareCodeUnits(left.sortKey, right.sortKey))
    .map(({ app }) => app);
}
