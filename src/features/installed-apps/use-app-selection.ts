import { useState } from 'react';

import { searchApps } from '@/domain/apps/search-apps';
import { getAppKey, type InstalledApp } from '@/domain/installed-app';

export type AppFilter = { query: string; isUnfiledOnly: boolean; isWorkOnly: boolean };

export const EMPTY_FILTER: AppFilter = { query: '', isUnfiledOnly: false, isWorkOnly: false };

export type AppSelection = {
  filter: AppFilter;
  changeFilter: (changes: Partial<AppFilter>) => void;
  shownApps: InstalledApp[];
  /** By label. It includes the apps that the filter hides, so that several searches add up. */
  selectedApps: InstalledApp[];
  isSelected: (app: InstalledApp) => boolean;
  setSelected: (apps: InstalledApp[], isSelected: boolean) => void;
};

export function useAppSelection(apps: InstalledApp[], hasShortcut: (app: InstalledApp) => boolean): AppSelection {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());
  const isSelected = (app: InstalledApp): boolean => selectedKeys.has(getAppKey(app));
  const filteredApps = apps
    .filter((app) => !filter.isUnfiledOnly || !hasShortcut(app))
    .filter((app) => !filter.isWorkOnly || app.profileId !== null);

  function setSelected(changedApps: InstalledApp[], isAdded: boolean): void {
    setSelectedKeys((previousKeys) => {
      const keys = new Set(previousKeys);
      for (const appKey of changedApps.map(getAppKey)) {
        if (isAdded) {
          keys.add(appKey);
        } else {
          keys.delete(appKey);
        }
      }
      return keys;
    });
  }

  return {
    filter,
    changeFilter: (changes) => setFilter((previousFilter) => ({ ...previousFilter, ...changes })),
    shownApps: searchApps(filteredApps, filter.query),
    selectedApps: searchApps(apps.filter(isSelected), ''),
    isSelected,
    setSelected,
  };
}
