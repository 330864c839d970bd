import { useState, type ReactNode } from 'react';

import { FolderPicker } from '@/components/folder-picker/folder-picker';
import type { StartupMode } from '@/domain/settings';
import { useFolderLocation } from '@/state/item-queries';
import { useSetting, useUpdateSettings } from '@/state/use-settings';
import { ChoiceRow, type Choice } from '@/ui/choice-sheet';
import { NavigationRow } from '@/ui/control-rows';
import { RowGroup } from '@/ui/section';

const STARTUP_CHOICES: Choice<StartupMode>[] = [
  { value: 'lastFolder', label: 'The last folder I used' },
  { value: 'root', label: 'Root' },
  { value: 'chosenFolder', label: 'A folder I choose' },
];

export function StartupSettings(): ReactNode {
  const startupMode = useSetting('startupMode');
  const startupFolderId = useSetting('startupFolderId');
  const updateSettings = useUpdateSettings();
  const { data: location } = useFolderLocation(startupFolderId);
  const [isPicking, setPicking] = useState(false);
  return (
    <RowGroup title="Startup">
      <ChoiceRow
        icon="rocket-launch-outline"
        title="Open at startup"
        choices={STARTUP_CHOICES}
        value={startupMode}
        onChange={(mode) => (mode === 'chosenFolder' ? setPicking(true) : updateSettings({ startupMode: mode }))}
      />
      {startupMode === 'chosenFolder' && (
        <NavigationRow
          icon="folder-outline"
          title="Startup folder"
          subtitle={location?.folder.name}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <FolderPicker
          title="Startup folder"
          initialFolderId={startupFolderId}
          onPick={(folderId) => updateSettings({ startupMode: 'chosenFolder', startupFolderId: folderId })}
          onClose={() => setPicking(false)}
        />
      )}
    </RowGroup>
  );
}
