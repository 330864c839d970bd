import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { ACCENT_COLORS, Tile } from './icon-tile';
import { useTheme } from './theme-context';
import { RADIUS } from './tokens';

type IllustrationProps = { icon: IconName; color?: string };

/** A glyph on a stack of tilted tiles, for empty, error and result states. */
export function Illustration({ icon, color }: IllustrationProps): ReactNode {
  const { colors, getTones } = useTheme();
  const tones = getTones(color ?? colors.primary);
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.backdrop, { backgroundColor: tones.container }]} />
      <View style={[styles.largeDot, { backgroundColor: getTones(ACCENT_COLORS.amber).container }]} />
      <View style={[styles.smallDot, { backgroundColor: getTones(ACCENT_COLORS.green).container }]} />
      <View style={styles.foreground}>
        <Tile size={80} backgroundColor={colors.surface}>
          <Icon name={icon} size={42} color={tones.accent} />
        </Tile>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 184, height: 152, alignItems: 'center', justifyContent: 'center' },
  backdrop: { position: 'absolute', width: 128, height: 128, borderRadius: 40, transform: [{ rotate: '-7deg' }] },
  largeDot: { position: 'absolute', top: 6, right: 0, width: 24, height: 24, borderRadius: RADIUS.pill },
  smallDot: {
    position: 'absolute',
    bottom: 14,
    left: 4,
    width: 16,
    height: 16,
    borderRadius: 5,
    transform: [{ rotate: '20deg' }],
  },
  foreground: { transform: [{ rotate: '4deg' }] },
});
