import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/item-icon';
import { selectChildren } from '@/database/select-children';
import type { ListedItem } from '@/database/select-folder-contents';
import { FOLDER_COLORS } from '@/domain/folder-style';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { CellOutline, CornerMark } from './cell-parts';
import { useCell, type CellProps } from './use-cell';
import { TILE_GAP } from '../layout/folder-layout';

const PREVIEW_ITEM_COUNT = 4;
const PREVIEW_ICON_SIZE = 31;
const PREVIEW_SIZE = 2 * PREVIEW_ICON_SIZE + SPACING.xs;

function FolderPreview({ folder }: { folder: ListedItem }): ReactNode {
  const { data: items } = useDatabaseQuery(['folderPreview', folder.id, folder.folderStyle?.sortMode], (reader) =>
    selectChildren(reader, folder, PREVIEW_ITEM_COUNT),
  );
  return items?.map((item, index) => <ItemIcon key={index} isOnTint item={item} size={PREVIEW_ICON_SIZE} />);
}

export function FolderTile(props: CellProps): ReactNode {
  const { item: folder } = props;
  const { subtitle, marks, isSelected, isOutlined, touchableProps } = useCell(props);
  const tones = useTheme().getTones(folder.folderStyle?.folderColor ?? FOLDER_COLORS[0]);
  return (
    <Touchable
      {...touchableProps}
      stateLayerColor={tones.onContainer}
      style={[styles.tile, styles.shape, { backgroundColor: tones.container }]}
    >
      <View style={styles.preview}>
        {folder.iconKind !== 'auto' ? (
          <ItemIcon isOnTint item={folder} size={PREVIEW_SIZE - SPACING.sm} />
        ) : folder.childCount === 0 ? (
          <Icon name="folder-outline" size={40} color={tones.accent} />
        ) : (
          <FolderPreview folder={folder} />
        )}
      </View>
      <View>
        <Text variant="label" numberOfLines={2} style={[styles.name, { color: folder.nameColor ?? tones.onContainer }]}>
          {folder.name}
        </Text>
        <Text variant="caption" numberOfLines={1} style={{ color: tones.onContainer }}>
          {subtitle}
        </Text>
      </View>
      {(isOutlined || isSelected) && <CellOutline shape={styles.shape} />}
      <CornerMark {...marks} style={styles.corner} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    marginRight: TILE_GAP,
    marginBottom: TILE_GAP,
    padding: 13,
    paddingRight: SPACING.sm,
    justifyContent: 'space-between',
  },
  shape: { borderRadius: RADIUS.panel },
  preview: { width: PREVIEW_SIZE + 1, height: PREVIEW_SIZE, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  name: { fontSize: 15, lineHeight: 18 },
  corner: { top: 11, right: 9 },
});
