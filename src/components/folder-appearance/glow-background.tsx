import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import type { AnimatedBackground, Glow } from '@/domain/appearance/animated-backgrounds';
import { useIsMotionEnabled } from '@/state/use-is-motion-enabled';

import { getGlowFrame, GlowImage } from './glow-image';

/** The offsets are percentages of the glow's size. */
function createKeyframe(xOffset: number, yOffset: number, scale: number): CSSAnimationKeyframes[string] {
  return { transform: [{ translateX: `${xOffset}%` }, { translateY: `${yOffset}%` }, { scale }] };
}

const REST_KEYFRAME = createKeyframe(0, 0, 1);

// The durations share no factor, so the picture rarely repeats.
const DRIFTS = [
  {
    animationDuration: '17s',
    animationName: {
      from: REST_KEYFRAME,
      '35%': createKeyframe(18, -12, 1.15),
      '70%': createKeyframe(-12, 13, 0.9),
      to: REST_KEYFRAME,
    },
  },
  {
    animationDuration: '13s',
    animationName: {
      from: REST_KEYFRAME,
      '40%': createKeyframe(-23, 8, 0.9),
      '75%': createKeyframe(7, 15, 1.15),
      to: REST_KEYFRAME,
    },
  },
  {
    animationDuration: '23s',
    animationName: {
      from: REST_KEYFRAME,
      '30%': createKeyframe(-15, -23, 1.3),
      '65%': createKeyframe(10, 27, 1.1),
      to: REST_KEYFRAME,
    },
  },
];

function GlowView({ glow, index, isPlaying }: { glow: Glow; index: number; isPlaying: boolean }): ReactNode {
  return (
    <Animated.View
      testID="glow"
      style={{
        ...getGlowFrame(glow),
        ...DRIFTS[index % DRIFTS.length],
        animationTimingFunction: 'ease-in-out',
        animationIterationCount: 'infinite',
        animationPlayState: isPlaying ? 'running' : 'paused',
      }}
    >
      <GlowImage color={glow.color} />
    </Animated.View>
  );
}

type GlowBackgroundProps = { background: AnimatedBackground; isAnimated: boolean };

/** Fills its parent. The motion is a CSS animation, which runs on the UI thread without React. */
export function GlowBackground({ background, isAnimated }: GlowBackgroundProps): ReactNode {
  const isPlaying = useIsMotionEnabled() && isAnimated;
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: background.baseColor }]}>
      {background.glows.map((glow, index) => (
        <GlowView key={glow.color} glow={glow} index={index} isPlaying={isPlaying} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
