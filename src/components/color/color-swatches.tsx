import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { addOpacity, BLACK, isDarkColor, WHITE } from '@/domain/appearance/color';
import { Icon, type IconName } from '@/ui/icon';
import { useTheme } from '@/ui/theme-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/ui/tokens';

import { ColorPickerSheet } from './color-picker-sheet';
import type { NamedColor } from './swatch-colors';

const COLUMN_COUNT = 7;

type SwatchProps = { label: string; color: string; isSelected: boolean; icon?: IconName; onPress: () => void };

function Swatch({
  label,
  color,
  isSelected,
  icon = isSelected ? 'check' : undefined,
  onPress,
}: SwatchProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.text : 'transparent' }]}>
        <View
          style={[styles.dot, { backgroundColor: color, borderColor: addOpacity(colors.text, isDark ? 0.3 : 0.14) }]}
        >
          {icon && <Icon name={icon} size={20} color={isDarkColor(color) ? WHITE : BLACK} />}
        </View>
      </View>
    </Pressable>
  );
}

type ColorSwatchesProps = {
  /** Names the group and titles the color picker. */
  label: string;
  swatches: NamedColor[];
  value: string | null;
  onChange: (color: string) => void;
};

/** Preset colors, followed by one that opens the full color picker. */
export function ColorSwatches({ label, swatches, value, onChange }: ColorSwatchesProps): ReactNode {
  const { colors, seedColor } = useTheme();
  const [isPicking, setPicking] = useState(false);
  const isCustom = value !== null && !swatches.some(({ color }) => color === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {swatches.map(({ name, color }) => (
        <Swatch key={color} label={name} color={color} isSelected={color === value} onPress={() => onChange(color)} />
      ))}
      <Swatch
        label={`Custom ${label.toLowerCase()}`}
        icon="eyedropper-variant"
        color={isCustom ? value : colors.surfaceHigh}
        isSelected={isCustom}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <ColorPickerSheet
          title={label}
          initialColor={value ?? seedColor}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { maxWidth: 440, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  // Rounded down, so that the last cell never wraps.
  cell: { width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`, alignItems: 'center' },
  pressed: { opacity: 0.7 },
  ring: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  dot: { flex: 1, borderWidth: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
