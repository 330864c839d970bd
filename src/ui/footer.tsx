import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SCREEN_MARGIN, SPACING } from './tokens';
import { useIsPhoneLandscape } from './use-is-phone-landscape';

type FooterProps = { notice: ReactNode; buttons: ReactNode; style?: StyleProp<ViewStyle> };

/** The bottom of a screen or sheet. In landscape it omits `buttons`, which the caller renders beside its title. */
export function Footer({ notice, buttons, style }: FooterProps): ReactNode {
  const shownButtons = !useIsPhoneLandscape() && buttons;
  if (!notice && !shownButtons) {
    return null;
  }
  return (
    <View style={[styles.footer, style]}>
      {notice}
      {shownButtons}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SCREEN_MARGIN, gap: SPACING.sm },
});
