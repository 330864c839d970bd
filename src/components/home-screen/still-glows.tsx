import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Glow } from '@/domain/appearance/animated-backgrounds';

import { getGlowFrame, GlowImage } from '../folder-appearance/glow-image';

/** Fills its parent with an animated background at rest, as `BackgroundPainter.kt` draws it. */
export function StillGlows({ glows }: { glows: readonly Glow[] }): ReactNode {
  return (
    <View aria-hidden style={styles.background}>
      {glows.map((glow) => (
        <View key={glow.color} style={getGlowFrame(glow)}>
          <GlowImage color={glow.color} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ background: { position: 'absolute', inset: 0, overflow: 'hidden' } });
