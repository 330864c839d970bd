import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShortcutView } from '@/components/home-screen/shortcut-view';
import { Wallpaper } from '@/components/home-screen/wallpaper';
import type { LauncherIcon } from '@/domain/home-screen/launcher-icon';
import { RADIUS, SPACING } from '@/ui/tokens';

const ICON_SIZE = 64;

function NeighborIcon(): ReactNode {
  return (
    <View style={styles.neighbor}>
      <View style={styles.neighborIcon} />
      <View style={styles.neighborLabel} />
    </View>
  );
}

/** The quick link between two other icons of a home screen. `icon` is `null` while it loads. */
export function QuickLinkPreview({ label, icon }: { label: string; icon: LauncherIcon | null }): ReactNode {
  return (
    <View accessible role="img" aria-label={`Quick link preview: ${label}`}>
      <Wallpaper style={styles.wallpaper}>
        <NeighborIcon />
        {icon === null ? <NeighborIcon /> : <ShortcutView label={label} icon={icon} size={ICON_SIZE} />}
        <NeighborIcon />
      </Wallpaper>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { minHeight: 180, flexDirection: 'row' },
  neighbor: { width: ICON_SIZE * 1.5, alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
  neighborIcon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: RADIUS.pill, backgroundColor: '#ffffff21' },
  neighborLabel: { width: 44, height: 8, borderRadius: RADIUS.pill, backgroundColor: '#ffffff21' },
});
