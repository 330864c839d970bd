import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollBody } from './screen';
import { SCREEN_MARGIN, SPACING } from './tokens';
import { useIsPhoneLandscape } from './use-is-phone-landscape';
import { useIsShortWindow } from './use-is-short-window';

type PreviewBodyProps = {
  preview: ReactNode;
  /** Keeps `preview` in view in portrait too, unless a large font scale leaves no room for `children`. */
  isPinned?: boolean;
  /** Comes first in the scrolling content. */
  banner?: ReactNode;
  children: ReactNode;
};

/** A `ScrollBody` that starts with `preview`. In landscape, `preview` stays beside the content that scrolls. */
export function PreviewBody({ preview, isPinned = false, banner, children }: PreviewBodyProps): ReactNode {
  const isLandscape = useIsPhoneLandscape();
  const isShortWindow = useIsShortWindow();
  const isFixed = isLandscape || (isPinned && !isShortWindow);
  return (
    <View style={[styles.fill, isLandscape && styles.sideBySide]}>
      {isFixed && <View style={isLandscape ? styles.previewBeside : styles.previewAbove}>{preview}</View>}
      <View style={styles.fill}>
        <ScrollBody>
          {banner}
          {!isFixed && preview}
          {children}
        </ScrollBody>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  previewAbove: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  previewBeside: { width: '46%', paddingLeft: SCREEN_MARGIN, gap: SPACING.sm, overflow: 'hidden' },
});
