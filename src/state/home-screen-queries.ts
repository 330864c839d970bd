import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { HomeScreenTheme } from '@/domain/home-screen/home-screen-theme';
import type { LauncherShortcut } from '@/domain/home-screen/launcher-shortcut';
import type { WidgetSettings } from '@/domain/home-screen/widget-settings';
import type { WidgetSnapshot } from '@/domain/home-screen/widget-snapshot';
import { buildFolderShortcut } from '@/services/home-screen/build-shortcuts';
import { buildWidgetSnapshot } from '@/services/home-screen/build-widget-snapshot';
import { listPlacedWidgets, type PlacedWidget } from '@/services/home-screen/reconcile-widgets';

import { createHomeScreenTheme } from './create-home-screen-theme';
import { useDependencies } from './dependencies-context';
import { DATABASE_QUERY_KEY, DEVICE_QUERY_KEY } from './query-client';
import { useDatabaseQuery } from './use-database-query';

export function useHomeScreenTheme(): HomeScreenTheme {
  const { wallpaperColor } = useDependencies().configuration;
  return useMemo(() => createHomeScreenTheme(wallpaperColor), [wallpaperColor]);
}

export function usePlacedWidgets(): UseQueryResult<PlacedWidget[]> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      dependencies.widgetManager.subscribeToChanges(
        () => void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY, 'placedWidgets'] }),
      ),
    [dependencies, queryClient],
  );
  // Widgets also change while no screen listens, so a cached list may be out of date.
  return useDatabaseQuery(['placedWidgets'], () => listPlacedWidgets(dependencies), { gcTime: 0 });
}

/** The previous snapshot stays while the next loads, so that a preview does not flicker. */
export function useWidgetSnapshot(settings: WidgetSettings): UseQueryResult<WidgetSnapshot> {
  const dependencies = useDependencies();
  const theme = useHomeScreenTheme();
  return useDatabaseQuery(['widgetSnapshot', settings], () => buildWidgetSnapshot(dependencies, { settings, theme }), {
    placeholderData: keepPreviousData,
  });
}

export function useFolderShortcut(folderId: string): UseQueryResult<LauncherShortcut> {
  const dependencies = useDependencies();
  const theme = useHomeScreenTheme();
  return useDatabaseQuery(['folderShortcut', folderId], () => buildFolderShortcut(dependencies, { folderId, theme }), {
    placeholderData: keepPreviousData,
  });
}

/** True until the launcher answers, because most launchers support pinning. */
export function useIsPinningSupported(port: 'widgetManager' | 'shortcutManager'): boolean {
  const manager = useDependencies()[port];
  const { data } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'isPinningSupported', port],
    queryFn: () => manager.isPinningSupported(),
  });
  return data ?? true;
}
