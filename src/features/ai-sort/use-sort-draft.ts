import { useState } from 'react';

import { useGroupChoices, type GroupChoices, type ItemGroup } from '@/components/item-groups/use-group-choices';
import { collapseWhitespace } from '@/domain/names';
import { findByName } from '@/domain/search/find-by-name';
import type { SortProposal } from '@/services/ai-sort/propose-sort';

export type DraftGroup = ItemGroup & { destinationId: string | null };

export type SortDraft = {
  groups: DraftGroup[];
  choices: GroupChoices;
  renameGroup: (key: string, name: string) => void;
};

/** The proposal with the user's edits. A new name picks another destination, and never renames an existing folder. */
export function useSortDraft(proposal: SortProposal | undefined): SortDraft {
  const choices = useGroupChoices();
  const [namesByKey, setNamesByKey] = useState<Record<string, string>>({});
  const groups = (proposal?.groups ?? []).map((group): DraftGroup => {
    const name = namesByKey[group.key] ?? group.name;
    const folder = name === group.name ? group.folder : findByName(proposal?.destinations ?? [], name);
    return {
      key: group.key,
      name: folder?.name ?? name,
      destinationId: folder?.id ?? null,
      destinationLabel: folder === null ? 'New folder' : 'Your folder',
      items: group.items,
    };
  });
  return {
    groups,
    choices,
    renameGroup: (key, name) => setNamesByKey({ ...namesByKey, [key]: collapseWhitespace(name) }),
  };
}
