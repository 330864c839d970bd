import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FolderPicker } from '@/components/folder-picker/folder-picker';
import { formatCount } from '@/domain/format';
import type { InstalledApp } from '@/domain/installed-app';
import { useFolderLocation } from '@/state/item-queries';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';
import { useIsPhoneLandscape } from '@/ui/use-is-phone-landscape';

import { useAddApps } from './use-add-apps';

type AddAppsBarProps = { apps: InstalledApp[]; folderId: string; onFolderChange: (folderId: string) => void };

/** The destination and the Add button share one line, which leaves room for results above the keyboard. */
export function AddAppsBar({ apps, folderId, onFolderChange }: AddAppsBarProps): ReactNode {
  const { colors } = useTheme();
  const isLandscape = useIsPhoneLandscape();
  const [isPicking, setPicking] = useState(false);
  const destination = useFolderLocation(folderId).data?.folder;
  const addition = useAddApps();
  return (
    <View style={styles.bar}>
      <View style={[styles.destination, isLandscape ? styles.fixedWidth : styles.fill]}>
        <ListRow
          isDense
          isHighlighted
          title={destination?.name ?? ''}
          subtitle="Destination"
          trailing={<Icon name="unfold-more-horizontal" size={22} color={colors.textSecondary} />}
          onPress={() => setPicking(true)}
        />
      </View>
      <Button
        label={apps.length === 0 ? 'Add apps' : `Add ${formatCount(apps.length, 'app')}`}
        isDisabled={apps.length === 0 || destination === undefined}
        isBusy={addition.isPending}
        onPress={() => destination && addition.run({ apps, destinationId: destination.id })}
        style={!isLandscape && styles.button}
      />
      {isPicking && (
        <FolderPicker initialFolderId={folderId} onPick={onFolderChange} onClose={() => setPicking(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  destination: { borderRadius: RADIUS.sheet, overflow: 'hidden' },
  fill: { flex: 1 },
  fixedWidth: { width: 180 },
  button: { width: '48%' },
});
