import { useState, type ReactNode } from 'react';

import { Breadcrumb } from '@/components/breadcrumb';
import type { DirectorySegment } from '@/services/file-operations/storage-roots';
import { useRefreshStorage } from '@/state/storage-queries';
import { useSetting, useUpdateSettings } from '@/state/use-settings';
import { IconButton } from '@/ui/icon-button';
import { MenuSheet } from '@/ui/menu-sheet';
import { navigateBack } from '@/ui/navigate-back';
import { TopBar } from '@/ui/screen';

import { SortSheet, useSortChoice } from './sort-sheet';

const HOME_SEGMENT = { id: 'home', name: 'Files' };

type DirectoryTopBarProps = {
  path: DirectorySegment[];
  onNavigate: (path: DirectorySegment[]) => void;
  onBack: () => void;
  /** `null` when there is nothing to select. */
  onSelectAll: (() => void) | null;
};

export function DirectoryTopBar({ path, onNavigate, onBack, onSelectAll }: DirectoryTopBarProps): ReactNode {
  const updateSettings = useUpdateSettings();
  const refreshStorage = useRefreshStorage();
  const isGrid = useSetting('fileManagerView') === 'grid';
  const hiddenFilesEnabled = useSetting('hiddenFilesEnabled');
  const sortChoice = useSortChoice();
  const [openSheet, setOpenSheet] = useState<'menu' | 'sort' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <TopBar>
      <IconButton icon="arrow-left" label="Back" onPress={onBack} />
      <Breadcrumb
        path={[HOME_SEGMENT, ...path.map(({ uri, name }) => ({ id: uri, name }))]}
        onSelect={(uri) => onNavigate(path.slice(0, path.findIndex((segment) => segment.uri === uri) + 1))}
      />
      <IconButton
        icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
        label={isGrid ? 'Show as list' : 'Show as grid'}
        onPress={() => updateSettings({ fileManagerView: isGrid ? 'list' : 'grid' })}
      />
      <IconButton icon="dots-vertical" label="Menu" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={path.at(-1)?.name ?? HOME_SEGMENT.name}
          onClose={closeSheet}
          actionGroups={[
            [
              { label: 'Sort by', description: sortChoice?.label, icon: 'sort', onPress: () => setOpenSheet('sort') },
              {
                label: hiddenFilesEnabled ? "Don't show hidden files" : 'Show hidden files',
                icon: hiddenFilesEnabled ? 'eye-off-outline' : 'eye-outline',
                onPress: () => updateSettings({ hiddenFilesEnabled: !hiddenFilesEnabled }),
              },
            ],
            [
              onSelectAll !== null && { label: 'Select all', icon: 'select-all', onPress: onSelectAll },
              { label: 'Refresh', icon: 'refresh', onPress: () => void refreshStorage() },
            ],
            [{ label: 'Close File Manager', icon: 'close', onPress: navigateBack }],
          ]}
        />
      )}
      {openSheet === 'sort' && <SortSheet onClose={closeSheet} />}
    </TopBar>
  );
}
