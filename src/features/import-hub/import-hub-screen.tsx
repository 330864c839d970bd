import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFolderLocation } from '@/state/item-queries';
import { useDocumentActions } from '@/state/use-document-actions';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { NavigationRow } from '@/ui/control-rows';
import type { IconName } from '@/ui/icon';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { Screen, ScrollBody } from '@/ui/screen';
import { RowGroup } from '@/ui/section';

type SourceRowProps = {
  title: string;
  subtitle: string;
  icon: IconName;
  color: keyof typeof ACCENT_COLORS;
  onPress: () => void;
};

function SourceRow({ icon, color, ...props }: SourceRowProps): ReactNode {
  return <NavigationRow {...props} leading={<IconTile icon={icon} color={ACCENT_COLORS[color]} />} />;
}

export function ImportHubScreen(): ReactNode {
  const folderId = useFolderIdParam();
  const { data: location } = useFolderLocation(folderId);
  const { addDocuments } = useDocumentActions();
  const openRoute = (pathname: string): void => router.push({ pathname, params: { folderId } });
  return (
    <Screen title="Import" subtitle={`Into ${location?.folder.name ?? '…'}`}>
      <ScrollBody>
        <RowGroup>
          <SourceRow
            title="Installed apps"
            subtitle="Pick apps from this phone"
            icon="apps"
            color="green"
            onPress={() => openRoute('/installed-apps')}
          />
          <SourceRow
            title="Default app folders"
            subtitle="Social, Media, Tools, Games and Other"
            icon="folder-multiple-outline"
            color="amber"
            onPress={() => openRoute('/default-folders')}
          />
          <SourceRow
            title="Browser bookmarks"
            subtitle="From Chrome, Firefox, Edge or Opera"
            icon="bookmark-multiple-outline"
            color="blue"
            onPress={() => openRoute('/import-bookmarks')}
          />
          <SourceRow
            title="Video playlists"
            subtitle="Keep YouTube playlists in sync"
            icon="playlist-play"
            color="purple"
            onPress={() => openRoute('/playlists')}
          />
        </RowGroup>
        <RowGroup>
          <SourceRow
            title="Documents"
            subtitle="Pick one or several"
            icon="file-document-outline"
            color="red"
            onPress={() => addDocuments({ parentId: folderId, type: 'document' })}
          />
          <SourceRow
            title="File Manager"
            subtitle="Phone storage and memory card"
            icon="folder-search-outline"
            color="teal"
            onPress={() => openRoute('/files')}
          />
        </RowGroup>
        <RowGroup>
          <SourceRow
            title="AI sort"
            subtitle="Group this folder's loose items"
            icon="auto-fix"
            color="purple"
            onPress={() => openRoute('/ai-sort')}
          />
          <SourceRow
            title="Import a layout"
            subtitle="From another phone, with Pro"
            icon="cellphone-arrow-down"
            color="blue"
            onPress={() => router.push('/backup?action=import')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
