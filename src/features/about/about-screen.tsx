import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '@/state/dependencies-context';
import { NavigationRow } from '@/ui/control-rows';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { Screen, ScrollBody } from '@/ui/screen';
import { Panel, RowGroup } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

function AppSummary(): ReactNode {
  const { version } = useDependencies().configuration;
  return (
    <Panel>
      <View style={styles.identity}>
        <IconTile icon="folder-multiple" size={56} />
        <View style={styles.names}>
          <Text variant="title">Home Screen Organizer</Text>
          <Text variant="secondary" color="textSecondary">
            Version {version}
          </Text>
        </View>
      </View>
      <Text color="textSecondary">This app collects no data about you. It has no ads, no tracking and no server.</Text>
    </Panel>
  );
}

function StoredData(): ReactNode {
  return (
    <RowGroup title="What this app stores on your phone">
      <ListRow
        isMultiline
        icon="folder-outline"
        title="Your layout"
        subtitle="Folders, shortcuts and when you last opened them, styles, settings, Trash and backups."
      />
      <ListRow
        isMultiline
        icon="image-outline"
        title="Files that you add"
        subtitle="Icons, backgrounds, fonts, files shared to this app, and thumbnails of synced videos."
      />
      <ListRow
        isMultiline
        icon="apps"
        title="Which apps are installed"
        subtitle="To notice new ones. Badges keep only a count, never what a notification says."
      />
      <ListRow
        isMultiline
        icon="key-outline"
        title="Your YouTube sign-in and Pro status"
        subtitle="The sign-in is encrypted. Neither is part of a backup."
      />
    </RowGroup>
  );
}

function NetworkUses(): ReactNode {
  const { helpVideoBaseUrl } = useDependencies().configuration;
  return (
    <RowGroup title="The only three uses of the network">
      <ListRow
        isMultiline
        icon="playlist-play"
        title="Playlist sync"
        subtitle="Reads your playlists from YouTube, only after you connect an account."
      />
      <ListRow
        isMultiline
        icon="star-four-points-outline"
        title="Pro"
        subtitle="Buys and checks Pro through Google Play."
      />
      <ListRow
        isMultiline
        icon="play-circle-outline"
        title="Help videos"
        subtitle={
          helpVideoBaseUrl === null
            ? 'This version includes the videos, so it plays them without the network.'
            : 'Streams a video when you press Play.'
        }
      />
    </RowGroup>
  );
}

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About">
      <ScrollBody>
        <AppSummary />
        <StoredData />
        <NetworkUses />
        <RowGroup title="Legal">
          <NavigationRow icon="scale-balance" title="Open-source licenses" onPress={() => router.push('/licenses')} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  names: { flex: 1 },
});
