import { useMemo } from 'react';

import { getBackdrop } from '@/domain/appearance/backdrop';
import {
  compositeColors,
  getContrastRatio,
  MIN_LARGE_TEXT_CONTRAST,
  MIN_TEXT_CONTRAST,
} from '@/domain/appearance/color';
import { DEFAULT_FOLDER_STYLE, type FolderStyle } from '@/domain/folder-style';
import type { Item } from '@/domain/item';
import { useFolderLocation } from '@/state/item-queries';
import { useSetting } from '@/state/use-settings';
import { createTheme, type Theme } from '@/ui/create-theme';

import { useAppTheme } from '../app-theme';
import { useFolderTheme } from '../folder-appearance/use-folder-theme';

/** One location where an item's name appears. `location` completes the sentence "Hard to read …". */
export type NameSample = { location: string; backgroundColor: string; theme: Theme; isReadable: boolean };

function getBackgroundColor(folderStyle: FolderStyle, theme: Theme): string {
  return getBackdrop(folderStyle)?.worstCaseColor ?? theme.colors.background;
}

/** A name appears in its parent folder, and a folder's name also as the title on its own background. */
export function useNameSamples({ parentId, folderStyle, nameColor }: Item): NameSample[] {
  const parent = useFolderLocation(parentId).data?.folder;
  const parentStyle = parent?.folderStyle ?? DEFAULT_FOLDER_STYLE;
  const parentTheme = useFolderTheme(parentStyle);
  const ownTheme = useFolderTheme(folderStyle ?? DEFAULT_FOLDER_STYLE);

  function createSample(location: string, backgroundColor: string, theme: Theme, minContrast: number): NameSample {
    const isReadable = nameColor === null || getContrastRatio(nameColor, backgroundColor) >= minContrast;
    return { location, backgroundColor, theme, isReadable };
  }

  const samples: NameSample[] = [];
  if (folderStyle !== null) {
    const backgroundColor = getBackgroundColor(folderStyle, ownTheme);
    samples.push(createSample('as the title', backgroundColor, ownTheme, MIN_LARGE_TEXT_CONTRAST));
  }
  if (parentId !== null && parent !== undefined) {
    const backgroundColor = folderStyle?.folderColor
      ? parentTheme.getTones(folderStyle.folderColor).container
      : compositeColors(parentTheme.colors.surface, getBackgroundColor(parentStyle, parentTheme));
    samples.push(createSample(`in ${parent.name}`, backgroundColor, parentTheme, MIN_TEXT_CONTRAST));
  }
  return samples;
}

export function getReadabilityWarning(samples: NameSample[]): string | null {
  const locations = samples.filter(({ isReadable }) => !isReadable).map(({ location }) => location);
  return locations.length === 0 ? null : `Hard to read ${locations.join(' and ')}`;
}

/** A warning for a color that fades when the phone switches between light and dark mode, otherwise `null`. */
export function useOtherModeWarning({ parentId, nameColor }: Item): string | null {
  const { seedColor, isDark } = useAppTheme();
  const otherTheme = useMemo(() => createTheme({ seedColor, isDark: !isDark }), [seedColor, isDark]);
  const parentStyle = useFolderLocation(parentId).data?.folder.folderStyle ?? DEFAULT_FOLDER_STYLE;
  // A folder with its own background looks the same in both modes.
  const isSwitching = useSetting('themeMode') === 'system' && getBackdrop(parentStyle) === null;
  // No color reaches MIN_TEXT_CONTRAST in both modes, so the lower limit applies.
  const isFaint =
    nameColor !== null && getContrastRatio(nameColor, otherTheme.colors.surface) < MIN_LARGE_TEXT_CONTRAST;
  return isSwitching && isFaint ? `Easy to read now, but faint in ${isDark ? 'light' : 'dark'} mode` : null;
}
