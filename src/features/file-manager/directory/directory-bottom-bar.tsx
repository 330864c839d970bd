import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/ui/action-bar';
import { SearchField } from '@/ui/search-field';
import { SquareButton } from '@/ui/square-button';
import { SCREEN_MARGIN, SPACING } from '@/ui/tokens';

import type { EntryOverlay } from '../actions/entry-overlays';
import { NewDirectoryDialog } from '../actions/name-dialogs';
import { TransferBar } from '../actions/transfer-bar';
import type { PendingTransfer, Transfer } from '../actions/use-transfer';

type EntryActionBarProps = {
  onOverlay: (kind: EntryOverlay['kind']) => void;
  onTransfer: (mode: PendingTransfer['mode']) => void;
};

export function EntryActionBar({ onOverlay, onTransfer }: EntryActionBarProps): ReactNode {
  return (
    <ActionBar
      actions={[
        { label: 'Shortcut', icon: 'link-variant-plus', onPress: () => onOverlay('shortcut') },
        { label: 'Copy to…', icon: 'content-copy', onPress: () => onTransfer('copy') },
        { label: 'Move to…', icon: 'folder-move-outline', onPress: () => onTransfer('move') },
        { label: 'Delete', icon: 'trash-can-outline', onPress: () => onOverlay('delete') },
        { label: 'More', icon: 'dots-horizontal', onPress: () => onOverlay('menu') },
      ]}
    />
  );
}

type DirectoryBottomBarProps = {
  /** `null` while the directory cannot be read. */
  directoryUri: string | null;
  transfer: Transfer;
  query: string;
  onQueryChange: (query: string) => void;
};

export function DirectoryBottomBar({
  directoryUri,
  transfer,
  query,
  onQueryChange,
}: DirectoryBottomBarProps): ReactNode {
  const [isCreating, setCreating] = useState(false);
  return (
    <View style={styles.bar}>
      <View style={styles.main}>
        <TransferBar transfer={transfer} destinationUri={directoryUri} />
        {transfer.pending === null && directoryUri !== null && (
          <SearchField label="Filter by name" value={query} onChangeText={onQueryChange} />
        )}
      </View>
      {directoryUri !== null && (
        <SquareButton icon="folder-plus-outline" label="New folder" onPress={() => setCreating(true)} />
      )}
      {directoryUri !== null && isCreating && (
        <NewDirectoryDialog directoryUri={directoryUri} onClose={() => setCreating(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SCREEN_MARGIN, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  main: { flex: 1 },
});
