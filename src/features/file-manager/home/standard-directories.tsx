import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StorageVolume } from '@/domain/files/file-entry';
import type { DirectorySegment } from '@/services/file-operations/storage-roots';
import { Icon, type IconName } from '@/ui/icon';
import { ACCENT_COLORS } from '@/ui/icon-tile';
import { SectionTitle } from '@/ui/section';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useDirectoryListing } from '../use-directory-listing';

const MIN_TILE_WIDTH = 104;

const STANDARD_DIRECTORIES: { name: string; label: string; icon: IconName; color: string }[] = [
  { name: 'Download', label: 'Downloads', icon: 'download-outline', color: ACCENT_COLORS.blue },
  { name: 'Documents', label: 'Documents', icon: 'file-document-outline', color: ACCENT_COLORS.amber },
  { name: 'DCIM', label: 'Camera', icon: 'camera-outline', color: ACCENT_COLORS.red },
  { name: 'Pictures', label: 'Pictures', icon: 'image-outline', color: ACCENT_COLORS.green },
  { name: 'Music', label: 'Music', icon: 'music-note-outline', color: ACCENT_COLORS.purple },
  { name: 'Movies', label: 'Movies', icon: 'movie-open-outline', color: ACCENT_COLORS.teal },
];

type StandardDirectoriesProps = { volume: StorageVolume; onNavigate: (path: DirectorySegment[]) => void };

/** Tiles for those of Android's standard directories that exist on `volume`. */
export function StandardDirectories({ volume, onNavigate }: StandardDirectoriesProps): ReactNode {
  const { getTones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const entries = useDirectoryListing(volume.uri).data ?? [];
  const tiles = STANDARD_DIRECTORIES.flatMap((tile) => {
    const directory = entries.find((entry) => entry.isDirectory && entry.name === tile.name);
    return directory ? { ...tile, directory, tones: getTones(tile.color) } : [];
  });
  if (tiles.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle>Quick access</SectionTitle>
      <View style={styles.grid}>
        {tiles.map(({ label, icon, directory, tones }) => (
          <Touchable
            key={label}
            label={label}
            onPress={() => onNavigate([volume, directory])}
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: tones.container }]}
          >
            <Icon name={icon} size={26} color={tones.onContainer} />
            <Text variant="label" numberOfLines={1} style={{ color: tones.onContainer }}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, padding: 14, gap: SPACING.md, borderRadius: RADIUS.panel },
});
