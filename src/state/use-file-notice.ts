import type { Item } from '@/domain/item';

/** Replaces a document's subtitle when its file is unavailable, for example "Memory card not inserted". */
export function useFileNotice(_item: Item): string | null {
  return null;
}
