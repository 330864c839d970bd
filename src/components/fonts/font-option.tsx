import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RadioRow } from '@/ui/control-rows';
import { DEFAULT_FONTS } from '@/ui/create-theme';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { ThemeContext, useTheme } from '@/ui/theme-context';

import { useThemeFonts } from './use-theme-fonts';

type FontOptionProps = {
  font: string;
  name: string;
  description: string;
  isChecked: boolean;
  onPress: () => void;
  onRemove?: () => void;
};

/** A row that is set in the font that it selects. */
export function FontOption({ font, name, description, isChecked, onPress, onRemove }: FontOptionProps): ReactNode {
  const theme = useTheme();
  const fonts = useThemeFonts(font, DEFAULT_FONTS);
  return (
    <ThemeContext value={{ ...theme, fonts }}>
      <RadioRow
        isDense
        title={name}
        subtitle={description}
        leading={
          <Text aria-hidden variant="title" color="primary" allowFontScaling={false} isCentered style={styles.sample}>
            Aa
          </Text>
        }
        action={onRemove && <IconButton icon="trash-can-outline" label={`Remove ${name}`} onPress={onRemove} />}
        isChecked={isChecked}
        onPress={onPress}
      />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  sample: { minWidth: 36 },
});
