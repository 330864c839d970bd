import { useState, type ReactNode } from 'react';

import { countGroupedItems } from '@/components/item-groups/use-group-choices';
import { QueryView } from '@/components/query-view';
import { formatCount } from '@/domain/format';
import { applySort } from '@/services/ai-sort/apply-sort';
import { useShowFolder } from '@/state/browser-store';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';
import { Button } from '@/ui/button';
import { ListBody, Screen } from '@/ui/screen';

import { NothingToSort } from './nothing-to-sort';
import { SortPreview } from './sort-preview';
import { SortProgress } from './sort-progress';
import { useSortDraft, type SortDraft } from './use-sort-draft';
import { useSortProposal } from './use-sort-proposal';

function ConfirmButton({ folderId, draft }: { folderId: string; draft: SortDraft }): ReactNode {
  const showFolder = useShowFolder();
  const showUndoSnackbar = useUndoSnackbar();
  const { run, isPending } = useServiceMutation(applySort, {
    onSuccess: ({ itemCount, undoSteps }) => {
      showFolder(folderId);
      showUndoSnackbar(`${formatCount(itemCount, 'item')} sorted`, undoSteps);
    },
  });
  const acceptedGroups = draft.choices.applyChoices(draft.groups);
  const itemCount = countGroupedItems(acceptedGroups);

  function moveAcceptedGroups(): void {
    const groups = acceptedGroups.map(({ destinationId, name, items }) => ({
      destinationId,
      name,
      itemIds: items.map((item) => item.id),
    }));
    run({ folderId, groups });
  }

  return (
    <Button
      label={itemCount === 0 ? 'Nothing selected' : `Move ${formatCount(itemCount, 'item')}`}
      isDisabled={itemCount === 0}
      isBusy={isPending}
      onPress={moveAcceptedGroups}
    />
  );
}

export function AiSortScreen(): ReactNode {
  const [folderId, setFolderId] = useState(useFolderIdParam());
  const { query, progress } = useSortProposal(folderId);
  const draft = useSortDraft(query.data);
  const hasGroups = query.isSuccess && draft.groups.length > 0;
  return (
    <Screen
      title="AI sort"
      subtitle={
        hasGroups
          ? `${formatCount(draft.groups.length, 'group')} in ${query.data.folder.name} · nothing moves until you confirm`
          : undefined
      }
      footer={hasGroups && <ConfirmButton folderId={query.data.folder.id} draft={draft} />}
    >
      <ListBody>
        <QueryView query={query} errorTitle="Can't sort this folder" skeleton={<SortProgress progress={progress} />}>
          {(proposal) =>
            hasGroups ? (
              <SortPreview proposal={proposal} draft={draft} />
            ) : (
              <NothingToSort proposal={proposal} onChangeFolder={setFolderId} />
            )
          }
        </QueryView>
      </ListBody>
    </Screen>
  );
}
