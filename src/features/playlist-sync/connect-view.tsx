import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaylistProblemBanner } from '@/components/playlist-problem-banner';
import { useDependencies } from '@/state/dependencies-context';
import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { useIsOnline } from '@/state/use-is-online';
import { useServiceMutation } from '@/state/use-service-mutation';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { Illustration } from '@/ui/illustration';
import { ListRow } from '@/ui/list-row';
import { Screen, ScrollBody } from '@/ui/screen';
import { RowGroup } from '@/ui/section';
import { useIsSmallWindow } from '@/ui/use-is-short-window';

const LEGAL_URLS = {
  'YouTube terms': 'https://www.youtube.com/t/terms',
  'Google privacy policy': 'https://policies.google.com/privacy',
};

/** In a small window it would push the disclosure below the Connect button. */
function HeaderIllustration(): ReactNode {
  return useIsSmallWindow() ? null : (
    <View style={styles.illustration}>
      <Illustration icon="playlist-play" color={ACCENT_COLORS.red} />
    </View>
  );
}

function ConnectHeader({ isOffline, error }: { isOffline: boolean; error: Error | null }): ReactNode {
  if (isOffline) {
    return <PlaylistProblemBanner problem="offline" />;
  }
  if (error !== null) {
    return <Banner icon="information-outline" title="Not connected" message={getErrorMessage(error)} />;
  }
  return <HeaderIllustration />;
}

function SharingDetails(): ReactNode {
  return (
    <RowGroup title="What connecting shares">
      <ListRow
        isMultiline
        leading={<IconTile icon="eye-outline" color={ACCENT_COLORS.blue} />}
        title="This app reads your playlists"
        subtitle="Names, videos and thumbnails. It can't change anything on YouTube."
      />
      <ListRow
        isMultiline
        leading={<IconTile icon="web" color={ACCENT_COLORS.amber} />}
        title="Google sees each sync"
        subtitle="It learns your account, your IP address and the playlists you sync, but nothing about your folders."
      />
      <ListRow
        isMultiline
        leading={<IconTile icon="lock-outline" color={ACCENT_COLORS.green} />}
        title="Nobody else is involved"
        subtitle="Your sign-in stays on this phone and is never part of a backup. Disconnect at any time."
      />
    </RowGroup>
  );
}

function LegalLinks(): ReactNode {
  const { targetLauncher } = useDependencies();
  return (
    <View style={styles.links}>
      {Object.entries(LEGAL_URLS).map(([label, url]) => (
        <Button key={label} isCompact variant="text" label={label} onPress={() => void targetLauncher.openUrl(url)} />
      ))}
    </View>
  );
}

export function ConnectView({ onConnected }: { onConnected: () => void }): ReactNode {
  const isOffline = useIsOnline() === false;
  const connection = useServiceMutation(({ playlistAuth }) => playlistAuth.connect(), {
    onSuccess: onConnected,
    showsErrorInline: true,
  });
  return (
    <Screen
      title="Playlist sync"
      subtitle="YouTube playlists as folders that stay up to date"
      footer={
        <Button
          label="Connect YouTube"
          icon="link-variant"
          isDisabled={isOffline}
          isBusy={connection.isPending}
          onPress={() => connection.run()}
        />
      }
    >
      <ScrollBody>
        <ConnectHeader isOffline={isOffline} error={connection.error} />
        <SharingDetails />
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
