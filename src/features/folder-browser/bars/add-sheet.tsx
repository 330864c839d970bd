import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Item } from '@/domain/item';
import { NavigationRow } from '@/ui/control-rows';
import type { IconName } from '@/ui/icon';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { RowGroup } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useIsPhoneLandscape } from '@/ui/use-is-phone-landscape';

type AddChoice = { label: string; icon: IconName; color: string; onPress: () => void };

type AddSheetProps = {
  folder: Item;
  onAddFolder: () => void;
  onAddFiles: (type: 'document' | 'file') => void;
  onClose: () => void;
};

export function AddSheet({ folder, onAddFolder, onAddFiles, onClose }: AddSheetProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // With the grid's gaps, these give 6 or 3 columns in landscape, and 3 or 2 in portrait.
  const [normalBasis, largeFontBasis] = useIsPhoneLandscape() ? (['14%', '30%'] as const) : (['30%', '40%'] as const);
  const flexBasis = fontScale > 1.3 ? largeFontBasis : normalBasis;
  const openRoute = (pathname: string, params?: { type: Item['type'] }) => () =>
    router.push({ pathname, params: { folderId: folder.id, ...params } });
  const choices: AddChoice[] = [
    { label: 'Folder', icon: 'folder-plus-outline', color: ACCENT_COLORS.amber, onPress: onAddFolder },
    { label: 'App', icon: 'apps', color: ACCENT_COLORS.green, onPress: openRoute('/installed-apps') },
    {
      label: 'Bookmark',
      icon: 'bookmark-outline',
      color: ACCENT_COLORS.blue,
      onPress: openRoute('/edit', { type: 'bookmark' }),
    },
    {
      label: 'Document',
      icon: 'file-document-outline',
      color: ACCENT_COLORS.red,
      onPress: () => onAddFiles('document'),
    },
    { label: 'File', icon: 'paperclip', color: ACCENT_COLORS.teal, onPress: () => onAddFiles('file') },
    {
      label: 'Video',
      icon: 'play-outline',
      color: ACCENT_COLORS.purple,
      onPress: openRoute('/edit', { type: 'video' }),
    },
  ];

  function runChoice(onPress: () => void): void {
    onClose();
    onPress();
  }

  return (
    <Sheet title={`Add to ${folder.name}`} onClose={onClose}>
      <View style={styles.grid}>
        {choices.map(({ label, icon, color, onPress }) => (
          <Touchable
            key={label}
            label={label}
            onPress={() => runChoice(onPress)}
            style={[styles.choice, { flexBasis, backgroundColor: colors.surface }]}
          >
            <IconTile icon={icon} color={color} size={48} />
            <Text variant="label">{label}</Text>
          </Touchable>
        ))}
      </View>
      <RowGroup>
        <NavigationRow
          icon="tray-arrow-down"
          title="Import"
          subtitle="Browser bookmarks, playlists and more"
          onPress={() => runChoice(openRoute('/import'))}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    flexGrow: 1,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.panel,
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
