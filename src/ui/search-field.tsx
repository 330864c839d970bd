import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useTheme } from './theme-context';
import { BOTTOM_BAR_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPE_SCALE } from './tokens';

type SearchFieldProps = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  /** Replaces the search icon with a Back button. */
  onBack?: () => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChangeText, onBack, autoFocus }: SearchFieldProps): ReactNode {
  const { colors, fonts } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceHigh }]}>
      {onBack ? (
        <IconButton icon="arrow-left" label="Back" onPress={onBack} />
      ) : (
        <View style={styles.icon}>
          <Icon name="magnify" color={colors.textSecondary} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, fonts.body, { color: colors.text }]}
      />
      {value !== '' && <IconButton icon="close" label="Clear" onPress={() => onChangeText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.pill, flexDirection: 'row', alignItems: 'center' },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BOTTOM_BAR_HEIGHT,
    fontSize: TYPE_SCALE.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
