import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StorageVolume } from '@/domain/files/file-entry';
import { PRIMARY_VOLUME_ID } from '@/domain/files/storage-location';
import { formatBytes } from '@/domain/format';
import { Icon } from '@/ui/icon';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

type VolumeCardProps = { volume: StorageVolume; isLocked: boolean; onPress: () => void };

export function VolumeCard({ volume, isLocked, onPress }: VolumeCardProps): ReactNode {
  const { colors } = useTheme();
  const { id, name, freeBytes, totalBytes } = volume;
  const freeSpace = `${formatBytes(freeBytes)} free of ${formatBytes(totalBytes)}`;
  return (
    <Touchable
      label={`${name}, ${freeSpace}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.heading}>
        {id === PRIMARY_VOLUME_ID ? <IconTile icon="cellphone" /> : <IconTile icon="sd" color={ACCENT_COLORS.teal} />}
        <View style={styles.texts}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {freeSpace}
          </Text>
        </View>
        <Icon name={isLocked ? 'lock-outline' : 'chevron-right'} size={22} color={colors.textSecondary} />
      </View>
      <View aria-hidden>
        <ProgressBar label="Used space" fraction={1 - freeBytes / Math.max(1, totalBytes)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: 14, borderRadius: RADIUS.panel },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 1 },
});
