import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import { searchApps } from '@/domain/apps/search-apps';
import { getAppKey, type InstalledApp } from '@/domain/installed-app';
import { useInstalledApps } from '@/state/use-installed-apps';
import { EmptyState } from '@/ui/empty-state';
import { getRowPosition, ListRow } from '@/ui/list-row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';

import { InstalledAppIcon } from './installed-app-icon';
import { QueryView } from './query-view';

function AppList({ apps, onPick }: { apps: InstalledApp[]; onPick: (app: InstalledApp) => void }): ReactNode {
  if (apps.length === 0) {
    return (
      <EmptyState illustration="magnify" title="No app found" message="Only apps on this phone are listed here." />
    );
  }
  return (
    <FlashList
      data={apps}
      keyExtractor={getAppKey}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: app, index }) => (
        <ListRow
          title={app.label}
          subtitle={app.profileId === null ? null : 'Work profile'}
          leading={<InstalledAppIcon app={app} />}
          position={getRowPosition(index, apps.length)}
          onPress={() => onPick(app)}
        />
      )}
    />
  );
}

type AppPickerProps = { title?: string; onPick: (app: InstalledApp) => void; onClose: () => void };

/** A sheet that picks one installed app. It calls `onClose`, then `onPick`. */
export function AppPicker({ title = 'Choose an app', onPick, onClose }: AppPickerProps): ReactNode {
  const appsQuery = useInstalledApps();
  const [query, setQuery] = useState('');

  function pickApp(app: InstalledApp): void {
    onClose();
    onPick(app);
  }

  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <SearchField label="Search apps" value={query} onChangeText={setQuery} />
      <QueryView query={appsQuery} errorTitle="Can't load your apps">
        {(apps) => <AppList key={query} apps={searchApps([...apps.values()], query)} onPick={pickApp} />}
      </QueryView>
    </Sheet>
  );
}
