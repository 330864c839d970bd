import { argbFromHex, Hct, hexFromArgb, TonalPalette } from '@material/material-color-utilities';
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
export type ThemeFonts = Record<'heading' | 'body' | 'bodyMedium', FontFace>;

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
  const palette = TonalPalette.fromHueAndChroma(hue, chroma);
  return (lightTone, darkTone) => hexFromArgb(palette.tone(isDark ? darkTone : lightTone));
}

function createColors(seedColor: string, isDark: boolean): ThemeColors {
  const { hue, chroma } = Hct.fromInt(argbFromHex(seedColor));
  const primary = createPalette(hue, chroma, isDark);
  const secondary = createPalette(hue, Math.min(chroma, 36), isDark);
  const neutral = createPalette(hue, Math.min(chroma, 8), isDark);
  const tintedNeutral = createPalette(hue, Math.min(chroma, 14), isDark);
  const error = createPalette(ERROR_HUE, 76, isDark);
  const mutedError = createPalette(ERROR_HUE, 32, isDark);
  return {
    background: neutral(95, 6),
    overlay: neutral(95, 9.5),
    surface: neutral(100, 14.5),
    surfaceHigh: neutral(90, 20),
    text: neutral(10, 92),
    textSecondary: tintedNeutral(36, 74),
    outline: tintedNeutral(50, 58),
    primary: primary(41, 80),
    onPrimary: primary(100, 18),
    primaryContainer: secondary(90, 29),
    onPrimaryContainer: primary(16, 92),
    error: error(41, 80),
    onError: error(100, 18),
    errorContainer: mutedError(91, 24),
    onErrorContainer: error(18, 92),
    inverseSurface: tintedNeutral(15, 90),
    onInverseSurface: tintedNeutral(96, 12),
    inversePrimary: primary(80, 36),
    scrim: '#00000080',
  };
}

function createTones(color: string, isDark: boolean): Tones {
  const { hue, chroma } = Hct.fromInt(argbFromHex(color));
  const muted = createPalette(hue, Math.min(chroma, isDark ? 26 : 22), isDark);
  const vivid = createPalette(hue, Math.min(chroma, 42), isDark);
  return { container: muted(89.5, 25), onContainer: vivid(28, 89), accent: vivid(42, 82) };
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
