import type { Item } from '@/domain/item';

/** Replaces a synced folder's item count when its playlist needs attention, for example "Reconnect". */
export function usePlaylistNotice(_item: Item): string | null {
  return null;
}
