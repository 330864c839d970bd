import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WHITE } from '@/domain/appearance/color';
import type { LauncherIcon } from '@/domain/home-screen/launcher-icon';
import { Text } from '@/ui/text';
import { RADIUS, SPACING } from '@/ui/tokens';

import { LauncherIconView } from './launcher-icon-view';
import { WALLPAPER_TEXT_SHADOW } from './wallpaper';

/** A quick link as a launcher with round icons shows it. */
export function ShortcutView({ label, icon, size }: { label: string; icon: LauncherIcon; size: number }): ReactNode {
  return (
    <View style={[styles.shortcut, { width: size * 1.5 }]}>
      <View style={styles.mask}>
        <LauncherIconView icon={icon} size={size} scheme="light" />
      </View>
      <Text variant="caption" isCentered numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', gap: SPACING.xs },
  mask: { borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: WHITE },
  label: { alignSelf: 'stretch', color: WHITE, ...WALLPAPER_TEXT_SHADOW },
});
