import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { selectFoldersByName, selectSubfolders } from '@/database/select-folders';
import { requireFolder } from '@/database/select-items';
import { addPathLabels } from '@/database/select-path-labels';
import type { Item } from '@/domain/item';
import type { SqlReader } from '@/ports/sql-database';
import { useDatabaseQuery } from '@/state/use-database-query';
import { NavigationRow } from '@/ui/control-rows';
import { EmptyState } from '@/ui/empty-state';
import { getRowPosition } from '@/ui/list-row';

import { ItemIcon } from '../item-icon';
import { QueryView } from '../query-view';

async function selectListedFolders(
  reader: SqlReader,
  folderId: string,
  query: string,
): Promise<(Item & { pathLabel?: string })[]> {
  return query === ''
    ? selectSubfolders(reader, await requireFolder(reader, folderId))
    : addPathLabels(reader, await selectFoldersByName(reader, query));
}

function NoFoldersState({ query }: { query: string }): ReactNode {
  return query === '' ? (
    <EmptyState
      illustration="folder-open-outline"
      title="No folders inside"
      message="Choose this folder, or make a new one here."
    />
  ) : (
    <EmptyState
      illustration="folder-search-outline"
      title="No folder found"
      message="Try another word, or make a new folder."
    />
  );
}

type FolderListProps = { folderId: string; query: string; onOpen: (folderId: string) => void };

/** The subfolders of `folderId`, or the folders that match `query` anywhere in the tree. */
export function FolderList({ folderId, query, onOpen }: FolderListProps): ReactNode {
  const foldersQuery = useDatabaseQuery(['pickerFolders', folderId, query], (reader) =>
    selectListedFolders(reader, folderId, query),
  );
  return (
    <QueryView query={foldersQuery} errorTitle="Can't load folders" skeleton={null}>
      {(folders) => {
        if (folders.length === 0) {
          return <NoFoldersState query={query} />;
        }
        return (
          <FlashList
            key={folderId}
            data={folders}
            keyExtractor={(folder) => folder.id}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item: folder, index }) => (
              <NavigationRow
                title={folder.name}
                subtitle={folder.pathLabel}
                isMultiline={false}
                leading={<ItemIcon item={folder} />}
                position={getRowPosition(index, folders.length)}
                onPress={() => onOpen(folder.id)}
              />
            )}
          />
        );
      }}
    </QueryView>
  );
}
