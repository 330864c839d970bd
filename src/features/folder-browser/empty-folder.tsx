import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AutomaticIconView } from '@/components/automatic-icon';
import { getFileIcon } from '@/domain/get-automatic-icon';
import { ROOT_FOLDER_ID, type Item } from '@/domain/item';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { ACCENT_COLORS } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';

const EMPTY_MESSAGE = 'This folder is empty — add or import items.';
const ICON_SIZE = 60;

function WelcomeIllustration(): ReactNode {
  const { colors, getTones } = useTheme();
  return (
    <View aria-hidden style={[styles.illustration, { backgroundColor: getTones(ACCENT_COLORS.blue).container }]}>
      <View style={[styles.appIcon, { backgroundColor: colors.surface }]}>
        <Icon name="dots-grid" size={30} color={colors.primary} />
      </View>
      <AutomaticIconView isOnTint size={ICON_SIZE} icon={getFileIcon('pdf')} />
      <AutomaticIconView
        isOnTint
        size={ICON_SIZE}
        icon={{ kind: 'glyph', glyph: 'map-marker', color: ACCENT_COLORS.green }}
      />
      <AutomaticIconView size={ICON_SIZE} icon={{ kind: 'video', color: '#e8833a' }} />
    </View>
  );
}

function Welcome(): ReactNode {
  const { colors } = useTheme();
  return (
    <EmptyState illustration={<WelcomeIllustration />} title="One place for all of it" message={EMPTY_MESSAGE}>
      <Button icon="auto-fix" label="Generate default app folders" onPress={() => router.push('/default-folders')} />
      <Button
        variant="tonal"
        icon="bookmark-multiple-outline"
        label="Import bookmarks"
        onPress={() => router.push('/import-bookmarks')}
      />
      <Button isCompact variant="text" label="Import a layout" onPress={() => router.push('/backup?action=import')} />
      <View style={styles.privacyNote}>
        <Icon name="lock-outline" size={16} color={colors.textSecondary} />
        <Text variant="secondary" color="textSecondary" style={styles.privacyText}>
          Everything stays on this phone
        </Text>
      </View>
    </EmptyState>
  );
}

export function EmptyFolder({ folder }: { folder: Item }): ReactNode {
  if (folder.id === ROOT_FOLDER_ID) {
    return <Welcome />;
  }
  return (
    <EmptyState
      illustration="folder-open-outline"
      color={folder.folderStyle?.folderColor ?? undefined}
      title="Nothing here yet"
      message={EMPTY_MESSAGE}
    >
      <Button
        variant="tonal"
        icon="tray-arrow-down"
        label="Import items"
        onPress={() => router.push({ pathname: '/import', params: { folderId: folder.id } })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: 2 * ICON_SIZE + 56,
    height: 2 * ICON_SIZE + 56,
    padding: 22,
    borderRadius: 50,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'space-between',
    transform: [{ rotate: '-5deg' }],
  },
  appIcon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  privacyText: { flexShrink: 1 },
});
