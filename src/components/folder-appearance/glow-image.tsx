import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import type { Glow } from '@/domain/appearance/animated-backgrounds';

import glowAsset from '../../../assets/glow.png';

export function getGlowFrame({
  x,
  y,
  width,
  height,
}: Glow): Pick<ViewStyle, 'position' | 'left' | 'top' | 'width' | 'height'> {
  return {
    position: 'absolute',
    left: `${x - width / 2}%`,
    top: `${y - height / 2}%`,
    width: `${width}%`,
    height: `${height}%`,
  };
}

/** Fills its parent with an ellipse of `color` that fades out toward its edge. */
export function GlowImage({ color }: { color: string }): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={glowAsset}
      tintColor={color}
      contentFit="fill"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
