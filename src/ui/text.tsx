import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ThemeColors } from './create-theme';
import { useTheme } from './theme-context';
import { TYPE_SCALE, type TextVariant } from './tokens';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  isCentered?: boolean;
};

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps): ReactNode {
  const { colors, fonts } = useTheme();
  const { face, fontSize, lineHeight } = TYPE_SCALE[variant];
  const size = { fontSize: fontSize * (fonts.sizeScale ?? 1), lineHeight };
  // Android ignores `aria-live` on text, and does not announce an alert by its role.
  const isLive = props['aria-live'] === 'polite' || props.role === 'alert';
  return (
    <NativeText
      {...props}
      accessibilityLiveRegion={isLive ? 'polite' : undefined}
      style={[size, fonts[face], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
