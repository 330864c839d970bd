import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { ItemIcon } from '@/components/item-icon';
import { CountBadge } from '@/ui/count-badge';
import { useTheme } from '@/ui/theme-context';
import { RADIUS } from '@/ui/tokens';

import type { DragController } from './create-drag-controller';
import type { DragStore } from './drag-store';
import { LONG_PRESS_DELAY_MS } from '../cells/cell-context';

/** After the cell's own long press, so that lifting the finger is never taken for a tap. */
const ACTIVATION_DELAY_MS = LONG_PRESS_DELAY_MS + 60;
const PREVIEW_SIZE = 76;

function DragPreview({ dragStore }: { dragStore: DragStore }): ReactNode {
  const { colors } = useTheme();
  const drag = useStore(dragStore, (state) => state.drag);
  if (drag === null || drag.isDropped) {
    return null;
  }
  return (
    <View
      style={[
        styles.preview,
        { backgroundColor: colors.overlay },
        drag.position.folderId !== null && styles.overFolder,
      ]}
    >
      <ItemIcon item={drag.item} size={56} />
      {drag.draggedIds.size > 1 && (
        <View style={styles.count}>
          <CountBadge count={drag.draggedIds.size} />
        </View>
      )}
    </View>
  );
}

type DragAreaProps = { controller: DragController; dragStore: DragStore; children: ReactNode };

/** One gesture for the whole list, so that cells stay cheap and recyclable. The preview follows on the UI thread. */
export function DragArea({ controller, dragStore, children }: DragAreaProps): ReactNode {
  const { startGesture, moveGesture, endGesture } = controller;
  const finger = useSharedValue({ x: 0, y: 0 });
  const fingerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get().x }, { translateY: finger.get().y }],
  }));
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(ACTIVATION_DELAY_MS)
        .onStart(({ x, y }) => scheduleOnRN(startGesture, { x, y }))
        .onUpdate(({ x, y }) => {
          finger.set({ x, y });
          scheduleOnRN(moveGesture, { x, y });
        })
        .onEnd((_event, isCompleted) => scheduleOnRN(endGesture, isCompleted)),
    [finger, startGesture, moveGesture, endGesture],
  );

  useEffect(() => () => endGesture(false), [endGesture]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        {children}
        <Animated.View aria-hidden style={[styles.finger, fingerStyle]}>
          <DragPreview dragStore={dragStore} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  finger: { position: 'absolute', top: -PREVIEW_SIZE * 0.75, left: -PREVIEW_SIZE / 2, pointerEvents: 'none' },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: RADIUS.panel,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 6px 18px #00000047',
  },
  overFolder: { transform: [{ scale: 0.7 }] },
  count: { position: 'absolute', top: -4, right: -4 },
});
