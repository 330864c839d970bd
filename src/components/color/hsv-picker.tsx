import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { addOpacity, BLACK, WHITE } from '@/domain/appearance/color';
import { convertHsvToHex, type Hsv } from '@/domain/appearance/hsv';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/ui/tokens';
import { useIsShortWindow } from '@/ui/use-is-short-window';

const THUMB_SIZE = 40;
const THUMB_MARGIN = (MIN_TOUCH_SIZE - THUMB_SIZE) / 2;
const HUE_COLORS = ['#ff0000', '#ffff00', '#00ff00', '#00ffff', '#0000ff', '#ff00ff', '#ff0000'] as const;
const LEFT_TO_RIGHT = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** Fractions of the thumb's range, from the top left. */
type Position = { x: number; y: number };

type ThumbAreaProps = {
  label: string;
  height: number;
  position: Position;
  thumbColor: string;
  onChange: (position: Position) => void;
  children: ReactNode;
};

function getFraction(offset: number, range: number): number {
  return Math.min(1, Math.max(0, (offset - MIN_TOUCH_SIZE / 2) / Math.max(1, range)));
}

function ThumbArea({ label, height, position, thumbColor, onChange, children }: ThumbAreaProps): ReactNode {
  const [width, setWidth] = useState(0);
  const range = { x: width - MIN_TOUCH_SIZE, y: height - MIN_TOUCH_SIZE };
  const moveThumb = ({ x, y }: Position): void => onChange({ x: getFraction(x, range.x), y: getFraction(y, range.y) });
  // Without a minimum distance, the gesture starts before the sheet can scroll.
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveThumb).onUpdate(moveThumb);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.area, { height }]}
      >
        {children}
        <View
          style={[styles.thumb, { left: position.x * range.x, top: position.y * range.y, backgroundColor: thumbColor }]}
        />
      </View>
    </GestureDetector>
  );
}

/** A saturation and brightness panel above a hue slider. TalkBack users type the hex code instead. */
export function HsvPicker({ hsv, onChange }: { hsv: Hsv; onChange: (hsv: Hsv) => void }): ReactNode {
  const pureColor = convertHsvToHex({ hue: hsv.hue, saturation: 1, value: 1 });
  const panelHeight = useIsShortWindow() ? 110 : 210;
  return (
    <View style={styles.picker}>
      <ThumbArea
        label="Saturation and brightness"
        height={panelHeight}
        position={{ x: hsv.saturation, y: 1 - hsv.value }}
        thumbColor={convertHsvToHex(hsv)}
        onChange={({ x, y }) => onChange({ ...hsv, saturation: x, value: 1 - y })}
      >
        <LinearGradient {...LEFT_TO_RIGHT} colors={[WHITE, pureColor]} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={[addOpacity(BLACK, 0), BLACK]} style={StyleSheet.absoluteFill} />
      </ThumbArea>
      <ThumbArea
        label="Hue"
        height={MIN_TOUCH_SIZE}
        position={{ x: hsv.hue, y: 0 }}
        thumbColor={pureColor}
        onChange={({ x }) => onChange({ ...hsv, hue: x })}
      >
        <LinearGradient {...LEFT_TO_RIGHT} colors={HUE_COLORS} style={StyleSheet.absoluteFill} />
      </ThumbArea>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  area: { borderRadius: RADIUS.panel, overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    margin: THUMB_MARGIN,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: WHITE,
    boxShadow: '0 1px 4px #00000066',
  },
});
