import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { IconSymbol } from '@/domain/home-screen/launcher-icon';

const CODE_POINTS: Record<string, number | string> = MaterialCommunityIcons.glyphMap;

function getGlyphText(name: string): string | null {
  const codePoint = CODE_POINTS[name];
  return typeof codePoint === 'number' ? String.fromCodePoint(codePoint) : null;
}

/** Kotlin has the icon font but not its names, so each glyph symbol gains its character as `text`. */
export function serializeForLauncher(value: unknown): string {
  return JSON.stringify(value, (key, field: unknown) => {
    const symbol = key === 'symbol' ? (field as IconSymbol | null) : null;
    return symbol?.kind === 'glyph' ? { ...symbol, text: getGlyphText(symbol.name) } : field;
  });
}
