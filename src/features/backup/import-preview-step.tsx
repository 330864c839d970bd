import { useMemo, useState, type ReactNode } from 'react';

import { countItems } from '@/database/select-items';
import { listAbsentAppNames } from '@/domain/backup/match-installed-apps';
import type { ImportMode } from '@/services/backup/import-layout';
import type { ImportPreview } from '@/services/backup/preview-import';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Button } from '@/ui/button';
import { RadioRow } from '@/ui/control-rows';
import { Screen, ScrollBody } from '@/ui/screen';
import { RowGroup } from '@/ui/section';

import { ImportContentsPanel } from './import-contents-panel';
import { AbsentAppsRow, MissingFilesRow } from './import-notice-rows';

type ImportPreviewStepProps = { preview: ImportPreview; onImport: (mode: ImportMode) => void; onClose: () => void };

export function ImportPreviewStep({ preview, onImport, onClose }: ImportPreviewStepProps): ReactNode {
  const { data: libraryItemCount } = useDatabaseQuery(['libraryItemCount'], countItems);
  const [chosenMode, setChosenMode] = useState<ImportMode | null>(null);
  const absentAppNames = useMemo(() => listAbsentAppNames(preview.layout.items), [preview]);
  // An empty library has nothing to lose, and only Replace brings the settings along.
  const mode = chosenMode ?? (libraryItemCount === 0 ? 'replace' : 'merge');
  return (
    <Screen
      isEditor
      title="Import"
      onBack={onClose}
      footer={
        <Button
          label={mode === 'merge' ? 'Merge into my library' : 'Replace my library'}
          isDisabled={libraryItemCount === undefined && chosenMode === null}
          onPress={() => onImport(mode)}
        />
      }
    >
      <ScrollBody>
        <ImportContentsPanel preview={preview} />
        <RowGroup title="How to import">
          <RadioRow
            icon="call-merge"
            title="Merge"
            subtitle="Adds what you don't have yet, and keeps your items and settings."
            isChecked={mode === 'merge'}
            onPress={() => setChosenMode('merge')}
          />
          <RadioRow
            icon="swap-horizontal"
            title="Replace"
            subtitle="Uses the backup's items and settings instead of yours, which are backed up first."
            isChecked={mode === 'replace'}
            onPress={() => setChosenMode('replace')}
          />
        </RowGroup>
        {absentAppNames.length + preview.missingFileCount > 0 && (
          <RowGroup title="On this phone">
            <AbsentAppsRow appNames={absentAppNames} />
            <MissingFilesRow fileCount={preview.missingFileCount} />
          </RowGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
