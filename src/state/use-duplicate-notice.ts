import { selectItemsByTarget } from '@/database/select-items';
import { addPathLabels } from '@/database/select-path-labels';

import { useDatabaseQuery } from './use-database-query';

/** Says where an item other than `ownItemId` holds `target`. Saving it again is allowed. An empty target has none. */
export function useDuplicateNotice(target: string, ownItemId: string | null = null): string | null {
  const { data } = useDatabaseQuery(
    ['duplicate', ownItemId, target],
    async (reader) => {
      const duplicates = (await selectItemsByTarget(reader, target)).filter(({ id }) => id !== ownItemId);
      const [duplicate] = await addPathLabels(reader, duplicates.slice(0, 1));
      return duplicate ? `Already saved in ${duplicate.pathLabel} as “${duplicate.name}”` : null;
    },
    { enabled: target !== '', gcTime: 0 },
  );
  return data ?? null;
}
