import type { UseQueryResult } from '@tanstack/react-query';

import { selectAppShortcutLocations } from '@/database/app-shortcuts';
import { getAppKey } from '@/domain/installed-app';
import { useDatabaseQuery } from '@/state/use-database-query';

/** The names of the folders that hold a shortcut to each app, by `getAppKey`. */
export function useAppFolderNames(): UseQueryResult<Map<string, string[]>> {
  return useDatabaseQuery(['appFolderNames'], async (reader) => {
    const namesByAppKey = new Map<string, string[]>();
    for (const location of await selectAppShortcutLocations(reader)) {
      const names = namesByAppKey.get(getAppKey(location)) ?? [];
      names.push(location.folderName);
      namesByAppKey.set(getAppKey(location), names);
    }
    return namesByAppKey;
  });
}
