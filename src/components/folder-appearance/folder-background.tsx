import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAnimatedBackground } from '@/domain/appearance/animated-backgrounds';
import { getBackdrop, IMAGE_SCRIM_COLOR } from '@/domain/appearance/backdrop';
import type { FolderStyle } from '@/domain/folder-style';
import { useSetting } from '@/state/use-settings';

import { GlowBackground } from './glow-background';
import { StoredImage } from '../stored-image';

type FolderBackgroundProps = {
  folderStyle: FolderStyle;
  /** A preview moves without Pro. */
  isPreview?: boolean;
};

/** Fills its parent, behind the content. */
export function FolderBackground({ folderStyle, isPreview = false }: FolderBackgroundProps): ReactNode {
  const isPro = useSetting('isPro');
  const { backgroundKind, backgroundImageRef, animationId } = folderStyle;
  const backdrop = getBackdrop(folderStyle);
  if (backdrop === null) {
    return null;
  }
  if (backgroundKind === 'animated') {
    return <GlowBackground background={getAnimatedBackground(animationId)} isAnimated={isPro || isPreview} />;
  }
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: backdrop.baseColor }]}>
      {backgroundKind === 'image' && backgroundImageRef !== null && (
        <>
          <StoredImage reference={backgroundImageRef} style={StyleSheet.absoluteFill} />
          <View style={[StyleSheet.absoluteFill, { backgroundColor: IMAGE_SCRIM_COLOR }]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
