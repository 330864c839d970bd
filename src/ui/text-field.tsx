import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme-context';
import { RADIUS, SPACING, TYPE_SCALE } from './tokens';

export type TextFieldHandle = TextInput;

type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextFieldHandle>;
  label: string;
  error?: string | null;
  /** Shown below the field while there is no error. */
  hint?: string | null;
};

export function TextField({ label, error, hint, ...props }: TextFieldProps): ReactNode {
  const { colors, fonts } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const activeColor = error ? 'error' : 'primary';
  const isActive = isFocused || Boolean(error);
  const message = error ?? hint;
  return (
    <View>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: isActive ? colors[activeColor] : colors.surface },
        ]}
      >
        <Text aria-hidden variant="caption" color={isActive ? activeColor : 'textSecondary'} style={styles.label}>
          {label}
        </Text>
        <TextInput
          {...props}
          aria-label={label}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.outline}
          cursorColor={colors.primary}
          style={[styles.input, fonts.body, { color: colors.text }]}
        />
      </View>
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={error ? 'error' : 'textSecondary'}
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.icon, borderWidth: 2 },
  label: { paddingHorizontal: 14, paddingTop: SPACING.sm, pointerEvents: 'none' },
  // The input extends under the label, so that the whole box takes the tap.
  input: {
    marginTop: -SPACING.xl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
    paddingHorizontal: 14,
    minHeight: 58,
    fontSize: TYPE_SCALE.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  message: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
