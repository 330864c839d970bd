import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { parseHexColor } from '@/domain/appearance/color';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';
import { useIsShortWindow } from '@/ui/use-is-short-window';

type ColorPickerSheetProps = {
  title: string;
  initialColor: string;
  onPick: (color: string) => void;
  onClose: () => void;
};

export function ColorPickerSheet({ title, initialColor, onPick, onClose }: ColorPickerSheetProps): ReactNode {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const [hexText, setHexText] = useState(initialColor.toUpperCase());
  const [color, setColor] = useState(initialColor);
  const [isSubmitted, setSubmitted] = useState(false);
  const isValid = parseHexColor(hexText) !== null;

  function changeHexText(text: string): void {
    setHexText(text);
    setColor(parseHexColor(text) ?? color);
  }

  function submitColor(): void {
    setSubmitted(true);
    if (isValid) {
      onClose();
      onPick(color);
    }
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Use this color" onPress={submitColor} />}>
      <View style={styles.hexRow}>
        <View style={[styles.sample, { backgroundColor: color, borderColor: colors.outline }]} />
        <View style={styles.hexField}>
          <TextField
            label="Hex code"
            value={hexText}
            error={isSubmitted && !isValid ? 'Enter six digits, like #4156C6.' : null}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={changeHexText}
            onSubmitEditing={submitColor}
          />
        </View>
      </View>
      <ColorPicker
        boundedThumb
        value={color}
        sliderThickness={36}
        thumbSize={36}
        thumbShape="ring"
        onCompleteJS={({ hex }) => changeHexText(hex.slice(0, 7).toUpperCase())}
        style={styles.picker}
      >
        <Panel1 style={[styles.panel, { height: isShortWindow ? 110 : 210 }]} />
        <HueSlider style={styles.slider} />
      </ColorPicker>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  panel: { borderRadius: RADIUS.panel },
  slider: { borderRadius: 18 },
  hexRow: { flexDirection: 'row', gap: SPACING.sm },
  sample: { width: 62, height: 62, borderRadius: RADIUS.icon, borderWidth: StyleSheet.hairlineWidth },
  hexField: { flex: 1 },
});
