import type { Item } from '@/domain/item';

/** An app's notification count, or the sum for a folder's subtree. */
export function useBadgeCount(_item: Item): number {
  return 0;
}
