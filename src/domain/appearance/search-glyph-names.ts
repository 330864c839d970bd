/** The names that hold every word of `query`: first those that start with it, then whole words, then the rest. */
export function searchGlyphNames<Name extends string>(names: readonly Name[], query: string): Name[] {
  const words = query
    .toLowerCase()
    .split(/[\s-]+/)
    .filter(Boolean);
  const phrase = words.join('-');
  const prefixMatches: Name[] = [];
  const wordMatches: Name[] = [];
  const otherMatches: Name[] = [];
  for (const name of names.filter((name) => words.every((word) => name.includes(word)))) {
    if (`${name}-`.startsWith(`${phrase}-`)) {
      prefixMatches.push(name);
    } else if (words.every((word) => `-${name}-`.includes(`-${word}-`))) {
      wordMatches.push(name);
    } else {
      otherMatches.push(name);
    }
  }
  return prefixMatches.concat(wordMatches, otherMatches);
}

/** `map-marker` → `Map marker`. */
export function formatGlyphName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).replace(/-/g, ' ');
}
