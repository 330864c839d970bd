import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { redirectSystemPath } from '@/app/+native-intent';

import { FakeHomeScreen } from './fake-home-screen';
import { Section, Toggle, type SectionProps } from './simulator-controls';
import { createWidgetLink } from '../fakes/dispatch-widget-action';

export function HomeScreenSection({ dependencies, closePanel }: SectionProps): ReactNode {
  const { appLifecycle, shortcutManager, widgetManager } = dependencies;
  const isPinningSupported = useStore(widgetManager.store, (state) => state.isPinningSupported);
  const [isColdStart, setColdStart] = useState(false);
  const [typedLink, setTypedLink] = useState('homeorganizer://search');

  // The router applies the allowlist only on a phone.
  function openLink(link: string): void {
    const route = redirectSystemPath({ path: link, initial: isColdStart });
    if (isColdStart) {
      location.assign(route ?? '/');
      return;
    }
    appLifecycle.enterForeground();
    if (route !== null) {
      router.navigate(route);
    }
    closePanel();
  }

  function setPinningSupported(isSupported: boolean): void {
    widgetManager.setPinningSupported(isSupported);
    shortcutManager.setPinningSupported(isSupported);
    appLifecycle.enterForeground();
  }

  return (
    <Section title="Home screen">
      <FakeHomeScreen device={dependencies} onOpenLink={openLink} />
      <button onClick={() => openLink(createWidgetLink(widgetManager.placeWidget()))}>Place a widget</button>
      <Toggle label="Launcher supports pinning" isChecked={isPinningSupported} onChange={setPinningSupported} />
      <Toggle label="Links start the app cold" isChecked={isColdStart} onChange={setColdStart} />
      <input
        aria-label="Incoming link"
        size={26}
        value={typedLink}
        onChange={(event) => setTypedLink(event.target.value)}
      />
      <button onClick={() => openLink(typedLink)}>Open link</button>
    </Section>
  );
}
