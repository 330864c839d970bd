import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { AnimatedBackground, Glow } from '@/domain/appearance/animated-backgrounds';
import { useIsMotionEnabled } from '@/state/use-is-motion-enabled';

/** An SVG is a bitmap on Android. Drawing a glow small and scaling it up takes a ninth of the memory. */
const GLOW_SCALE = 3;

const STOP_OFFSETS = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];

/** A half cosine, which leaves no visible center or rim. */
function getStopOpacity(offset: number): number {
  return (1 + Math.cos(offset * Math.PI)) / 2;
}

/** The offsets are percentages of the glow's drawn size. */
function createKeyframe(xOffset: number, yOffset: number, scale: number): CSSAnimationKeyframes[string] {
  return { transform: [{ translateX: `${xOffset}%` }, { translateY: `${yOffset}%` }, { scale: scale * GLOW_SCALE }] };
}

const REST_KEYFRAME = createKeyframe(0, 0, 1);

// The durations share no factor, so the picture rarely repeats.
const DRIFTS = [
  {
    animationDuration: '17s',
    animationName: {
      from: REST_KEYFRAME,
      '35%': createKeyframe(55, -35, 1.15),
      '70%': createKeyframe(-35, 40, 0.9),
      to: REST_KEYFRAME,
    },
  },
  {
    animationDuration: '13s',
    animationName: {
      from: REST_KEYFRAME,
      '40%': createKeyframe(-70, 25, 0.9),
      '75%': createKeyframe(20, 45, 1.15),
      to: REST_KEYFRAME,
    },
  },
  {
    animationDuration: '23s',
    animationName: {
      from: REST_KEYFRAME,
      '30%': createKeyframe(-45, -70, 1.3),
      '65%': createKeyframe(30, 80, 1.1),
      to: REST_KEYFRAME,
    },
  },
];

function GlowView({ glow, index, isPlaying }: { glow: Glow; index: number; isPlaying: boolean }): ReactNode {
  const gradientId = useId();
  const width = glow.width / GLOW_SCALE;
  const height = glow.height / GLOW_SCALE;
  return (
    <Animated.View
      testID="glow"
      style={{
        position: 'absolute',
        left: `${glow.x - width / 2}%`,
        top: `${glow.y - height / 2}%`,
        width: `${width}%`,
        height: `${height}%`,
        transform: [{ scale: GLOW_SCALE }],
        ...DRIFTS[index % DRIFTS.length],
        animationTimingFunction: 'ease-in-out',
        animationIterationCount: 'infinite',
        animationPlayState: isPlaying ? 'running' : 'paused',
      }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            {STOP_OFFSETS.map((offset) => (
              <Stop key={offset} offset={offset} stopColor={glow.color} stopOpacity={getStopOpacity(offset)} />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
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
