import { formatColor, mapChannels, parseByte } from './color';

/** Each component runs from 0 to 1. */
export type Hsv = { hue: number; saturation: number; value: number };

/** Where red, green and blue peak on the hue circle, in sixths. */
const CHANNEL_HUES = [0, 2, 4];

export function convertHsvToHex({ hue, saturation, value }: Hsv): string {
  return formatColor(
    mapChannels((channelIndex) => {
      const offset = Math.abs(hue * 6 - (CHANNEL_HUES[channelIndex] ?? 0));
      const distance = Math.min(offset, 6 - offset);
      // A channel is full within one sixth of its peak, and empty beyond two.
      const absence = Math.min(1, Math.max(0, distance - 1));
      return 255 * value * (1 - saturation * absence);
    }),
  );
}

export function convertHexToHsv(color: string): Hsv {
  const channels = mapChannels((channelIndex) => parseByte(color, channelIndex) / 255);
  const value = Math.max(...channels);
  const range = value - Math.min(...channels);
  if (range === 0) {
    return { hue: 0, saturation: 0, value };
  }
  const peakIndex = channels.indexOf(value);
  const shift = ((channels[(peakIndex + 1) % 3] ?? 0) - (channels[(peakIndex + 2) % 3] ?? 0)) / range;
  return { hue: (((CHANNEL_HUES[peakIndex] ?? 0) + shift + 6) % 6) / 6, saturation: range / value, value };
}
