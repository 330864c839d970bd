import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format';
import { getAppKey, type InstalledApp } from '@/domain/installed-app';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SCREEN_MARGIN, SPACING } from '@/ui/tokens';
import { useIsShortWindow } from '@/ui/use-is-short-window';

import { AddAppsBar } from './add-apps-bar';
import { AppChecklist } from './app-checklist';
import { AppFilterChips } from './app-filter-chips';
import { useAppSelection, type AppSelection } from './use-app-selection';

export const SCREEN_TITLE = 'Installed apps';

function SelectAllButton({
  selection: { shownApps, isSelected, setSelected },
}: {
  selection: AppSelection;
}): ReactNode {
  const areAllSelected = shownApps.every(isSelected);
  return (
    <Button
      isCompact
      variant="text"
      label={areAllSelected ? 'Select none' : 'Select all'}
      onPress={() => setSelected(shownApps, !areAllSelected)}
    />
  );
}

type AddAppsFormProps = { apps: InstalledApp[]; folderNamesByAppKey: Map<string, string[]> };

export function AddAppsForm({ apps, folderNamesByAppKey }: AddAppsFormProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const [folderId, setFolderId] = useState(useFolderIdParam());
  const selection = useAppSelection(apps, (app) => folderNamesByAppKey.has(getAppKey(app)));
  const { shownApps, selectedApps, filter, changeFilter } = selection;
  const totalLabel = formatCount(apps.length, 'app');

  const searchField = (
    <SearchField label="Search apps" value={filter.query} onChangeText={(query) => changeFilter({ query })} />
  );
  const header = (
    <View style={styles.header}>
      {isShortWindow && searchField}
      <AppFilterChips selection={selection} hasWorkProfile={apps.some((app) => app.profileId !== null)} />
    </View>
  );

  return (
    <Screen
      title={SCREEN_TITLE}
      subtitle={shownApps.length === apps.length ? totalLabel : `${shownApps.length} of ${totalLabel}`}
      actions={shownApps.length > 0 && <SelectAllButton selection={selection} />}
      footer={<AddAppsBar apps={selectedApps} folderId={folderId} onFolderChange={setFolderId} />}
    >
      {!isShortWindow && <View style={styles.pinnedSearch}>{searchField}</View>}
      <AppChecklist selection={selection} folderNamesByAppKey={folderNamesByAppKey} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  pinnedSearch: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
});
