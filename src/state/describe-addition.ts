import { formatCount, formatNumber } from '@/domain/format';

/** The result of adding shortcuts to a folder, for example "2 apps added, 1 already here". */
export function describeAddition(noun: string, addedCount: number, skippedCount: number): string {
  if (addedCount === 0) {
    return 'Already in this folder';
  }
  const skipped = skippedCount === 0 ? '' : `, ${formatNumber(skippedCount)} already here`;
  return `${formatCount(addedCount, noun)} added${skipped}`;
}
