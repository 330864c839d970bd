import { DAY_MS } from './durations';
import type { Item } from './item';

export const TRASH_RETENTION_DAYS = 30;
export const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * DAY_MS;

/** Identifies one deleted item with its subtree. `deletionId` is shared by the items of one user action. */
export type TrashEntryKey = { deletionId: string; trashRootId: string };

/** One entry of a deletion, or all of them without `trashRootId`. */
export type TrashScope = { deletionId: string; trashRootId?: string };

export type TrashEntry = Item &
  TrashEntryKey & {
    deletedAt: number;
    descendantCount: number;
    /** Empty when the original folder is no longer in the tree. */
    pathLabel: string;
  };

/** Whole days until an entry expires, rounded up. A clock that was set back adds none. */
export function getRemainingDayCount(deletedAt: number, currentTime: number): number {
  const dayCount = Math.ceil((deletedAt + TRASH_RETENTION_MS - currentTime) / DAY_MS);
  return Math.min(Math.max(dayCount, 0), TRASH_RETENTION_DAYS);
}
