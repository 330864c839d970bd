import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import type { StoreApi } from 'zustand';

import { createFontQuery } from '@/components/fonts/use-theme-fonts';
import { migrateDatabase } from '@/database/migrate-database';
import { getStartupFolderId } from '@/services/get-startup-folder-id';
import { createBrowserStore, type BrowserState } from '@/state/browser-store';
import { useDependencies } from '@/state/dependencies-context';
import { createSettingsQuery } from '@/state/use-settings';
import { HEADING_FONT_FAMILY } from '@/ui/create-theme';
import { ICON_FONT } from '@/ui/icon';

/** Opens the database and loads what the first screen needs. A retry repeats it and never resets stored data. */
export function useStartup(): UseQueryResult<StoreApi<BrowserState>> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['startup'],
    async queryFn() {
      await Promise.all([
        loadAsync({ [HEADING_FONT_FAMILY]: Outfit_600SemiBold, ...ICON_FONT }),
        migrateDatabase(dependencies.database),
      ]);
      const settings = await queryClient.fetchQuery({ ...createSettingsQuery(dependencies.database), staleTime: 0 });
      await queryClient.prefetchQuery(createFontQuery(dependencies.appFiles, settings.font));
      return createBrowserStore(await getStartupFolderId(dependencies));
    },
  });
}
