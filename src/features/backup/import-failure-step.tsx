import type { ReactNode } from 'react';

import { NewerBackupError } from '@/domain/backup/backup-errors';
import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ACCENT_COLORS } from '@/ui/icon-tile';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

type ImportFailureStepProps = { error: Error; isRestore: boolean; onChooseFile: () => void; onClose: () => void };

export function ImportFailureStep({ error, isRestore, onChooseFile, onClose }: ImportFailureStepProps): ReactNode {
  const texts =
    error instanceof NewerBackupError
      ? { title: getErrorMessage(error), message: 'Update the app, then try this backup again.' }
      : { title: isRestore ? "Can't restore this backup" : "Can't import this file", message: getErrorMessage(error) };
  return (
    <Screen isEditor title={isRestore ? 'Restore' : 'Import'} onBack={onClose}>
      <EmptyState illustration="archive-alert-outline" color={ACCENT_COLORS.red} {...texts}>
        {isRestore ? (
          <Button label="Back to backups" onPress={onClose} />
        ) : (
          <Button label="Choose another file" icon="folder-zip-outline" onPress={onChooseFile} />
        )}
        <Text variant="secondary" color="textSecondary" isCentered>
          Nothing in your library was changed.
        </Text>
      </EmptyState>
    </Screen>
  );
}
