import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ItemGroup } from '@/components/item-groups/use-group-choices';
import { getDefaultFolderName, isSubfolderOfOther } from '@/domain/default-folders/default-folder';
import {
  planDefaultFolders,
  type DefaultFolderContext,
  type PlannedFolder,
} from '@/domain/default-folders/plan-default-folders';
import { getAppKey } from '@/domain/installed-app';
import { readDefaultFolderContext } from '@/services/default-folders/generate-default-folders';
import { useDependencies } from '@/state/dependencies-context';
import { DATABASE_QUERY_KEY } from '@/state/query-client';

export type DefaultFolderPlan = {
  groups: (PlannedFolder & ItemGroup)[];
  /** Installed apps that are left out because they already have a shortcut. */
  skippedAppCount: number;
};

function describePlannedFolder(
  { key }: PlannedFolder,
  { foldersByKey }: DefaultFolderContext,
): Pick<ItemGroup, 'name' | 'destinationLabel'> {
  const folder = foldersByKey.get(key);
  if (folder !== undefined) {
    return { name: folder.name, destinationLabel: 'Your folder' };
  }
  const otherName = foldersByKey.get('other')?.name ?? getDefaultFolderName('other');
  return {
    name: getDefaultFolderName(key),
    destinationLabel: isSubfolderOfOther(key) ? `New folder in ${otherName}` : 'New folder',
  };
}

export function useDefaultFolderPlan(
  parentId: string,
  includesSuggestedApps: boolean,
): UseQueryResult<DefaultFolderPlan> {
  const { database, installedApps } = useDependencies();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'defaultFolderPlan', parentId],
    queryFn: async () => ({
      apps: await installedApps.listApps(),
      context: await readDefaultFolderContext(database, parentId),
    }),
    select: ({ apps, context }) => ({
      groups: planDefaultFolders(apps, context, includesSuggestedApps).map((plannedFolder) => ({
        ...plannedFolder,
        ...describePlannedFolder(plannedFolder, context),
      })),
      skippedAppCount: apps.filter((app) => context.shortcutAppKeys.has(getAppKey(app))).length,
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
