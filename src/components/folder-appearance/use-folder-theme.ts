import { useMemo } from 'react';

import { getBackdrop } from '@/domain/appearance/backdrop';
import type { FolderStyle } from '@/domain/folder-style';
import type { Theme } from '@/ui/create-theme';

import { createBackdropTheme } from './create-backdrop-theme';
import { useAppTheme } from '../app-theme';
import { useThemeFonts } from '../fonts/use-theme-fonts';

/** The theme that is readable on the folder's background, with the folder's font. */
export function useFolderTheme(folderStyle: FolderStyle): Theme {
  const appTheme = useAppTheme();
  const fonts = useThemeFonts(folderStyle.font, appTheme.fonts);
  // Every cell reads the theme, so its identity must survive a change of view mode or sort mode.
  const { backgroundKind, backgroundColor, backgroundImageRef, animationId } = folderStyle;
  return useMemo(() => {
    const backdrop = getBackdrop({ backgroundKind, backgroundColor, backgroundImageRef, animationId });
    return { ...(backdrop === null ? appTheme : createBackdropTheme(appTheme, backdrop)), fonts };
  }, [appTheme, fonts, backgroundKind, backgroundColor, backgroundImageRef, animationId]);
}
