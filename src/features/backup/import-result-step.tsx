import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskProgressDialog } from '@/components/task-progress-dialog';
import { formatCount, formatNumber } from '@/domain/format';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { undoImport, type ImportResult } from '@/services/backup/import-layout';
import { findMissingDocuments } from '@/services/file-shortcuts/find-missing-documents';
import { useShowFolder } from '@/state/browser-store';
import { useDependencies } from '@/state/dependencies-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useLongTask } from '@/state/use-long-task';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { NavigationRow } from '@/ui/control-rows';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { Illustration } from '@/ui/illustration';
import { ListRow } from '@/ui/list-row';
import { Screen, ScrollBody } from '@/ui/screen';
import { RowGroup } from '@/ui/section';
import { useSnackbar } from '@/ui/snackbar';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useIsShortWindow } from '@/ui/use-is-short-window';

import { AbsentAppsRow, formatNames, MissingFilesRow } from './import-notice-rows';
import type { ImportOperation } from './use-import-flow';

type ResultProps = { operation: ImportOperation; result: ImportResult };

function describeResult({ operation, result }: ResultProps): { title: string; message: string } {
  const itemCountText = formatCount(result.addedItemCount, 'item');
  if (operation !== 'merge') {
    return { title: `${itemCountText} restored`, message: 'Your previous layout is kept as a backup.' };
  }
  return {
    title: result.addedItemCount === 0 ? 'Nothing new to add' : `${itemCountText} added`,
    message:
      result.skippedItemCount === 0
        ? 'They follow your own items in each folder.'
        : `${formatNumber(result.skippedItemCount)} already in your library.`,
  };
}

function ResultHeading(props: ResultProps): ReactNode {
  const { title, message } = describeResult(props);
  const isShortWindow = useIsShortWindow();
  return (
    <View aria-live="polite" style={styles.heading}>
      {!isShortWindow && <Illustration icon="check-bold" color={ACCENT_COLORS.green} />}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

function MissingDocumentsRow(): ReactNode {
  const dependencies = useDependencies();
  const { data: names = [] } = useDatabaseQuery(['missingDocumentNames'], async () =>
    (await findMissingDocuments(dependencies)).map(({ item }) => item.name),
  );
  return (
    names.length > 0 && (
      <NavigationRow
        leading={<IconTile icon="file-link-outline" color={ACCENT_COLORS.red} />}
        title={`${formatCount(names.length, 'document')} to relink`}
        subtitle={formatNames(names)}
        onPress={() => router.push('/relink')}
      />
    )
  );
}

function SupersededAppsRow({ itemCount }: { itemCount: number }): ReactNode {
  return (
    itemCount > 0 && (
      <ListRow
        isMultiline
        leading={<IconTile icon="swap-horizontal" color={ACCENT_COLORS.teal} />}
        title={`${formatCount(itemCount, 'auto-added shortcut')} moved to Trash`}
        subtitle="The backup has its own for the same apps."
      />
    )
  );
}

export function ImportResultStep({ operation, result, onClose }: ResultProps & { onClose: () => void }): ReactNode {
  const showFolder = useShowFolder();
  const showSnackbar = useSnackbar();
  const undoTask = useLongTask(undoImport, {
    onSuccess() {
      onClose();
      showSnackbar({ text: 'Your previous layout is back' });
    },
  });
  const canUndo = operation !== 'merge' || result.addedItemCount > 0;
  return (
    <Screen
      isEditor
      title={operation === 'restore' ? 'Restore' : 'Import'}
      onBack={onClose}
      footer={
        <ButtonRow>
          {canUndo && <Button variant="tonal" label="Undo" onPress={() => undoTask.run(result.undo)} />}
          <Button label="Open library" onPress={() => showFolder(ROOT_FOLDER_ID)} />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <ResultHeading operation={operation} result={result} />
        <RowGroup>
          <MissingDocumentsRow />
          <AbsentAppsRow appNames={result.absentAppNames} />
          <MissingFilesRow fileCount={result.missingFileCount} />
          <SupersededAppsRow itemCount={result.supersededItemCount} />
        </RowGroup>
      </ScrollBody>
      <TaskProgressDialog task={undoTask} title="Undoing" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.xl, alignItems: 'center', gap: SPACING.sm },
});
