import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DestinationField } from '@/components/folder-picker/destination-field';
import { ErrorBanner } from '@/components/inline-error';
import { QueryView } from '@/components/query-view';
import { TaskProgressDialog } from '@/components/task-progress-dialog';
import { createDefaultSelection, sumSelected } from '@/domain/bookmarks/folder-selection';
import { formatCount } from '@/domain/format';
import type { BookmarkFile } from '@/services/bookmarks/read-bookmark-file';
import { useBackHandler } from '@/state/use-back-handler';
import { Button } from '@/ui/button';
import { SwitchRow } from '@/ui/control-rows';
import { ListBody, Screen } from '@/ui/screen';
import { RowGroup, SectionTitle } from '@/ui/section';
import { SPACING } from '@/ui/tokens';

import { FolderTree } from './folder-tree';
import { SkippedLinks } from './skipped-links';
import { useImportPreview } from './use-import-preview';
import { useImportTask } from './use-import-task';

type EarlierImportSwitchProps = { name: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

function EarlierImportSwitch({ name, isChecked, onChange }: EarlierImportSwitchProps): ReactNode {
  return (
    <RowGroup>
      <SwitchRow
        icon="call-merge"
        title="Add to the earlier import"
        subtitle={`New links join the folders of the same name in “${name}”`}
        isChecked={isChecked}
        onChange={onChange}
      />
    </RowGroup>
  );
}

type PreviewStepProps = {
  file: BookmarkFile;
  destinationId: string;
  onDestinationChange: (folderId: string) => void;
  onBack: () => void;
};

export function PreviewStep({ file, destinationId, onDestinationChange, onBack }: PreviewStepProps): ReactNode {
  const [selection, setSelection] = useState(() => createDefaultSelection(file.folders));
  const [joinsEarlierImport, setJoinsEarlierImport] = useState(false);
  const importTask = useImportTask();
  const isImporting = importTask.isPending || importTask.result !== undefined;
  const previewQuery = useImportPreview(file, { destinationId, isEnabled: !isImporting });
  useBackHandler(onBack);

  const linkCounts = file.folders.map((folder) => folder.linkCount);
  const newLinkCount = sumSelected(previewQuery.data?.newLinkCounts ?? [], selection);
  const duplicateCount = sumSelected(linkCounts, selection) - newLinkCount;

  const notice = importTask.error && <ErrorBanner title="Nothing was imported" error={importTask.error} />;
  const footer = (
    <Button
      label={newLinkCount === 0 ? 'Import' : `Import ${formatCount(newLinkCount, 'link')}`}
      isDisabled={newLinkCount === 0 || previewQuery.isPlaceholderData}
      isBusy={isImporting}
      onPress={() => importTask.run({ tree: file, selection, destinationId, joinsEarlierImport })}
    />
  );

  return (
    <Screen title="Import bookmarks" subtitle={file.displayName} onBack={onBack} notice={notice} footer={footer}>
      <ListBody>
        <QueryView query={previewQuery} errorTitle="Can't check for duplicates">
          {({ newLinkCounts, earlierImportName }) => (
            <FolderTree
              folders={file.folders}
              newLinkCounts={newLinkCounts}
              selection={selection}
              onSelectionChange={setSelection}
            >
              <View style={styles.options}>
                <DestinationField label="Import into" folderId={destinationId} onChange={onDestinationChange} />
                {earlierImportName !== null && newLinkCount > 0 && (
                  <EarlierImportSwitch
                    name={earlierImportName}
                    isChecked={joinsEarlierImport}
                    onChange={setJoinsEarlierImport}
                  />
                )}
                <SkippedLinks
                  duplicateCount={duplicateCount}
                  hasNewLinks={newLinkCount > 0}
                  unsupportedLinks={file.unsupportedLinks}
                />
              </View>
              <SectionTitle>Folders to import</SectionTitle>
            </FolderTree>
          )}
        </QueryView>
      </ListBody>
      <TaskProgressDialog task={importTask} title="Importing bookmarks" message="If you cancel, nothing is added." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
