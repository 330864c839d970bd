import { selectItemsByTarget } from '@/database/select-items';
import { addPathLabels } from '@/database/select-path-labels';
import type { ShareEntry } from '@/domain/share/list-share-entries';
import { useDatabaseQuery } from '@/state/use-database-query';

/** Says where the library already holds the link of `entry`. Saving it again is still allowed. */
export function useDuplicateNotice(entry: ShareEntry, { isEnabled }: { isEnabled: boolean }): string | null {
  const url = 'url' in entry ? entry.url : null;
  const { data: notice = null } = useDatabaseQuery(
    ['shareDuplicate', url],
    async (reader) => {
      const items = url === null ? [] : await selectItemsByTarget(reader, url);
      const [item] = await addPathLabels(reader, items.slice(0, 1));
      return item === undefined ? null : `Already saved in ${item.pathLabel}`;
    },
    { enabled: isEnabled },
  );
  return notice;
}
