import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { useTheme } from './theme-context';

/** Source colors of the tones that identify a kind of content. */
export const ACCENT_COLORS = {
  blue: '#4a90e2',
  red: '#e05a52',
  green: '#45a862',
  amber: '#d49a3a',
  purple: '#b072d6',
  teal: '#00acc1',
} as const;

type TileProps = { size: number; backgroundColor: string; children: ReactNode };

/** The rounded square behind every icon that is not an app's own. */
export function Tile({ size, backgroundColor, children }: TileProps): ReactNode {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      {children}
    </View>
  );
}

type IconTileProps = { icon: IconName; color?: string; size?: number };

/** A glyph on a tonal tile. `color` is the source of the tones and defaults to the primary color. */
export function IconTile({ icon, color, size = 44 }: IconTileProps): ReactNode {
  const { colors, getTones } = useTheme();
  const tones = getTones(color ?? colors.primary);
  return (
    <Tile size={size} backgroundColor={tones.container}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tones.onContainer} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
