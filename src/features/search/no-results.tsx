import type { ReactNode } from 'react';

import type { SearchQuery } from '@/domain/search/search-query';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

type NoResultsProps = { query: SearchQuery; onClearFilter: () => void; onClearText: () => void };

export function NoResults({ query: { words, filter }, onClearFilter, onClearText }: NoResultsProps): ReactNode {
  if (words.length === 0) {
    return (
      <EmptyState
        illustration="magnify"
        title="Find anything"
        message="Search every folder by name or web address. What you open shows up here."
      />
    );
  }
  if (filter !== null) {
    return (
      <EmptyState
        illustration="filter-outline"
        title={`No matching ${filter}`}
        message="A filter is narrowing this search."
      >
        <Button variant="tonal" label="Search all types" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState illustration="magnify-close" title="No results" message="Check the spelling, or try fewer words.">
      <Button variant="tonal" label="Clear search" onPress={onClearText} />
    </EmptyState>
  );
}
