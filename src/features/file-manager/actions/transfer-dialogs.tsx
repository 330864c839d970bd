import { useState, type ReactNode } from 'react';

import { describeEntry, formatSelection } from '@/domain/files/describe-entry';
import { formatBytes, formatCount } from '@/domain/format';
import type { ConflictChoice } from '@/services/file-operations/plan-placements';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/control-rows';
import { Dialog } from '@/ui/dialog';
import { ListRow } from '@/ui/list-row';
import { ProgressDialog } from '@/ui/progress';
import { RowGroup } from '@/ui/section';

import type { ConflictPrompt, Transfer } from './use-transfer';
import { EntryIcon } from '../entry-icon';

function ConflictDialog({ conflict, onAnswer, onCancel }: ConflictPrompt): ReactNode {
  const { source, existingEntry, canReplace, remainingCount } = conflict;
  const [appliesToAll, setAppliesToAll] = useState(false);
  const submitChoice = (choice: ConflictChoice): void => onAnswer({ choice, appliesToAll });
  return (
    <Dialog
      title={`“${source.name}” is already here`}
      message={
        canReplace && source.isDirectory
          ? 'Replace joins the two folders, and overwrites the files that have the same name.'
          : undefined
      }
      onClose={onCancel}
      closesOnScrimPress={false}
      actions={
        <>
          <Button isCompact variant="text" label="Skip" onPress={() => submitChoice('skip')} />
          {canReplace && (
            <Button isCompact variant="dangerText" label="Replace" onPress={() => submitChoice('replace')} />
          )}
          <Button isCompact label="Keep both" onPress={() => submitChoice('keepBoth')} />
        </>
      }
    >
      <RowGroup>
        <ListRow
          title="Already here"
          subtitle={describeEntry(existingEntry)}
          leading={<EntryIcon entry={existingEntry} />}
        />
        <ListRow title="To be added" subtitle={describeEntry(source)} leading={<EntryIcon entry={source} />} />
        {remainingCount > 0 && (
          <CheckboxRow
            isDense
            isMultiline
            title={`Do the same for ${formatCount(remainingCount, 'other')}`}
            isChecked={appliesToAll}
            onChange={setAppliesToAll}
          />
        )}
      </RowGroup>
    </Dialog>
  );
}

export function TransferDialogs({ transfer: { pending, conflictPrompt, task } }: { transfer: Transfer }): ReactNode {
  if (conflictPrompt !== null) {
    return <ConflictDialog key={conflictPrompt.conflict.source.uri} {...conflictPrompt} />;
  }
  if (pending === null || !task.isPending) {
    return null;
  }
  const { progress } = task;
  return (
    <ProgressDialog
      title={`${pending.mode === 'copy' ? 'Copying' : 'Moving'} ${formatSelection(pending.entries)}`}
      message={
        progress ? `${formatBytes(progress.completedCount)} of ${formatBytes(progress.totalCount)}` : 'Preparing…'
      }
      progress={progress}
      onCancel={task.cancel}
    />
  );
}
