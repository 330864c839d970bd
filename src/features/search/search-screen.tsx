import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { QueryView } from '@/components/query-view';
import { SelectionActionBar } from '@/components/selection/selection-action-bar';
import { setSelection, useHasSelection, useSelectionStore } from '@/components/selection/selection-store';
import { SelectionTopBar } from '@/components/selection/selection-top-bar';
import { selectMatchingIds, selectRecentlyOpenedItems } from '@/database/search-items';
import { parseSearchWords, type SearchFilter, type SearchQuery } from '@/domain/search/search-query';
import type { Dependencies } from '@/ports/dependencies';
import { useBrowserStore } from '@/state/browser-store';
import { useServiceMutation } from '@/state/use-service-mutation';
import { navigateBack } from '@/ui/navigate-back';
import { ListBody, ScreenFrame } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SCREEN_MARGIN, SPACING } from '@/ui/tokens';

import { FilterChips } from './filter-chips';
import { NoResults } from './no-results';
import { SearchResultList } from './search-result-list';
import { useMatchCounts, useSearchResults } from './use-search';

/** Includes the matches that the list has not loaded. */
async function selectResultIds({ database }: Dependencies, query: SearchQuery): Promise<string[]> {
  return query.words.length === 0
    ? (await selectRecentlyOpenedItems(database)).map((item) => item.id)
    : selectMatchingIds(database, query);
}

export function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<SearchFilter | null>(null);
  const query = useMemo(() => ({ words: parseSearchWords(text), filter }), [text, filter]);
  const { query: resultsQuery, loadNextPage } = useSearchResults(query);
  const counts = useMatchCounts(query.words);

  const browserFolderId = useStore(useBrowserStore(), (state) => state.folderId);
  const selectionStore = useSelectionStore();
  const isSelecting = useHasSelection(selectionStore);
  const fullSelection = useServiceMutation(selectResultIds, { onSuccess: (ids) => setSelection(selectionStore, ids) });

  return (
    <ScreenFrame>
      {isSelecting && <SelectionTopBar store={selectionStore} onSelectAll={() => fullSelection.run(query)} />}
      {/* The field is hidden, not unmounted, so that ending a selection does not raise the keyboard. */}
      <View style={[styles.field, isSelecting && styles.hidden]}>
        <SearchField autoFocus label="Search everything" value={text} onChangeText={setText} onBack={navigateBack} />
      </View>
      <ListBody>
        {query.words.length > 0 && <FilterChips counts={counts} filter={filter} onChange={setFilter} />}
        <QueryView query={resultsQuery} errorTitle="Can't search right now">
          {(results) =>
            results.length === 0 ? (
              <NoResults query={query} onClearFilter={() => setFilter(null)} onClearText={() => setText('')} />
            ) : (
              <SearchResultList
                query={query}
                results={results}
                selectionStore={selectionStore}
                onEndReached={loadNextPage}
              />
            )
          }
        </QueryView>
      </ListBody>
      {isSelecting && <SelectionActionBar store={selectionStore} folderId={browserFolderId} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  hidden: { display: 'none' },
});
