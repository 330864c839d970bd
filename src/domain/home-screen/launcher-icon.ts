import { WHITE } from '../appearance/color';
import { getAutomaticIcon, getIconColor, type AutomaticIcon } from '../get-automatic-icon';
import type { AppIdentity, InstalledApp } from '../installed-app';
import type { Item } from '../item';
import { createFixedColor, getThemedColor, type HomeScreenTheme, type ThemedColor } from './home-screen-theme';

const GLYPH_SCALE = 0.55;
export const TILE_CORNER_RATIO = 0.3;
/** Favicons are drawn for a light tab bar, so their tile is light in both schemes. */
const FAVICON_TILE_COLOR = createFixedColor('#ecedf5');

/** `scale` is the font size as a fraction of the icon's size. `name` is a Material Design Icons name. */
export type IconSymbol = ({ kind: 'glyph'; name: string } | { kind: 'text'; text: string }) & {
  scale: number;
  color: ThemedColor;
};

/** A centered square crop. `scale` is a fraction of the icon's size, and `cornerRatio` of the crop's. */
type IconImage = { uri: string; scale: number; cornerRatio: number };

/** An icon as three layers, bottom first, that can be drawn without JavaScript. */
export type LauncherIcon = {
  tileColor: ThemedColor | null;
  image: IconImage | null;
  symbol: IconSymbol | null;
  /** Replaces this icon when its image cannot be decoded or its glyph is unknown. */
  fallback: LauncherIcon | null;
};

export type IconContext = {
  theme: HomeScreenTheme;
  /** Where an app occurs twice, the first icon wins. */
  appIcons: readonly Pick<InstalledApp, keyof AppIdentity | 'iconUri'>[];
  getAppFileUri(reference: string): string;
};

export function createGlyphIcon(name: string, color: string, theme: HomeScreenTheme): LauncherIcon {
  const symbolColor = getThemedColor(theme, (palette) => palette.getTones(color).onContainer);
  return createTonalIcon({ kind: 'glyph', name, scale: GLYPH_SCALE, color: symbolColor }, color, theme);
}

function createTextIcon(text: string, color: string, theme: HomeScreenTheme): LauncherIcon {
  const symbolColor = getThemedColor(theme, (palette) => palette.getTones(color).onContainer);
  return createTonalIcon({ kind: 'text', text, scale: text.length > 2 ? 0.27 : 0.4, color: symbolColor }, color, theme);
}

function createTonalIcon(symbol: IconSymbol, color: string, theme: HomeScreenTheme): LauncherIcon {
  const tileColor = getThemedColor(theme, (palette) => palette.getTones(color).container);
  return { tileColor, image: null, symbol, fallback: null };
}

function createVideoIcon(tileColor: ThemedColor): LauncherIcon {
  const symbol: IconSymbol = { kind: 'glyph', name: 'play', scale: GLYPH_SCALE, color: createFixedColor(WHITE) };
  return { tileColor, image: null, symbol, fallback: null };
}

function createImageIcon(image: IconImage, fallback: LauncherIcon): LauncherIcon {
  return { tileColor: null, image, symbol: null, fallback };
}

function createAppIcon(app: AppIdentity, fallback: LauncherIcon, { appIcons }: IconContext): LauncherIcon {
  const copies = appIcons.filter(({ packageName }) => packageName === app.packageName);
  // A custom icon names only the package, which may exist only in the work profile.
  const uri = (copies.find(({ profileId }) => profileId === app.profileId) ?? copies[0])?.iconUri;
  // The file is already round, and a crop would cut off a work profile's badge.
  return uri ? createImageIcon({ uri, scale: 1, cornerRatio: 0 }, fallback) : fallback;
}

function convertAutomaticIcon(icon: AutomaticIcon, item: Item, context: IconContext): LauncherIcon {
  const { theme } = context;
  switch (icon.kind) {
    case 'app':
      return createAppIcon(icon.app, convertAutomaticIcon(icon.fallback, item, context), context);
    case 'embedded': {
      const monogram = convertAutomaticIcon(getAutomaticIcon({ ...item, embeddedIcon: null }), item, context);
      const image = { uri: icon.dataUri, scale: GLYPH_SCALE, cornerRatio: 0 };
      return { ...createImageIcon(image, monogram), tileColor: FAVICON_TILE_COLOR };
    }
    case 'thumbnail':
      return {
        ...createVideoIcon(getThemedColor(theme, (palette) => palette.colors.outline)),
        image: { uri: context.getAppFileUri(icon.reference), scale: 1, cornerRatio: TILE_CORNER_RATIO },
      };
    case 'video':
      return createVideoIcon(createFixedColor(icon.color));
    case 'glyph':
      return createGlyphIcon(icon.glyph, icon.color, theme);
    case 'text':
      return createTextIcon(icon.text, icon.color, theme);
  }
}

export function usesAppIcon(item: Item): boolean {
  return item.type === 'app' || item.iconKind === 'app';
}

/** The item's custom icon, otherwise its automatic one. Animated icons show their first frame. */
export function createLauncherIcon(item: Item, context: IconContext): LauncherIcon {
  const automaticIcon = getAutomaticIcon(item);
  const fallback = convertAutomaticIcon(automaticIcon, item, context);
  if (item.iconRef === null) {
    return fallback;
  }
  switch (item.iconKind) {
    case 'auto':
      return fallback;
    case 'image':
      return createImageIcon(
        { uri: context.getAppFileUri(item.iconRef), scale: 1, cornerRatio: TILE_CORNER_RATIO },
        fallback,
      );
    case 'app':
      return createAppIcon({ packageName: item.iconRef, profileId: null }, fallback, context);
    case 'glyph':
      return { ...createGlyphIcon(item.iconRef, getIconColor(automaticIcon), context.theme), fallback };
  }
}
