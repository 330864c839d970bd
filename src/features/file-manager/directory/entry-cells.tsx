import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  hasSelection,
  toggleSelection,
  useIsSelected,
  type SelectionStore,
} from '@/components/selection/selection-store';
import { describeEntry } from '@/domain/files/describe-entry';
import type { FileEntry } from '@/domain/files/file-entry';
import { playSelectHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/icon-button';
import { ListRow, type RowPosition } from '@/ui/list-row';
import { ROW_MARK_POSITION, SelectedMark } from '@/ui/selection-marks';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/touchable';

import { EntryIcon, EntryThumbnail, EntryTypeIcon } from '../entry-icon';

export type EntryHandlers = {
  selectionStore: SelectionStore;
  onOpen: (entry: FileEntry) => void;
  onOpenMenu: (entry: FileEntry) => void;
};

type CellProps = EntryHandlers & { entry: FileEntry };

const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select' }];

function useCell({ entry, selectionStore, onOpen }: CellProps): {
  isSelected: boolean;
  pressProps: Omit<TouchableProps, 'label' | 'style'>;
} {
  const isSelected = useIsSelected(selectionStore, entry.uri);
  function selectEntry(): void {
    playSelectHaptic();
    toggleSelection(selectionStore, entry.uri);
  }
  return {
    isSelected,
    pressProps: {
      accessibilityState: { selected: isSelected },
      accessibilityActions: SELECT_ACTIONS,
      onAccessibilityAction: selectEntry,
      onLongPress: selectEntry,
      onPress: () => (hasSelection(selectionStore) ? toggleSelection(selectionStore, entry.uri) : onOpen(entry)),
    },
  };
}

export function EntryRow({ position, ...props }: CellProps & { position: RowPosition }): ReactNode {
  const { entry, onOpenMenu } = props;
  const { colors } = useTheme();
  const { isSelected, pressProps } = useCell(props);
  return (
    <ListRow
      {...pressProps}
      title={entry.name}
      subtitle={describeEntry(entry)}
      position={position}
      isHighlighted={isSelected}
      leading={
        <View>
          <EntryIcon entry={entry} />
          {isSelected && (
            <View style={ROW_MARK_POSITION}>
              <SelectedMark />
            </View>
          )}
        </View>
      }
      action={
        <IconButton
          icon="dots-vertical"
          label={`Options for ${entry.name}`}
          color={colors.textSecondary}
          onPress={() => onOpenMenu(entry)}
        />
      }
    />
  );
}

export function EntryTile(props: CellProps): ReactNode {
  const { entry } = props;
  const { colors } = useTheme();
  const { isSelected, pressProps } = useCell(props);
  return (
    <Touchable
      {...pressProps}
      label={`${entry.name}, ${describeEntry(entry)}`}
      style={[styles.tile, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}
    >
      <View aria-hidden style={styles.preview}>
        <EntryTypeIcon entry={entry} size={68} />
        <EntryThumbnail entry={entry} />
      </View>
      <Text variant="caption" numberOfLines={2} isCentered style={styles.name}>
        {entry.name}
      </Text>
      {isSelected && (
        <View style={styles.tileMark}>
          <SelectedMark />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, margin: SPACING.xs, padding: SPACING.xs, borderRadius: RADIUS.icon + SPACING.xs },
  preview: {
    aspectRatio: 1,
    borderRadius: RADIUS.icon,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  name: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  tileMark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
