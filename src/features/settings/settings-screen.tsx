import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSetting } from '@/state/use-settings';
import { NavigationRow } from '@/ui/control-rows';
import { Screen, ScrollBody } from '@/ui/screen';
import { RowGroup } from '@/ui/section';

import { AppSettings } from './app-settings';
import { AppearanceSettings } from './appearance-settings';
import { StartupSettings } from './startup-settings';

function ProLink(): ReactNode {
  const isPro = useSetting('isPro');
  return (
    <RowGroup>
      <NavigationRow
        icon="star-four-points-outline"
        title="Pro"
        subtitle={isPro ? 'Unlocked. Thank you!' : 'Export, import and animated backgrounds'}
        onPress={() => router.push('/pro')}
      />
    </RowGroup>
  );
}

function DataLinks(): ReactNode {
  return (
    <RowGroup title="Your data">
      <NavigationRow icon="backup-restore" title="Backup & Transfer" onPress={() => router.push('/backup')} />
      <NavigationRow icon="widgets-outline" title="Home screen widgets" onPress={() => router.push('/widgets')} />
      <NavigationRow icon="playlist-play" title="Playlist sync" onPress={() => router.push('/playlists')} />
      <NavigationRow icon="link-variant" title="Relink files" onPress={() => router.push('/relink')} />
      <NavigationRow icon="trash-can-outline" title="Trash" onPress={() => router.push('/trash')} />
    </RowGroup>
  );
}

function SupportLinks(): ReactNode {
  return (
    <RowGroup title="Support">
      <NavigationRow icon="help-circle-outline" title="Help" onPress={() => router.push('/help')} />
      <NavigationRow icon="information-outline" title="About" onPress={() => router.push('/about')} />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <ProLink />
        <StartupSettings />
        <AppearanceSettings />
        <AppSettings />
        <DataLinks />
        <SupportLinks />
      </ScrollBody>
    </Screen>
  );
}
