import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FolderTheme } from '@/components/folder-appearance/folder-theme';
import { QueryView } from '@/components/query-view';
import { DEFAULT_FOLDER_STYLE } from '@/domain/folder-style';
import { ListBody, ScreenFrame, TopBar } from '@/ui/screen';
import { SkeletonList } from '@/ui/skeleton-list';

import { FolderView } from './folder-view';
import { useFolderContents } from './use-folder-contents';
import type { ScrollPosition } from './use-list-position';

function BrowserSkeleton(): ReactNode {
  return (
    <ScreenFrame>
      <TopBar>
        <View />
      </TopBar>
      <ListBody>
        <SkeletonList />
      </ListBody>
    </ScreenFrame>
  );
}

/** One screen shows every folder, so neither depth nor a cold start affects navigation. */
export function FolderBrowserScreen(): ReactNode {
  const { query, loadAround } = useFolderContents();
  const [positionsByFolderId] = useState(() => new Map<string, ScrollPosition>());
  return (
    <QueryView query={query} errorTitle="Can't open this folder" skeleton={<BrowserSkeleton />}>
      {(contents) => (
        <FolderTheme folderStyle={contents.folder.folderStyle ?? DEFAULT_FOLDER_STYLE}>
          <FolderView
            key={contents.folder.id}
            contents={contents}
            positionsByFolderId={positionsByFolderId}
            loadAround={loadAround}
          />
        </FolderTheme>
      )}
    </QueryView>
  );
}
