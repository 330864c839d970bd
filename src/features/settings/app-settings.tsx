import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FolderPicker } from '@/components/folder-picker/folder-picker';
import type { AutoAddMode } from '@/domain/settings';
import { useFolderLocation } from '@/state/item-queries';
import { useNotificationAccess } from '@/state/use-notification-access';
import { useSetting, useUpdateSettings } from '@/state/use-settings';
import { ChoiceRow, type Choice } from '@/ui/choice-sheet';
import { NavigationRow, SwitchRow } from '@/ui/control-rows';
import { RowGroup } from '@/ui/section';

const AUTO_ADD_CHOICES: Choice<AutoAddMode>[] = [
  { value: 'folder', label: 'Add to one folder', description: 'Every new app goes to the folder you choose' },
  { value: 'category', label: 'Sort into default folders', description: 'Social, Media, Tools, Games or Other' },
  { value: 'off', label: "Don't add them", description: 'You add apps yourself' },
];

function AutoAddFolderRow(): ReactNode {
  const autoAddFolderId = useSetting('autoAddFolderId');
  const updateSettings = useUpdateSettings();
  const { data: location } = useFolderLocation(autoAddFolderId);
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <NavigationRow
        icon="folder-outline"
        title="Folder for new apps"
        subtitle={location?.folder.name}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <FolderPicker
          title="Folder for new apps"
          initialFolderId={autoAddFolderId}
          onPick={(folderId) => updateSettings({ autoAddFolderId: folderId })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function BadgesRow(): ReactNode {
  const badgesEnabled = useSetting('badgesEnabled');
  const { data: hasAccess } = useNotificationAccess();
  const isRevoked = badgesEnabled && hasAccess === false;
  const stateLabel = badgesEnabled ? 'On' : 'Off';
  return (
    <NavigationRow
      icon={isRevoked ? 'bell-off-outline' : 'bell-badge-outline'}
      title="Badges"
      subtitle={isRevoked ? 'Notification access was turned off' : stateLabel}
      isDanger={isRevoked}
      onPress={() => router.push('/badges')}
    />
  );
}

export function AppSettings(): ReactNode {
  const autoAddMode = useSetting('autoAddMode');
  const liveIconsEnabled = useSetting('liveIconsEnabled');
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup title="Apps">
      <ChoiceRow
        icon="download-outline"
        title="Newly installed apps"
        choices={AUTO_ADD_CHOICES}
        value={autoAddMode}
        onChange={(mode) => updateSettings({ autoAddMode: mode })}
      />
      {autoAddMode === 'folder' && <AutoAddFolderRow />}
      <BadgesRow />
      <SwitchRow
        icon="calendar-clock-outline"
        title="Live icons"
        subtitle="Calendar and clock icons stay current"
        isChecked={liveIconsEnabled}
        onChange={(isEnabled) => updateSettings({ liveIconsEnabled: isEnabled })}
      />
    </RowGroup>
  );
}
