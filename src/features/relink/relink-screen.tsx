import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { StoragePermissionBanner } from '@/components/storage-permission-banner';
import { TaskProgressDialog } from '@/components/task-progress-dialog';
import { formatCount, formatNumber } from '@/domain/format';
import type { LongTaskOptions } from '@/domain/long-task';
import type { Dependencies } from '@/ports/dependencies';
import { findMissingDocuments } from '@/services/file-shortcuts/find-missing-documents';
import { grantDirectory } from '@/services/file-shortcuts/grant-directory';
import { relinkDocuments, type RelinkResult } from '@/services/file-shortcuts/relink-documents';
import { useDependencies } from '@/state/dependencies-context';
import { useStoragePermission, useVolumes } from '@/state/storage-queries';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useLongTask } from '@/state/use-long-task';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { EmptyState } from '@/ui/empty-state';
import { ACCENT_COLORS } from '@/ui/icon-tile';
import { navigateBack } from '@/ui/navigate-back';
import { ListBody, Screen } from '@/ui/screen';
import { useSnackbar } from '@/ui/snackbar';
import { SPACING } from '@/ui/tokens';

import { MissingDocumentList } from './missing-document-list';

type SearchScope = 'phone' | 'pickedDirectory';

async function searchAndRelink(
  dependencies: Dependencies,
  scope: SearchScope,
  options: LongTaskOptions,
): Promise<RelinkResult | null> {
  if (scope === 'phone') {
    return relinkDocuments(dependencies, {}, options);
  }
  const directory = await grantDirectory(dependencies);
  return directory && relinkDocuments(dependencies, { directoryUris: [directory.uri] }, options);
}

function describeResult({ relinkedCount, missingCount }: RelinkResult): string {
  if (relinkedCount === 0) {
    return 'No matching files found. Tap a shortcut to choose its file yourself.';
  }
  const summary = `${formatCount(relinkedCount, 'shortcut')} relinked`;
  return missingCount === 0 ? summary : `${summary}, ${formatNumber(missingCount)} still missing`;
}

function AllLinkedState(): ReactNode {
  return (
    <EmptyState
      illustration="file-check-outline"
      color={ACCENT_COLORS.green}
      title="Every file is linked"
      message="All of your document and file shortcuts can be opened."
    >
      <Button label="Done" onPress={navigateBack} />
    </EmptyState>
  );
}

function PermissionHeader(): ReactNode {
  return (
    <View style={styles.banner}>
      <StoragePermissionBanner message="With access, one search covers the whole phone and the memory card." />
    </View>
  );
}

function SearchButtons({
  isDenied,
  onSearch,
}: {
  isDenied: boolean;
  onSearch: (scope: SearchScope) => void;
}): ReactNode {
  return (
    <ButtonRow>
      <Button
        variant={isDenied ? 'filled' : 'tonal'}
        label="Choose a folder"
        onPress={() => onSearch('pickedDirectory')}
      />
      {!isDenied && <Button label="Search phone" onPress={() => onSearch('phone')} />}
    </ButtonRow>
  );
}

export function RelinkScreen(): ReactNode {
  const dependencies = useDependencies();
  const showSnackbar = useSnackbar();
  const isDenied = useStoragePermission().data === false;
  const volumeIds = useVolumes().data?.map((volume) => volume.id);
  const missingQuery = useDatabaseQuery(['missingDocuments', volumeIds], () => findMissingDocuments(dependencies), {
    enabled: volumeIds !== undefined,
    gcTime: 0,
  });
  const searchTask = useLongTask(searchAndRelink, {
    onSuccess: (result) => result && showSnackbar({ text: describeResult(result) }),
  });
  const missingCount = missingQuery.data?.length ?? 0;

  return (
    <Screen
      title="Relink files"
      subtitle={missingCount > 0 ? `${formatCount(missingCount, 'shortcut')} can't be opened` : undefined}
      footer={missingCount > 0 && <SearchButtons isDenied={isDenied} onSearch={searchTask.run} />}
    >
      <ListBody>
        <QueryView query={missingQuery} errorTitle="Can't check your files">
          {(documents) =>
            documents.length > 0 ? (
              <MissingDocumentList documents={documents} header={isDenied ? <PermissionHeader /> : null} />
            ) : (
              <AllLinkedState />
            )
          }
        </QueryView>
      </ListBody>
      <TaskProgressDialog
        task={searchTask}
        title="Searching for your files"
        message={`${formatCount(searchTask.progress?.completedCount ?? 0, 'folder')} searched`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: SPACING.sm },
});
