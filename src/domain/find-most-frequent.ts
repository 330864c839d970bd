/** Every value that occurs at least as often as any other, in order of first occurrence. */
export function findMostFrequent<Value>(values: readonly Value[]): Value[] {
  const counts = new Map<Value, number>();
  let highestCount = 0;
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    highestCount = Math.max(highestCount, count);
  }
  return [...counts].filter(([, count]) => count === highestCount).map(([value]) => value);
}
