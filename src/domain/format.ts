const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** `12345` → `12,345`. `toLocaleString` crosses to Java on every call in Hermes. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `formatCount(2, 'item')` → `2 items`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Decimal units, as Android shows them: `412 kB`, `1.5 GB`. */
export function formatBytes(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex++;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

export function formatPath(names: readonly string[]): string {
  return names.join(' › ');
}
