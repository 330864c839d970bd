import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useIsMotionEnabled } from '@/state/use-is-motion-enabled';

const ENTRANCE = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 12 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
} as const;

/** Fills its parent and fades its content in, once, when it mounts. */
export function EntranceView({ children }: { children: ReactNode }): ReactNode {
  const [isAnimated] = useState(useIsMotionEnabled());
  return <Animated.View style={[styles.fill, isAnimated && ENTRANCE]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
