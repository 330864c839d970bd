export const WHITE = '#ffffff';
export const BLACK = '#000000';

/** WCAG AA. */
export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_LARGE_TEXT_CONTRAST = 3;

const CONTRAST_STEP_COUNT = 20;

type Channels = [red: number, green: number, blue: number];

export function parseByte(color: string, index: number): number {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
}

function formatByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

export function mapChannels(getValue: (channelIndex: number) => number): Channels {
  return [getValue(0), getValue(1), getValue(2)];
}

export function formatColor(channels: Channels): string {
  return `#${channels.map(formatByte).join('')}`;
}

/** Accepts three or six digits, with or without `#`, and returns `#rrggbb`. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/.exec(text.trim().toLowerCase())?.[1];
  if (digits === undefined) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** `#rrggbb` → `#rrggbbaa`. */
export function addOpacity(color: string, opacity: number): string {
  return color + formatByte(opacity * 255);
}

/** The opaque result of drawing `foreground`, which may be `#rrggbbaa`, over `background`. */
export function compositeColors(foreground: string, background: string): string {
  const opacity = foreground.length > 7 ? parseByte(foreground, 3) / 255 : 1;
  return formatColor(
    mapChannels((index) => parseByte(foreground, index) * opacity + parseByte(background, index) * (1 - opacity)),
  );
}

/** WCAG relative luminance, from 0 to 1. */
function getLuminance(color: string): number {
  const [red, green, blue] = mapChannels((index) => {
    const value = parseByte(color, index) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Whether white text is readable on `color`. Where it is not, black text is. */
export function isDarkColor(color: string): boolean {
  return getContrastRatio(WHITE, color) >= MIN_TEXT_CONTRAST;
}

/** No blend of `colors` is lighter than the result. */
export function getLightestBlend(colors: readonly string[]): string {
  return colors.reduce((lightest, color) => (getLuminance(color) > getLuminance(lightest) ? color : lightest));
}

/** No blend of `colors` is darker than the result. A blend can be darker than each of its parts, as red with green. */
export function getDarkestBlend(colors: readonly string[]): string {
  return formatColor(mapChannels((index) => Math.min(...colors.map((color) => parseByte(color, index)))));
}

/** Moves `color` toward `limit`, white or black, just far enough to be readable on every one of `backgrounds`. */
export function ensureContrast(color: string, backgrounds: readonly string[], limit: string): string {
  for (let step = 0; step < CONTRAST_STEP_COUNT; step++) {
    const candidate = compositeColors(addOpacity(limit, step / CONTRAST_STEP_COUNT), color);
    if (backgrounds.every((background) => getContrastRatio(candidate, background) >= MIN_TEXT_CONTRAST)) {
      return candidate;
    }
  }
  return limit;
}
