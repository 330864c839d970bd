import type { ComponentProps, ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { useIsMotionEnabled } from '@/state/use-is-motion-enabled';
import { Icon } from '@/ui/icon';

import { findIconMotion, type IconMotion } from './icon-motions';

function MotionView({ motion, children }: { motion: IconMotion; children: ReactNode }): ReactNode {
  const isPlaying = useIsMotionEnabled();
  // A paused glyph could stay tilted or faded, so the animation is removed instead.
  return (
    <Animated.View
      testID="icon-motion"
      style={isPlaying && { ...motion.animation, animationIterationCount: 'infinite' }}
    >
      {children}
    </Animated.View>
  );
}

/** A glyph with a motion preset. A missing or unknown `motionId` leaves it still. */
export function MovingGlyph({
  motionId,
  ...props
}: ComponentProps<typeof Icon> & { motionId: string | null }): ReactNode {
  const motion = findIconMotion(motionId);
  const glyph = <Icon {...props} />;
  return motion === undefined ? glyph : <MotionView motion={motion}>{glyph}</MotionView>;
}
