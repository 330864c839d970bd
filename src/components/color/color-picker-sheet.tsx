import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseHexColor } from '@/domain/appearance/color';
import { convertHexToHsv, convertHsvToHex, type Hsv } from '@/domain/appearance/hsv';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';

import { HsvPicker } from './hsv-picker';

type ColorPickerSheetProps = {
  title: string;
  initialColor: string;
  onPick: (color: string) => void;
  onClose: () => void;
};

export function ColorPickerSheet({ title, initialColor, onPick, onClose }: ColorPickerSheetProps): ReactNode {
  const { colors } = useTheme();
  const [hexText, setHexText] = useState(initialColor.toUpperCase());
  // Kept as HSV, because gray and black have no hue to return to.
  const [hsv, setHsv] = useState(convertHexToHsv(initialColor));
  const color = convertHsvToHex(hsv);
  const [isSubmitted, setSubmitted] = useState(false);
  const isValid = parseHexColor(hexText) !== null;

  function changeHexText(text: string): void {
    setHexText(text);
    const typedColor = parseHexColor(text);
    if (typedColor !== null) {
      setHsv(convertHexToHsv(typedColor));
    }
  }

  function changeHsv(nextHsv: Hsv): void {
    setHsv(nextHsv);
    setHexText(convertHsvToHex(nextHsv).toUpperCase());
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
      <HsvPicker hsv={hsv} onChange={changeHsv} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hexRow: { flexDirection: 'row', gap: SPACING.sm },
  sample: { width: 62, height: 62, borderRadius: RADIUS.icon, borderWidth: StyleSheet.hairlineWidth },
  hexField: { flex: 1 },
});
