import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { countEntries, formatEntryCounts } from '@/domain/files/describe-entry';
import type { FileEntry } from '@/domain/files/file-entry';
import type { DirectorySegment } from '@/services/file-operations/storage-roots';
import { LargeTitle, ListBody } from '@/ui/screen';
import { SkeletonList } from '@/ui/skeleton-list';
import { useIsShortWindow } from '@/ui/use-is-short-window';

import { DirectoryError, EmptyDirectory } from './directory-states';
import type { EntryHandlers } from './entry-cells';
import { EntryList } from './entry-list';

type DirectoryContentProps = EntryHandlers & {
  directory: DirectorySegment;
  listingQuery: UseQueryResult<FileEntry[]>;
  /** The listing after the filters. */
  entries: FileEntry[];
  query: string;
  scrollOffsetsByUri: Map<string, number>;
  onClearQuery: () => void;
  onShowVolumes: () => void;
};

export function DirectoryContent({
  directory,
  listingQuery,
  entries,
  query,
  scrollOffsetsByUri,
  onClearQuery,
  onShowVolumes,
  ...handlers
}: DirectoryContentProps): ReactNode {
  const subtitle = formatEntryCounts(countEntries(entries)).join(' · ') || undefined;
  const header = useIsShortWindow() ? null : <LargeTitle title={directory.name} subtitle={subtitle} />;
  if (entries.length > 0) {
    return (
      <EntryList
        {...handlers}
        key={query}
        entries={entries}
        header={header}
        initialOffset={query === '' ? (scrollOffsetsByUri.get(directory.uri) ?? 0) : 0}
        onScroll={(offset) => query === '' && scrollOffsetsByUri.set(directory.uri, offset)}
      />
    );
  }
  return (
    <>
      {header}
      {listingQuery.isError && (
        <DirectoryError directoryUri={directory.uri} error={listingQuery.error} onShowVolumes={onShowVolumes} />
      )}
      {listingQuery.isSuccess && (
        <EmptyDirectory
          query={query}
          hiddenCount={listingQuery.data.length}
          onClearQuery={onClearQuery}
          onShowVolumes={onShowVolumes}
        />
      )}
      {listingQuery.isPending && (
        <ListBody>
          <SkeletonList />
        </ListBody>
      )}
    </>
  );
}
