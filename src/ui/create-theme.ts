import { argbFromHex, Hct, hexFromArgb } from '@material/material-color-utilities';
import type { TextStyle } from 'react-native';

export const DEFAULT_SEED_COLOR = '#4156c6';
export const HEADING_FONT_FAMILY = 'Outfit_600SemiBold';

export type ThemeColors = {
  background: string;
  /** Sheets and dialogs. */
  overlay: string;
  /** Panels and rows. */
  surface: string;
  /** Search bars, tracks and skeletons. */
  surfaceHigh: string;
  text: string;
  textSecondary: string;
  outline: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
  error: string;
  onError: string;
  errorContainer: string;
  onErrorContainer: string;
  inverseSurface: string;
  onInverseSurface: string;
  inversePrimary: string;
  scrim: string;
};

/** A container color and the colors that are readable on it. */
export type Tones = { container: string; onContainer: string; accent: string };

type FontFace = Pick<TextStyle, 'fontFamily' | 'fontWeight'>;
export type ThemeFonts = Record<'heading' | 'body' | 'bodyMedium', FontFace> & {
  /** Multiplies the type scale's font sizes, for a typeface that draws its letters unusually small or wide. */
  sizeScale?: number;
};

export type Theme = {
  seedColor: string;
  isDark: boolean;
  colors: ThemeColors;
  fonts: ThemeFonts;
  getTones(color: string): Tones;
};

export const DEFAULT_FONTS: ThemeFonts = {
  heading: { fontFamily: HEADING_FONT_FAMILY },
  body: {},
  bodyMedium: { fontWeight: '500' },
};

const ERROR_HUE = 25;

/** Returns a function from a light-theme tone and a dark-theme tone to the color for `isDark`. */
function createPalette(hue: number, chroma: number, isDark: boolean): (lightTone: number, darkTone: number) => string {
  // The library's TonalPalette gives the same colors, but first searches for a key color, which takes far longer.
  return (lightTone, darkTone) => hexFromArgb(Hct.from(hue, chroma, isDark ? darkTone : lightTone).toInt());
}

function createColors(seedColor: string, isDark: boolean): ThemeColors {
  const { hue, chroma } = Hct.fromInt(argbFromHex(seedColor));
  const getPrimaryTone = createPalette(hue, chroma, isDark);
  const getSecondaryTone = createPalette(hue, Math.min(chroma, 36), isDark);
  const getNeutralTone = createPalette(hue, Math.min(chroma, 8), isDark);
  const getTintedNeutralTone = createPalette(hue, Math.min(chroma, 14), isDark);
  const getErrorTone = createPalette(ERROR_HUE, 76, isDark);
  const getMutedErrorTone = createPalette(ERROR_HUE, 32, isDark);
  return {
    background: getNeutralTone(95, 6),
    overlay: getNeutralTone(95, 9.5),
    surface: getNeutralTone(100, 14.5),
    surfaceHigh: getNeutralTone(90, 20),
    text: getNeutralTone(10, 92),
    textSecondary: getTintedNeutralTone(36, 74),
    outline: getTintedNeutralTone(50, 58),
    primary: getPrimaryTone(41, 80),
    onPrimary: getPrimaryTone(100, 18),
    primaryContainer: getSecondaryTone(90, 29),
    onPrimaryContainer: getPrimaryTone(16, 92),
    error: getErrorTone(41, 80),
    onError: getErrorTone(100, 18),
    errorContainer: getMutedErrorTone(91, 24),
    onErrorContainer: getErrorTone(18, 92),
    inverseSurface: getTintedNeutralTone(15, 90),
    onInverseSurface: getTintedNeutralTone(96, 12),
    inversePrimary: getPrimaryTone(80, 36),
    scrim: isDark ? '#000000a6' : '#00000080',
  };
}

function createTones(color: string, isDark: boolean): Tones {
  const { hue, chroma } = Hct.fromInt(argbFromHex(color));
  const getMutedTone = createPalette(hue, Math.min(chroma, isDark ? 26 : 22), isDark);
  const getVividTone = createPalette(hue, Math.min(chroma, 42), isDark);
  return { container: getMutedTone(89.5, 25), onContainer: getVividTone(28, 89), accent: getVividTone(42, 82) };
}

export function createTheme({ seedColor, isDark }: { seedColor: string; isDark: boolean }): Theme {
  // Solving a tone takes too long to repeat for every cell.
  const tonesByColor = new Map<string, Tones>();
  return {
    seedColor,
    isDark,
    colors: createColors(seedColor, isDark),
    fonts: DEFAULT_FONTS,
    getTones(color) {
      const tones = tonesByColor.get(color) ?? createTones(color, isDark);
      tonesByColor.set(color, tones);
      return tones;
    },
  };
}
