import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ItemIcon } from '@/components/item-icon';
import type { TrashEntry } from '@/domain/trash';
import { useDependencies } from '@/state/dependencies-context';
import { IconButton } from '@/ui/icon-button';
import { getRowPosition, ListRow } from '@/ui/list-row';
import { SNACKBAR_CLEARANCE } from '@/ui/snackbar';
import { useTheme } from '@/ui/theme-context';

import { describeOrigin, describeRemainingTime } from './describe-trash';

type TrashListProps = {
  entries: TrashEntry[];
  onOpenMenu: (entry: TrashEntry) => void;
  onRestore: (entry: TrashEntry) => void;
  onEndReached: () => void;
};

export function TrashList({ entries, onOpenMenu, onRestore, onEndReached }: TrashListProps): ReactNode {
  const { colors } = useTheme();
  const { clock } = useDependencies();
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => `${entry.deletionId}/${entry.trashRootId}`}
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
      renderItem={({ item: entry, index }) => (
        <ListRow
          title={entry.name}
          subtitle={`${describeRemainingTime(entry, clock.getTime())} · ${describeOrigin(entry)}`}
          leading={<ItemIcon item={entry} />}
          position={getRowPosition(index, entries.length)}
          onPress={() => onOpenMenu(entry)}
          action={
            <IconButton
              icon="restore"
              label={`Restore ${entry.name}`}
              color={colors.primary}
              onPress={() => onRestore(entry)}
            />
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SNACKBAR_CLEARANCE },
});
