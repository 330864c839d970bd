import { selectChildren } from '@/database/select-children';
import { selectItem } from '@/database/select-items';
import { isFileShortcut } from '@/domain/files/file-shortcut';
import { createChooseFolderSnapshot, createFolderSnapshot } from '@/domain/home-screen/create-widget-snapshot';
import type { HomeScreenTheme } from '@/domain/home-screen/home-screen-theme';
import type { WidgetSettings } from '@/domain/home-screen/widget-settings';
import type { WidgetSnapshot } from '@/domain/home-screen/widget-snapshot';
import type { Item } from '@/domain/item';
import type { Dependencies } from '@/ports/dependencies';

import { loadIconContext, type IconDependencies } from './load-icon-context';
import { createTargetChecker } from '../file-shortcuts/create-target-checker';

export type SnapshotDependencies = IconDependencies & Pick<Dependencies, 'deviceStorage' | 'widgetManager'>;

async function findMissingFileIds(dependencies: SnapshotDependencies, items: readonly Item[]): Promise<string[]> {
  const files = items.filter(isFileShortcut);
  if (files.length === 0) {
    return [];
  }
  const checkTarget = await createTargetChecker(dependencies);
  const missingReasons = await Promise.all(files.map(({ target }) => checkTarget(target)));
  return files.filter((_, index) => missingReasons[index] !== null).map(({ id }) => id);
}

/** What a widget with `settings` shows now. `null` stands for a widget that is not configured. */
export async function buildWidgetSnapshot(
  dependencies: SnapshotDependencies,
  { settings, theme }: { settings: WidgetSettings | null; theme: HomeScreenTheme },
): Promise<WidgetSnapshot> {
  const { database, widgetManager } = dependencies;
  const screenMetrics = await widgetManager.getScreenMetrics();
  const folder = settings && (await selectItem(database, settings.folderId));
  if (settings === null || folder?.type !== 'folder') {
    const iconContext = await loadIconContext(dependencies, { items: [], theme });
    return createChooseFolderSnapshot(settings, { ...iconContext, screenMetrics });
  }
  const items = await selectChildren(database, folder, settings.columnCount * settings.rowCount);
  const missingFileIds = await findMissingFileIds(dependencies, items);
  const iconContext = await loadIconContext(dependencies, { items, theme });
  return createFolderSnapshot(settings, { folder, items, missingFileIds }, { ...iconContext, screenMetrics });
}
