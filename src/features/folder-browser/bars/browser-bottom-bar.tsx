import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SelectionActionBar } from '@/components/selection/selection-action-bar';
import { useHasSelection, type SelectionStore } from '@/components/selection/selection-store';
import type { FolderContents } from '@/database/select-folder-contents';
import { useBrowserStore } from '@/state/browser-store';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { BOTTOM_BAR_HEIGHT, RADIUS, SCREEN_MARGIN, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { AddButton } from './add-button';
import { PasteBar } from './paste-bar';

function SearchButton(): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label="Search everything"
      onPress={() => router.push('/search')}
      style={[styles.search, { backgroundColor: colors.surfaceHigh }]}
    >
      <Icon name="magnify" color={colors.textSecondary} />
      <Text color="textSecondary" numberOfLines={1} style={styles.searchLabel}>
        Search everything
      </Text>
    </Touchable>
  );
}

type BrowserBottomBarProps = { contents: FolderContents; selectionStore: SelectionStore };

export function BrowserBottomBar({ contents: { folder, items }, selectionStore }: BrowserBottomBarProps): ReactNode {
  const clipboard = useStore(useBrowserStore(), (state) => state.clipboard);
  if (useHasSelection(selectionStore)) {
    return <SelectionActionBar store={selectionStore} folderId={folder.id} shownItems={items} />;
  }
  return (
    <View style={styles.bar}>
      {clipboard === null ? <SearchButton /> : <PasteBar clipboard={clipboard} folderId={folder.id} />}
      <AddButton folder={folder} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SCREEN_MARGIN, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: {
    flex: 1,
    minHeight: BOTTOM_BAR_HEIGHT,
    paddingHorizontal: 18,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  searchLabel: { flex: 1 },
});
