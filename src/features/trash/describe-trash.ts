import type { SubtreeSummary } from '@/database/select-subtrees';
import { formatCount } from '@/domain/format';
import { getRemainingDayCount, type TrashEntry } from '@/domain/trash';

export function describeRemainingTime({ deletedAt }: TrashEntry, currentTime: number): string {
  const dayCount = getRemainingDayCount(deletedAt, currentTime);
  return dayCount === 0 ? 'Expires today' : `${formatCount(dayCount, 'day')} left`;
}

export function describeOrigin({ pathLabel }: TrashEntry): string {
  return pathLabel === '' ? 'Its folder was deleted' : pathLabel;
}

export function describePermanentDeletion({ itemCount, descendantCount, storedFileCount }: SubtreeSummary): string {
  const contents = descendantCount === 0 ? '' : ` and the ${formatCount(descendantCount, 'item')} inside`;
  const files =
    storedFileCount === 0
      ? ''
      : ` This also deletes ${formatCount(storedFileCount, 'file')} stored in this app, which may be your only copy.`;
  return `${formatCount(itemCount, 'item')}${contents} will be deleted for good.${files}`;
}
