import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DestinationField } from '@/components/folder-picker/destination-field';
import { formatCount } from '@/domain/format';
import { getAppKey, type InstalledApp } from '@/domain/installed-app';
import { useFolderLocation } from '@/state/item-queries';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { Button } from '@/ui/button';
import { Screen, useIsShortWindow } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SCREEN_MARGIN, SPACING } from '@/ui/tokens';

import { AppChecklist } from './app-checklist';
import { AppListHeader } from './app-list-header';
import { useAddApps } from './use-add-apps';
import { useAppSelection } from './use-app-selection';

export const SCREEN_TITLE = 'Installed apps';

type AddAppsFormProps = { apps: InstalledApp[]; folderNamesByAppKey: Map<string, string[]> };

export function AddAppsForm({ apps, folderNamesByAppKey }: AddAppsFormProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const [folderId, setFolderId] = useState(useFolderIdParam());
  const destination = useFolderLocation(folderId).data?.folder;
  const selection = useAppSelection(apps, (app) => folderNamesByAppKey.has(getAppKey(app)));
  const addApps = useAddApps();
  const { selectedApps, filter, changeFilter } = selection;

  const searchField = (
    <SearchField label="Search apps" value={filter.query} onChangeText={(query) => changeFilter({ query })} />
  );
  const header = (
    <View style={styles.header}>
      {isShortWindow && searchField}
      <DestinationField label="Add to this folder" folderId={folderId} onChange={setFolderId} />
      <AppListHeader selection={selection} hasWorkProfile={apps.some((app) => app.profileId !== null)} />
    </View>
  );
  const footer = (
    <Button
      label={selectedApps.length === 0 ? 'Add apps' : `Add ${formatCount(selectedApps.length, 'app')}`}
      isDisabled={selectedApps.length === 0 || destination === undefined}
      isBusy={addApps.isPending}
      onPress={() => destination && addApps.run({ apps: selectedApps, destinationId: destination.id })}
    />
  );

  return (
    <Screen title={SCREEN_TITLE} footer={footer}>
      {!isShortWindow && <View style={styles.pinnedSearch}>{searchField}</View>}
      <AppChecklist selection={selection} folderNamesByAppKey={folderNamesByAppKey} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  pinnedSearch: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
