import type { ReactNode } from 'react';

import { StoragePermissionBanner } from '@/components/storage-permission-banner';
import { FileNotFoundError } from '@/domain/errors';
import { FileAccessError, VolumeUnmountedError } from '@/domain/files/file-errors';
import { formatCount } from '@/domain/format';
import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { useRefreshStorage, useStoragePermission } from '@/state/storage-queries';
import { useUpdateSettings } from '@/state/use-settings';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ACCENT_COLORS } from '@/ui/icon-tile';
import { ScrollBody } from '@/ui/screen';

type DirectoryErrorProps = { directoryUri: string; error: Error; onShowVolumes: () => void };

export function DirectoryError({ directoryUri, error, onShowVolumes }: DirectoryErrorProps): ReactNode {
  const refreshStorage = useRefreshStorage();
  const isDenied = useStoragePermission().data === false;
  const homeButton = <Button variant="tonal" label="Show all storage" onPress={onShowVolumes} />;
  if (error instanceof VolumeUnmountedError) {
    return (
      <EmptyState
        illustration="sd"
        title={getErrorMessage(error)}
        message="Insert the card, and its files appear here again."
      >
        {homeButton}
      </EmptyState>
    );
  }
  if (isDenied && directoryUri.startsWith('file:')) {
    return (
      <ScrollBody>
        <StoragePermissionBanner message="Android shows this folder only to apps that have this access." />
      </ScrollBody>
    );
  }
  return (
    <EmptyState
      illustration={error instanceof FileAccessError ? 'folder-lock-outline' : 'folder-alert-outline'}
      color={ACCENT_COLORS.red}
      title="Can't open this folder"
      message={error instanceof FileNotFoundError ? 'It was moved or deleted.' : getErrorMessage(error)}
    >
      <Button label="Retry" icon="refresh" onPress={() => void refreshStorage()} />
      {homeButton}
    </EmptyState>
  );
}

type EmptyDirectoryProps = { query: string; hiddenCount: number; onClearQuery: () => void; onShowVolumes: () => void };

export function EmptyDirectory({ query, hiddenCount, onClearQuery, onShowVolumes }: EmptyDirectoryProps): ReactNode {
  const updateSettings = useUpdateSettings();
  if (query !== '') {
    return (
      <EmptyState
        illustration="file-search-outline"
        title="No matches"
        message={`No name in this folder contains “${query}”.`}
      >
        <Button variant="tonal" label="Clear filter" onPress={onClearQuery} />
      </EmptyState>
    );
  }
  if (hiddenCount > 0) {
    return (
      <EmptyState
        illustration="eye-off-outline"
        title="Only hidden files"
        message={`This folder holds ${formatCount(hiddenCount, 'hidden item')}.`}
      >
        <Button
          variant="tonal"
          label="Show hidden files"
          onPress={() => updateSettings({ hiddenFilesEnabled: true })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="folder-open-outline"
      title="Nothing here yet"
      message="Copy or move files here, or make a new folder."
    >
      <Button variant="tonal" label="Browse other files" onPress={onShowVolumes} />
    </EmptyState>
  );
}
