import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DestinationField } from '@/components/folder-picker/destination-field';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { PlaylistLink } from '@/domain/playlists/playlist-link';
import type { LinkRequest } from '@/services/playlists/link-playlist';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { useSetting, useUpdateSettings } from '@/state/use-settings';
import { getRowPosition } from '@/ui/list-row';
import { SectionTitle } from '@/ui/section';
import { SPACING } from '@/ui/tokens';

import { PlaylistRow } from './playlist-row';
import { UnlinkDialog } from './stop-sync-dialogs';
import type { PlaylistOverview } from './use-playlist-overview';

/** The folder that the user came from, otherwise the one chosen last time. */
function useDestination(): [string, (folderId: string) => void] {
  const originId = useFolderIdParam();
  const storedId = useSetting('playlistDestinationId');
  const updateSettings = useUpdateSettings();
  const [destinationId, setDestinationId] = useState(originId === ROOT_FOLDER_ID ? (storedId ?? originId) : originId);
  function changeDestination(folderId: string): void {
    setDestinationId(folderId);
    updateSettings({ playlistDestinationId: folderId });
  }
  return [destinationId, changeDestination];
}

type PlaylistListProps = { overview: PlaylistOverview; banner: ReactNode; onAdd: (request: LinkRequest) => void };

export function PlaylistList({ overview: { choices, isOffline }, banner, onAdd }: PlaylistListProps): ReactNode {
  const [destinationId, changeDestination] = useDestination();
  const [linkToRemove, setLinkToRemove] = useState<PlaylistLink | null>(null);
  return (
    <>
      <FlashList
        data={choices}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(choice) => choice.link?.folderId ?? choice.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <View style={styles.header}>
              {banner}
              <DestinationField label="Add playlists to" folderId={destinationId} onChange={changeDestination} />
            </View>
            <SectionTitle>Your playlists</SectionTitle>
          </>
        }
        renderItem={({ item: choice, index }) => (
          <PlaylistRow
            choice={choice}
            position={getRowPosition(index, choices.length)}
            isDisabled={isOffline && choice.link === null}
            onToggle={() => (choice.link ? setLinkToRemove(choice.link) : onAdd({ playlist: choice, destinationId }))}
          />
        )}
      />
      {linkToRemove && <UnlinkDialog link={linkToRemove} onClose={() => setLinkToRemove(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
