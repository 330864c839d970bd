import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FolderBackground } from '@/components/folder-appearance/folder-background';
import { PlaylistBanner } from '@/components/playlist-banner';
import { useSelectionStore } from '@/components/selection/selection-store';
import type { FolderContents } from '@/database/select-folder-contents';
import { DEFAULT_FOLDER_STYLE } from '@/domain/folder-style';
import { formatCount } from '@/domain/format';
import { useSetting } from '@/state/use-settings';
import { LargeTitle, ScreenFrame } from '@/ui/screen';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { BrowserBottomBar } from './bars/browser-bottom-bar';
import { BrowserTopBar } from './bars/browser-top-bar';
import { EmptyFolder } from './empty-folder';
import { EntranceView } from './entrance-view';
import { FolderList } from './folder-list';
import type { ScrollPosition } from './use-list-position';

function FolderHeader({ contents: { folder, folderCount, shortcutCount } }: { contents: FolderContents }): ReactNode {
  const counts = [
    folderCount > 0 && formatCount(folderCount, 'folder'),
    shortcutCount > 0 && formatCount(shortcutCount, 'shortcut'),
  ];
  return (
    <>
      <View style={styles.title}>
        <LargeTitle
          title={folder.name}
          subtitle={counts.filter(Boolean).join(' · ') || undefined}
          color={folder.nameColor}
        />
      </View>
      <PlaylistBanner folderId={folder.id} />
    </>
  );
}

type FolderViewProps = {
  contents: FolderContents;
  positionsByFolderId: Map<string, ScrollPosition>;
  loadAround: (folderId: string, itemIndex: number) => void;
};

export function FolderView({ contents, positionsByFolderId, loadAround }: FolderViewProps): ReactNode {
  const { folder, items } = contents;
  const folderStyle = folder.folderStyle ?? DEFAULT_FOLDER_STYLE;
  const defaultView = useSetting('defaultView');
  const viewMode = folderStyle.viewMode ?? defaultView;
  const selectionStore = useSelectionStore();
  const header = <FolderHeader contents={contents} />;
  return (
    <ScreenFrame backdrop={<FolderBackground folderStyle={folderStyle} />}>
      <BrowserTopBar contents={contents} viewMode={viewMode} selectionStore={selectionStore} />
      <EntranceView>
        {items.length === 0 ? (
          <>
            <View style={styles.emptyHeader}>{header}</View>
            <EmptyFolder folder={folder} />
          </>
        ) : (
          <FolderList
            key={viewMode}
            contents={contents}
            viewMode={viewMode}
            header={header}
            selectionStore={selectionStore}
            positionsByFolderId={positionsByFolderId}
            loadAround={loadAround}
          />
        )}
      </EntranceView>
      <BrowserBottomBar contents={contents} selectionStore={selectionStore} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: -SCREEN_MARGIN },
  emptyHeader: { paddingHorizontal: SCREEN_MARGIN },
});
