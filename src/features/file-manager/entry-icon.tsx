import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AutomaticIconView } from '@/components/automatic-icon';
import { WHITE } from '@/domain/appearance/color';
import type { FileEntry } from '@/domain/files/file-entry';
import { getFileExtension } from '@/domain/files/file-names';
import { getFileIcon } from '@/domain/get-automatic-icon';
import { useDependencies } from '@/state/dependencies-context';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { RADIUS } from '@/ui/tokens';

/** Covers its parent when the entry is a picture or video. Until it loads, and if it fails, the parent shows through. */
export function EntryThumbnail({ entry }: { entry: FileEntry }): ReactNode {
  const uri = useDependencies().deviceStorage.getThumbnailUri(entry);
  if (uri === null) {
    return null;
  }
  // A file that is replaced keeps its URI.
  const cacheKey = `${uri}#${entry.modifiedAt}`;
  return (
    <>
      <Image accessibilityLabel="" source={{ uri, cacheKey }} recyclingKey={cacheKey} style={StyleSheet.absoluteFill} />
      {entry.mimeType?.startsWith('video/') && (
        <View style={styles.playMark}>
          <Icon name="play" size={14} color={WHITE} />
        </View>
      )}
    </>
  );
}

export function EntryTypeIcon({ entry, size }: { entry: FileEntry; size: number }): ReactNode {
  return entry.isDirectory ? (
    <IconTile icon="folder" size={size} />
  ) : (
    <AutomaticIconView icon={getFileIcon(getFileExtension(entry.name))} size={size} />
  );
}

export function EntryIcon({ entry }: { entry: FileEntry }): ReactNode {
  return (
    <View aria-hidden style={styles.icon}>
      <EntryTypeIcon entry={entry} size={44} />
      <EntryThumbnail entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { borderRadius: 13, overflow: 'hidden' },
  playMark: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: '#00000099',
  },
});
