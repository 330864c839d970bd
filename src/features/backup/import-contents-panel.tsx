import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countLayoutItems, type Layout } from '@/domain/backup/layout';
import { formatCount, formatNumber } from '@/domain/format';
import { ROOT_FOLDER_ID, type ItemType } from '@/domain/item';
import type { ImportPreview } from '@/services/backup/preview-import';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { Panel } from '@/ui/section';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';

import { formatDateTime } from './format-backup';

type CountTile = { label: string; color: string; count: number };

function countByType({ items }: Layout): CountTile[] {
  const counts: Record<ItemType, number> = {
    folder: 0,
    app: 0,
    bookmark: 0,
    shared: 0,
    video: 0,
    document: 0,
    file: 0,
  };
  for (const item of items) {
    if (item.id !== ROOT_FOLDER_ID) {
      counts[item.type]++;
    }
  }
  return [
    { label: 'Folders', color: ACCENT_COLORS.amber, count: counts.folder },
    { label: 'Apps', color: ACCENT_COLORS.green, count: counts.app },
    { label: 'Links', color: ACCENT_COLORS.blue, count: counts.bookmark + counts.shared + counts.video },
    { label: 'Files', color: ACCENT_COLORS.red, count: counts.document + counts.file },
  ];
}

function CountTileView({ label, color, count }: CountTile): ReactNode {
  const tones = useTheme().getTones(color);
  const textStyle = { color: tones.onContainer };
  return (
    <View accessible style={[styles.tile, { backgroundColor: tones.container }]}>
      <Text variant="title" style={textStyle}>
        {formatNumber(count)}
      </Text>
      <Text variant="secondary" style={textStyle}>
        {label}
      </Text>
    </View>
  );
}

export function ImportContentsPanel({ preview: { fileName, layout } }: { preview: ImportPreview }): ReactNode {
  const tiles = useMemo(() => countByType(layout), [layout]);
  return (
    <Panel style={styles.panel}>
      <View style={styles.file}>
        <IconTile icon="folder-zip-outline" size={56} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {`${formatCount(countLayoutItems(layout), 'item')} · ${formatDateTime(layout.createdAt)}`}
          </Text>
        </View>
      </View>
      <View style={styles.tiles}>
        {tiles.map((tile) => (
          <CountTileView key={tile.label} {...tile} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg },
  file: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: 66, padding: SPACING.sm, borderRadius: RADIUS.icon, alignItems: 'center' },
});
