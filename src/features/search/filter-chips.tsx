import type { ReactNode } from 'react';

import { formatNumber } from '@/domain/format';
import { SEARCH_FILTERS, sumMatchCounts, type MatchCounts, type SearchFilter } from '@/domain/search/search-query';
import { Chip, ChipRow } from '@/ui/chip';
import type { IconName } from '@/ui/icon';

const FILTER_CHIPS: Record<SearchFilter, { label: string; icon: IconName }> = {
  apps: { label: 'Apps', icon: 'apps' },
  folders: { label: 'Folders', icon: 'folder-outline' },
  links: { label: 'Links', icon: 'link-variant' },
  videos: { label: 'Videos', icon: 'play-circle-outline' },
  files: { label: 'Files', icon: 'file-document-outline' },
};

type FilterChipsProps = {
  counts: MatchCounts;
  filter: SearchFilter | null;
  onChange: (filter: SearchFilter | null) => void;
};

/** Offers only the filters that have a match, and the active one. */
export function FilterChips({ counts, filter, onChange }: FilterChipsProps): ReactNode {
  const offeredFilters = SEARCH_FILTERS.filter((candidate) => candidate in counts || candidate === filter);
  if (offeredFilters.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      <Chip
        label={`All ${formatNumber(sumMatchCounts(counts))}`}
        isSelected={filter === null}
        onPress={() => onChange(null)}
      />
      {offeredFilters.map((candidate) => (
        <Chip
          key={candidate}
          label={`${FILTER_CHIPS[candidate].label} ${formatNumber(counts[candidate] ?? 0)}`}
          icon={FILTER_CHIPS[candidate].icon}
          isSelected={candidate === filter}
          onPress={() => onChange(candidate === filter ? null : candidate)}
        />
      ))}
    </ChipRow>
  );
}
