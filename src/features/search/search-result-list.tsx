import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SelectionStore } from '@/components/selection/selection-store';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { SearchQuery, SearchResult } from '@/domain/search/search-query';
import { useShowFolder } from '@/state/browser-store';
import { useOpenItem } from '@/state/use-open-item';
import { getRowPosition } from '@/ui/list-row';
import { SectionTitle } from '@/ui/section';
import { SNACKBAR_CLEARANCE } from '@/ui/snackbar';

import { SearchResultRow } from './search-result-row';

type SearchResultListProps = {
  /** A new identity scrolls the list to its top. */
  query: SearchQuery;
  results: SearchResult[];
  selectionStore: SelectionStore;
  onEndReached: () => void;
};

export function SearchResultList({ query, results, selectionStore, onEndReached }: SearchResultListProps): ReactNode {
  const showFolder = useShowFolder();
  const openItem = useOpenItem();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={(result) => result.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={query.words.length === 0 ? <SectionTitle>Recently opened</SectionTitle> : null}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      renderItem={({ item: result, index }) => (
        <SearchResultRow
          result={result}
          words={query.words}
          position={getRowPosition(index, results.length)}
          selectionStore={selectionStore}
          onShow={(item) => showFolder(item.parentId ?? ROOT_FOLDER_ID, item.id)}
          onOpen={openItem}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SNACKBAR_CLEARANCE },
});
