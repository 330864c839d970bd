import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FolderBackground } from '@/components/folder-appearance/folder-background';
import { useFolderTheme } from '@/components/folder-appearance/use-folder-theme';
import { ItemIcon } from '@/components/item-icon';
import { selectChildren } from '@/database/select-children';
import type { FolderStyle } from '@/domain/folder-style';
import type { Item } from '@/domain/item';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Text } from '@/ui/text';
import { ThemeContext, useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';

const ITEM_COUNT = 4;
const MAX_FONT_SCALE = 1.4;

function PreviewItem({ item }: { item: Item }): ReactNode {
  return (
    <View style={styles.item}>
      <ItemIcon item={item} size={48} />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.itemName, item.nameColor !== null && { color: item.nameColor }]}
      >
        {item.name}
      </Text>
    </View>
  );
}

function PreviewItems({ folder }: { folder: Item }): ReactNode {
  const { colors } = useTheme();
  const { data: items } = useDatabaseQuery(['stylePreviewItems', folder.id, folder.folderStyle?.sortMode], (reader) =>
    selectChildren(reader, folder, ITEM_COUNT),
  );
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      {items?.map((item) => (
        <PreviewItem key={item.id} item={item} />
      ))}
      {items?.length === 0 && (
        <Text variant="secondary" color="textSecondary" isCentered style={styles.fill}>
          What you add to this folder appears here.
        </Text>
      )}
    </View>
  );
}

/** The top of the folder as the browser would show it with the unsaved style. */
export function StylePreview({ folder }: { folder: Item & { folderStyle: FolderStyle } }): ReactNode {
  const appColors = useTheme().colors;
  const theme = useFolderTheme(folder.folderStyle);
  return (
    <ThemeContext value={theme}>
      <View role="img" aria-label={`Preview of ${folder.name}`} accessible style={styles.preview}>
        {folder.folderStyle.backgroundKind === 'none' ? (
          <View style={[styles.outline, { borderColor: appColors.surfaceHigh }]} />
        ) : (
          <FolderBackground isPreview folderStyle={folder.folderStyle} />
        )}
        <View style={styles.header}>
          <Text
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.fill, folder.nameColor !== null && { color: folder.nameColor }]}
          >
            {folder.name}
          </Text>
          <ItemIcon item={folder} size={36} />
        </View>
        <PreviewItems folder={folder} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  preview: { padding: SPACING.md, gap: SPACING.md, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  outline: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADIUS.sheet },
  header: {
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  panel: {
    minHeight: 102,
    padding: SPACING.sm,
    borderRadius: RADIUS.panel,
    flexDirection: 'row',
    alignItems: 'center',
  },
  item: { width: `${100 / ITEM_COUNT}%`, paddingHorizontal: SPACING.xs, alignItems: 'center', gap: 6 },
  itemName: { maxWidth: '100%' },
});
