import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { getAnimatedBackground } from '@/domain/appearance/animated-backgrounds';
import { RADIUS, SPACING } from '@/ui/tokens';

import { StillGlows } from './still-glows';

const { baseColor, glows } = getAnimatedBackground('ocean');

export const WALLPAPER_TEXT_SHADOW: TextStyle = {
  textShadowColor: '#000000b3',
  textShadowOffset: { width: 0, height: 1 },
  textShadowRadius: 3,
};

/** A placeholder wallpaper behind a preview. Android does not let apps read the real wallpaper. */
export function Wallpaper({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  return (
    <View style={[styles.wallpaper, style]}>
      <StillGlows glows={glows} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    padding: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
    backgroundColor: baseColor,
  },
});
