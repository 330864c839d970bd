import { FOLDER_COLORS } from '@/domain/folder-style';

export type NamedColor = { name: string; color: string };

function createSwatches(colorsByName: Record<string, string>): NamedColor[] {
  return Object.entries(colorsByName).map(([name, color]) => ({ name, color }));
}

const [BLUE, CORAL, GREEN, AMBER, ORCHID, CYAN] = FOLDER_COLORS;

export const FOLDER_SWATCHES = createSwatches({
  Coral: CORAL,
  Amber: AMBER,
  Green: GREEN,
  Cyan: CYAN,
  Blue: BLUE,
  Orchid: ORCHID,
});

export const BACKGROUND_SWATCHES = createSwatches({
  Blush: '#ffd6d6',
  Sand: '#f7dfb5',
  Mint: '#c8ecd0',
  Ice: '#c2e9f0',
  Sky: '#cfdfff',
  Lilac: '#ecd5f7',
  Stone: '#e2dfda',
  Wine: '#6b1f35',
  Cocoa: '#5a3a1e',
  Forest: '#1c4d37',
  Navy: '#1d3570',
  Plum: '#46286b',
  Black: '#000000',
});

/** The first seven are readable on light panels, the others on dark ones. */
export const NAME_SWATCHES = createSwatches({
  Red: '#b3261e',
  Rust: '#8f4700',
  Green: '#1b6b37',
  Teal: '#00646f',
  Blue: '#2450b8',
  Purple: '#7b35a8',
  Black: '#000000',
  Salmon: '#ffb0a6',
  Gold: '#ffcf70',
  Mint: '#93e3a9',
  Sky: '#9fcdff',
  Lilac: '#e3b7ff',
  White: '#ffffff',
});

export function getColorLabel(color: string, swatches: NamedColor[]): string {
  return swatches.find((swatch) => swatch.color === color)?.name ?? color.toUpperCase();
}
