import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/ui/search-field';
import { SquareButton } from '@/ui/square-button';
import { SCREEN_MARGIN, SPACING } from '@/ui/tokens';

import { NewDirectoryDialog } from '../actions/name-dialogs';
import { TransferBar } from '../actions/transfer-bar';
import type { Transfer } from '../actions/use-transfer';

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
