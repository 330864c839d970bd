import fc from 'fast-check';

import { ANIMATED_BACKGROUNDS } from '@/domain/appearance/animated-backgrounds';
import { getBackdrop, IMAGE_SCRIM_COLOR, type Backdrop, type BackgroundStyle } from '@/domain/appearance/backdrop';
import { addOpacity, compositeColors, getContrastRatio } from '@/domain/appearance/color';
import { DEFAULT_FOLDER_STYLE } from '@/domain/folder-style';
import { createTheme, DEFAULT_SEED_COLOR, type Theme } from '@/ui/create-theme';

import { createBackdropTheme } from './create-backdrop-theme';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 150 };
const anyColor = fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const anyOpacity = fc.integer({ min: 0, max: 255 }).map((value) => value / 255);

function createStyledTheme(style: Partial<BackgroundStyle>, isDark: boolean, seedColor = DEFAULT_SEED_COLOR) {
  const backdrop = getBackdrop({ ...DEFAULT_FOLDER_STYLE, ...style }) as Backdrop;
  return createBackdropTheme(createTheme({ seedColor, isDark }), backdrop);
}

/** The lowest contrast of any text role: directly on `pixelColor`, on a panel over it, in a sheet and on a button. */
function getMinimumContrast({ colors }: Theme, pixelColor: string) {
  const backgrounds = [pixelColor, colors.overlay].flatMap((color) => [
    color,
    compositeColors(colors.surface, color),
    compositeColors(colors.surfaceHigh, color),
  ]);
  const textColors = [colors.text, colors.textSecondary, colors.primary, colors.error];
  return Math.min(
    getContrastRatio(colors.onPrimary, colors.primary),
    ...textColors.flatMap((text) => backgrounds.map((background) => getContrastRatio(text, background))),
  );
}

describe.each([false, true])('with isDark=%j in the app theme', (isDark) => {
  test('text reaches 4.5:1 on any background color', () => {
    const property = fc.property(anyColor, (backgroundColor) => {
      const theme = createStyledTheme({ backgroundKind: 'color', backgroundColor }, isDark);

      expect(getMinimumContrast(theme, backgroundColor)).toBeGreaterThanOrEqual(4.5);
    });

    fc.assert(property, {
      ...PROPERTY_OPTIONS,
      examples: [['#000000'], ['#767676'], ['#777777'], ['#edfb4e'], ['#ffffff']],
    });
  });

  test('text reaches 4.5:1 on any pixel of an image, with any wallpaper color', () => {
    const property = fc.property(anyColor, anyColor, (pixelColor, seedColor) => {
      const theme = createStyledTheme(
        { backgroundKind: 'image', backgroundImageRef: 'appfile:a.jpeg' },
        isDark,
        seedColor,
      );

      expect(getMinimumContrast(theme, compositeColors(IMAGE_SCRIM_COLOR, pixelColor))).toBeGreaterThanOrEqual(4.5);
    });

    fc.assert(property, { ...PROPERTY_OPTIONS, examples: [['#ffffff', DEFAULT_SEED_COLOR]] });
  });

  test.each(ANIMATED_BACKGROUNDS)(
    'text reaches 4.5:1 on any overlap of the glows of $id',
    ({ id, baseColor, glows }) => {
      const theme = createStyledTheme({ backgroundKind: 'animated', animationId: id }, isDark);
      const anyLayers = fc.tuple(...glows.map(({ color }) => anyOpacity.map((opacity) => addOpacity(color, opacity))));
      const property = fc.property(anyLayers, (layers) => {
        const pixelColor = layers.reduce((color, layer) => compositeColors(layer, color), baseColor);

        expect(getMinimumContrast(theme, pixelColor)).toBeGreaterThanOrEqual(4.5);
      });

      fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
    },
  );

  test('a folder tile reaches 4.5:1 with any folder color', () => {
    const { getTones } = createTheme({ seedColor: DEFAULT_SEED_COLOR, isDark });
    const property = fc.property(anyColor, (folderColor) => {
      const { container, onContainer } = getTones(folderColor);

      expect(getContrastRatio(onContainer, container)).toBeGreaterThanOrEqual(4.5);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('uses dark text on a light background in a dark app', () => {
  expect(createStyledTheme({ backgroundKind: 'color', backgroundColor: '#ffd6d6' }, true).isDark).toBe(false);
});

test('shows the first animated background for an unknown id', () => {
  expect(createStyledTheme({ backgroundKind: 'animated', animationId: 'unknown' }, false).colors.background).toBe(
    '#17142b',
  );
});
