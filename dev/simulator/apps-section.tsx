import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { getAppKey } from '@/domain/installed-app';

import { Section, Select, Toggle, type SectionProps } from './simulator-controls';
import { ACCESS_RESPONSES } from '../fakes/fake-notification-badges';
import { INSTALLABLE_APPS, PREINSTALLED_APPS, type SampleApp } from '../sample/sample-apps';

const UPDATED_ICON_COLOR = '#7b3fe4';
/** Lets the preview persist the fake phone before the page reloads. */
const RELAUNCH_DELAY_MS = 300;

function getOptionName({ label, profileId }: SampleApp): string {
  return profileId ? `${label} (work)` : label;
}

function getSampleAppKey({ packageName, profileId = null }: SampleApp): string {
  return getAppKey({ packageName, profileId });
}

/** A `Select` over `apps`, and the chosen app. */
function useAppSelect<App extends SampleApp>(label: string, apps: App[]): [ReactNode, App | undefined] {
  const [chosenName, setChosenName] = useState('');
  const app = apps.find((candidate) => getOptionName(candidate) === chosenName) ?? apps[0];
  const value = app === undefined ? '' : getOptionName(app);
  const select = (
    <Select label={label} values={apps.map(getOptionName).sort()} value={value} onChange={setChosenName} />
  );
  return [select, app];
}

function InstallControls({ dependencies: { installedApps }, closePanel }: SectionProps): ReactNode {
  const installedKeys = useStore(installedApps.store).apps.map(getAppKey);
  const absentApps = [...INSTALLABLE_APPS, ...PREINSTALLED_APPS].filter(
    (app) => !installedKeys.includes(getSampleAppKey(app)),
  );
  const [select, app] = useAppSelect('App to install', absentApps);
  if (app === undefined) {
    return 'Every app is installed';
  }
  const installApp = (): void => {
    installedApps.installApp(app);
    closePanel();
  };
  const installAppWhileClosed = (): void => {
    installedApps.installApp(app, { isSilent: true });
    setTimeout(() => location.assign('/'), RELAUNCH_DELAY_MS);
  };
  return (
    <>
      {select}
      <button onClick={installApp}>Install</button>
      <button onClick={installAppWhileClosed}>Install while the app is closed</button>
    </>
  );
}

function InstalledAppControls({ dependencies: { installedApps, notificationBadges } }: SectionProps): ReactNode {
  const { apps, areMemoryCardAppsAvailable, isScanFailing } = useStore(installedApps.store);
  const [select, app] = useAppSelect('Installed app', apps);
  return (
    <>
      {select}
      {app && (
        <>
          <button onClick={() => installedApps.uninstallApp(getAppKey(app))}>Uninstall</button>
          <button onClick={() => installedApps.updateApp(getAppKey(app), { iconColor: UPDATED_ICON_COLOR })}>
            Update with a new icon
          </button>
          <button onClick={() => notificationBadges.postNotifications(app, 1)}>Post a notification</button>
        </>
      )}
      <Toggle
        label="Memory-card apps are available (Organic Maps)"
        isChecked={areMemoryCardAppsAvailable}
        onChange={installedApps.setMemoryCardAppsAvailable}
      />
      <Toggle label="Listing apps fails" isChecked={isScanFailing} onChange={installedApps.setScanFailing} />
    </>
  );
}

function NotificationControls({ dependencies: { notificationBadges } }: SectionProps): ReactNode {
  const { hasAccess, accessResponse } = useStore(notificationBadges.store);
  return (
    <>
      <Toggle label="Notification access" isChecked={hasAccess} onChange={notificationBadges.setAccess} />
      <Select
        label="When asked for access"
        values={ACCESS_RESPONSES}
        value={accessResponse}
        onChange={notificationBadges.setAccessResponse}
      />
      <button onClick={notificationBadges.clearNotifications}>Clear notifications</button>
    </>
  );
}

export function AppsSection(props: SectionProps): ReactNode {
  return (
    <>
      <Section title="App store">
        <InstallControls {...props} />
      </Section>
      <Section title="Apps">
        <InstalledAppControls {...props} />
      </Section>
      <Section title="Notifications">
        <NotificationControls {...props} />
      </Section>
    </>
  );
}
