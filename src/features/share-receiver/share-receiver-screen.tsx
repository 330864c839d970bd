import type { ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { selectItemsByIds } from '@/database/select-items';
import { selectSettings } from '@/database/settings';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { listShareEntries, type IncomingShare } from '@/domain/share/list-share-entries';
import type { ShareDraft } from '@/domain/share/share-draft';
import type { SqlReader } from '@/ports/sql-database';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { ScreenFrame } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';

import { ShareSheet } from './share-sheet';
import { usePendingShares } from './use-pending-shares';

const ERROR_TITLE = "Can't read what was shared";

/** The stored draft of the share, if any. Its destination falls back to the last one used, then to the root. */
async function loadShareDraft(reader: SqlReader, shareId: string): Promise<ShareDraft> {
  const { recentDestinationIds, shareDraft } = await selectSettings(reader);
  const storedDraft = shareDraft?.shareId === shareId ? shareDraft : null;
  const folderIds = storedDraft === null ? recentDestinationIds : [storedDraft.destinationId, ...recentDestinationIds];
  const [folder] = await selectItemsByIds(reader, folderIds);
  return { shareId, names: {}, selections: {}, ...storedDraft, destinationId: folder?.id ?? ROOT_FOLDER_ID };
}

function EmptyShareSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Save to a folder" onClose={onClose} footer={<Button label="Close" onPress={onClose} />}>
      <Banner
        icon="share-variant-outline"
        title="Nothing to save"
        message="No link, text or file arrived. Share it again from the other app."
      />
    </Sheet>
  );
}

type PendingShareProps = {
  share: IncomingShare;
  waitingShareCount: number;
  onFinish: (confirmation: string | null) => void;
};

function PendingShare({ share, waitingShareCount, onFinish }: PendingShareProps): ReactNode {
  const draftQuery = useDatabaseQuery(['shareDraft', share.id], (reader) => loadShareDraft(reader, share.id), {
    gcTime: 0,
  });
  const entries = listShareEntries(share);
  if (entries.length === 0) {
    return <EmptyShareSheet onClose={() => onFinish(null)} />;
  }
  return (
    <QueryView query={draftQuery} errorTitle={ERROR_TITLE} skeleton={null}>
      {(draft) => (
        <ShareSheet
          initialEntries={entries}
          initialDraft={draft}
          waitingShareCount={waitingShareCount}
          onFinish={onFinish}
        />
      )}
    </QueryView>
  );
}

/** Shows the pending shares one at a time, oldest first. */
export function ShareReceiverScreen(): ReactNode {
  const { query, finishShare } = usePendingShares();
  return (
    <ScreenFrame>
      <QueryView query={query} errorTitle={ERROR_TITLE} skeleton={null}>
        {([share, ...waitingShares]) =>
          share === undefined ? (
            <EmptyShareSheet onClose={navigateBack} />
          ) : (
            <PendingShare
              key={share.id}
              share={share}
              waitingShareCount={waitingShares.length}
              onFinish={(confirmation) => finishShare({ shareId: share.id, confirmation })}
            />
          )
        }
      </QueryView>
    </ScreenFrame>
  );
}
