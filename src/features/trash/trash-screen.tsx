import { useState, type ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { selectTrashEntries } from '@/database/select-trash';
import { formatCount } from '@/domain/format';
import { TRASH_RETENTION_DAYS, type TrashEntry } from '@/domain/trash';
import { usePagedDatabaseQuery } from '@/state/use-paged-database-query';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigate-back';
import { ListBody, Screen } from '@/ui/screen';

import { PurgeDialog } from './purge-dialog';
import { TrashEntryMenu } from './trash-entry-menu';
import { TrashList } from './trash-list';
import { useRestoreEntries } from './use-restore-entries';
import { useTrashSummary } from './use-trash-summary';

type Overlay = { kind: 'menu'; entry: TrashEntry } | { kind: 'purge'; entry: TrashEntry | null };

function EmptyTrashState(): ReactNode {
  return (
    <EmptyState
      illustration="delete-empty-outline"
      title="Trash is empty"
      message={`Items that you delete wait here for ${TRASH_RETENTION_DAYS} days, in case you change your mind.`}
    >
      <Button variant="tonal" label="Back to my folders" onPress={navigateBack} />
    </EmptyState>
  );
}

export function TrashScreen(): ReactNode {
  const { query, loadNextPage } = usePagedDatabaseQuery(['trashEntries'], selectTrashEntries);
  const entryCount = useTrashSummary(null)?.itemCount ?? 0;
  const restoreEntries = useRestoreEntries();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <Screen
      title="Trash"
      subtitle={
        entryCount > 0 ? `${formatCount(entryCount, 'item')} · deleted after ${TRASH_RETENTION_DAYS} days` : undefined
      }
      actions={
        entryCount > 0 && (
          <Button
            isCompact
            variant="dangerText"
            label="Empty Trash"
            onPress={() => setOverlay({ kind: 'purge', entry: null })}
          />
        )
      }
    >
      <ListBody>
        <QueryView query={query} errorTitle="Can't load Trash">
          {(entries) =>
            entries.length === 0 ? (
              <EmptyTrashState />
            ) : (
              <TrashList
                entries={entries}
                onOpenMenu={(entry) => setOverlay({ kind: 'menu', entry })}
                onRestore={restoreEntries}
                onEndReached={loadNextPage}
              />
            )
          }
        </QueryView>
      </ListBody>
      {overlay?.kind === 'menu' && (
        <TrashEntryMenu
          entry={overlay.entry}
          onRestore={restoreEntries}
          onDeleteForever={() => setOverlay({ kind: 'purge', entry: overlay.entry })}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'purge' && <PurgeDialog entry={overlay.entry} onClose={closeOverlay} />}
    </Screen>
  );
}
