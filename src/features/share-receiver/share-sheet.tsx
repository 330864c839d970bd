import type { ReactNode } from 'react';

import { ErrorBanner } from '@/components/inline-error';
import { TaskProgressDialog } from '@/components/task-progress-dialog';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { formatCount } from '@/domain/format';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Sheet } from '@/ui/sheet';

import { ShareEntryList } from './share-entry-list';
import { SingleEntryFields } from './single-entry-fields';
import { useShareForm, type ShareForm, type ShareFormOptions } from './use-share-form';

function ShareActions({ form, onCancel }: { form: ShareForm; onCancel: () => void }): ReactNode {
  const selectedCount = form.selectedEntries.length;
  return (
    <ButtonRow>
      <Button variant="tonal" label="Cancel" onPress={onCancel} />
      <Button
        label={selectedCount > 1 ? `Save ${formatCount(selectedCount, 'item')}` : 'Save'}
        isDisabled={selectedCount === 0}
        isBusy={form.isSaving}
        onPress={form.saveEntries}
      />
    </ButtonRow>
  );
}

export function ShareSheet({
  waitingShareCount,
  ...options
}: ShareFormOptions & { waitingShareCount: number }): ReactNode {
  const form = useShareForm(options);
  const discardGuard = useDiscardGuard(form.hasEditedName, () => options.onFinish(null));
  const { error } = form.saveTask;
  const onlyRow = form.rows.length === 1 ? form.rows[0] : undefined;
  const hasSelectedFile = form.selectedEntries.some((entry) => entry.kind === 'file');
  return (
    <Sheet
      title="Save to a folder"
      subtitle={waitingShareCount > 0 ? `${formatCount(waitingShareCount, 'more share')} waiting` : undefined}
      isFullHeight={onlyRow === undefined}
      onClose={discardGuard.requestClose}
      notice={error && <ErrorBanner title="Nothing was saved" error={error} />}
      footer={<ShareActions form={form} onCancel={discardGuard.requestClose} />}
    >
      {onlyRow === undefined ? <ShareEntryList form={form} /> : <SingleEntryFields form={form} row={onlyRow} />}
      {hasSelectedFile && <TaskProgressDialog task={form.saveTask} title="Copying into this app" />}
      {discardGuard.dialog}
    </Sheet>
  );
}
