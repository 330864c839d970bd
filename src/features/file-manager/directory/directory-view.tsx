import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clearSelection } from '@/components/selection/selection-store';
import { SelectionTopBar } from '@/components/selection/selection-top-bar';
import type { FileEntry } from '@/domain/files/file-entry';
import { filterEntries } from '@/domain/files/sort-entries';
import { formatPath } from '@/domain/format';
import type { DirectorySegment } from '@/services/file-operations/storage-roots';
import { openFile } from '@/services/open-item';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useSetting } from '@/state/use-settings';
import { ScreenFrame } from '@/ui/screen';

import type { EntryOverlay } from '../actions/entry-overlay';
import { EntryOverlays } from '../actions/entry-overlays';
import type { PendingTransfer, Transfer } from '../actions/use-transfer';
import { useDirectoryListing } from '../use-directory-listing';
import { DirectoryBottomBar } from './directory-bottom-bar';
import { DirectoryContent } from './directory-content';
import { DirectoryTopBar } from './directory-top-bar';
import { EntryActionBar } from './entry-action-bar';
import { useEntrySelection } from './use-entry-selection';

type DirectoryViewProps = {
  directory: DirectorySegment;
  path: DirectorySegment[];
  transfer: Transfer;
  scrollOffsetsByUri: Map<string, number>;
  onNavigate: (path: DirectorySegment[]) => void;
  onBack: () => void;
};

export function DirectoryView({
  directory,
  path,
  transfer,
  scrollOffsetsByUri,
  onNavigate,
  onBack,
}: DirectoryViewProps): ReactNode {
  const listingQuery = useDirectoryListing(directory.uri);
  const includesHidden = useSetting('hiddenFilesEnabled');

  const fileLaunch = useServiceMutation(openFile);
  const [overlay, setOverlay] = useState<EntryOverlay | null>(null);
  const [typedQuery, setQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const allEntries = listingQuery.isSuccess ? listingQuery.data : undefined;
  const entries = useMemo(
    () => filterEntries(allEntries ?? [], { query, includesHidden }),
    [allEntries, query, includesHidden],
  );

  const { selectionStore, isSelecting, selectAllEntries, getSelectedEntries } = useEntrySelection(entries);

  function openEntry({ uri, name, isDirectory, mimeType }: FileEntry): void {
    if (isDirectory) {
      scrollOffsetsByUri.delete(uri);
      onNavigate([...path, { uri, name }]);
    } else {
      fileLaunch.run({ uri, mimeType });
    }
  }

  function beginTransfer(pending: PendingTransfer): void {
    clearSelection(selectionStore);
    setQuery('');
    transfer.beginTransfer(pending);
  }

  return (
    <ScreenFrame>
      {isSelecting ? (
        <SelectionTopBar store={selectionStore} onSelectAll={selectAllEntries} />
      ) : (
        <DirectoryTopBar
          path={path}
          onNavigate={onNavigate}
          onBack={onBack}
          onSelectAll={entries.length > 0 ? selectAllEntries : null}
        />
      )}
      <View style={styles.content}>
        <DirectoryContent
          directory={directory}
          listingQuery={listingQuery}
          entries={entries}
          query={query}
          scrollOffsetsByUri={scrollOffsetsByUri}
          selectionStore={selectionStore}
          onOpen={openEntry}
          onOpenMenu={(entry) => setOverlay({ kind: 'menu', entries: [entry] })}
          onClearQuery={() => setQuery('')}
          onShowVolumes={() => onNavigate([])}
        />
      </View>
      {isSelecting ? (
        <EntryActionBar
          onOpenOverlay={(kind) => setOverlay({ kind, entries: getSelectedEntries() })}
          onTransfer={(mode) => beginTransfer({ mode, entries: getSelectedEntries() })}
        />
      ) : (
        <DirectoryBottomBar
          directoryUri={listingQuery.isError ? null : directory.uri}
          transfer={transfer}
          query={typedQuery}
          onQueryChange={setQuery}
        />
      )}
      {overlay && (
        <EntryOverlays
          overlay={overlay}
          directoryUri={directory.uri}
          location={formatPath(path.map((segment) => segment.name))}
          onChange={setOverlay}
          onTransfer={beginTransfer}
          onFinished={() => clearSelection(selectionStore)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
