import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlowBackground } from '@/components/folder-appearance/glow-background';
import { MovingGlyph } from '@/components/item-appearance/moving-glyph';
import { getAnimatedBackground } from '@/domain/appearance/animated-backgrounds';
import { addOpacity, WHITE } from '@/domain/appearance/color';
import type { IconName } from '@/ui/icon';
import { Tile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { RADIUS, SPACING } from '@/ui/tokens';

const TILE_COLOR = addOpacity(WHITE, 0.16);

type ProHeroProps = { animationId: string; icon: IconName; title: string; message: string };

/** `animationId` names a dark background. */
export function ProHero({ animationId, icon, title, message }: ProHeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      <GlowBackground isAnimated background={getAnimatedBackground(animationId)} />
      <Tile size={56} backgroundColor={TILE_COLOR}>
        <MovingGlyph name={icon} size={30} color={WHITE} motionId="pulse" />
      </Tile>
      <View aria-live="polite" style={styles.texts}>
        <Text variant="title" style={styles.text}>
          {title}
        </Text>
        <Text style={[styles.text, styles.message]}>{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 20, gap: SPACING.xxl, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  texts: { gap: 2 },
  text: { color: WHITE },
  message: { fontSize: 14 },
});
