import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { rememberDestination } from '@/services/remember-destination';
import { useDependencies } from '@/state/dependencies-context';
import { useFolderLocation, type FolderLocation } from '@/state/item-queries';
import { useErrorReporter } from '@/state/use-service-mutation';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { IconButton } from '@/ui/icon-button';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { useIsPhoneLandscape } from '@/ui/use-is-phone-landscape';
import { useIsShortWindow } from '@/ui/use-is-short-window';

import { Breadcrumb } from '../breadcrumb';
import { NewFolderDialog } from '../new-folder-dialog';
import { FolderList } from './folder-list';
import { RecentDestinationChips } from './recent-destination-chips';

type PathBarProps = { location: FolderLocation; onOpen: (folderId: string | null) => void; onCreate: () => void };

function PathBar({ location, onOpen, onCreate }: PathBarProps): ReactNode {
  return (
    <View style={styles.pathBar}>
      <IconButton
        icon="arrow-up"
        label="Parent folder"
        isDisabled={location.folder.parentId === null}
        onPress={() => onOpen(location.folder.parentId)}
      />
      <Breadcrumb path={location.path} onSelect={onOpen} />
      <Button isCompact variant="text" icon="folder-plus-outline" label="New folder" onPress={onCreate} />
    </View>
  );
}

type FolderPickerProps = {
  title?: string;
  confirmLabel?: string;
  initialFolderId: string | null;
  /** Called after `onClose`. */
  onPick: (folderId: string) => void;
  onClose: () => void;
};

/** The one sheet in which every screen chooses a folder. */
export function FolderPicker({
  title = 'Choose a folder',
  confirmLabel = 'Choose this folder',
  initialFolderId,
  onPick,
  onClose,
}: FolderPickerProps): ReactNode {
  const { database } = useDependencies();
  const reportError = useErrorReporter();
  const isShortWindow = useIsShortWindow();
  const hasSearch = useIsPhoneLandscape() || !isShortWindow;
  const [requestedFolderId, setRequestedFolderId] = useState(initialFolderId);
  const [query, setQuery] = useState('');
  const [isCreating, setCreating] = useState(false);
  const { data: location } = useFolderLocation(requestedFolderId);

  function openFolder(folderId: string | null): void {
    setRequestedFolderId(folderId);
    setQuery('');
    setCreating(false);
  }

  function pickFolder(folderId: string): void {
    rememberDestination(database, folderId).catch(reportError);
    onClose();
    onPick(folderId);
  }

  const footer = (
    <ButtonRow>
      <Button variant="tonal" label="Cancel" onPress={onClose} />
      <Button
        label={confirmLabel}
        isDisabled={query !== '' || location === undefined}
        onPress={() => location && pickFolder(location.folder.id)}
      />
    </ButtonRow>
  );

  return (
    <Sheet isFullHeight title={title} onClose={onClose} footer={footer}>
      {hasSearch && <SearchField label="Search folders" value={query} onChangeText={setQuery} />}
      {location && query === '' && (
        <View>
          {!isShortWindow && <RecentDestinationChips selectedId={location.folder.id} onSelect={openFolder} />}
          <PathBar location={location} onOpen={openFolder} onCreate={() => setCreating(true)} />
        </View>
      )}
      {location && <FolderList folderId={location.folder.id} query={query.trim()} onOpen={openFolder} />}
      {location && isCreating && (
        <NewFolderDialog
          parentId={location.folder.id}
          onCreated={(folder) => openFolder(folder.id)}
          onClose={() => setCreating(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pathBar: { flexDirection: 'row', alignItems: 'center' },
});
