import './fake-home-screen.css';

import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { LauncherIconView } from '@/components/home-screen/launcher-icon-view';
import { ShortcutView } from '@/components/home-screen/shortcut-view';
import { WidgetView } from '@/components/home-screen/widget-view';
import { createFixedColor } from '@/domain/home-screen/home-screen-theme';
import type { LauncherIcon } from '@/domain/home-screen/launcher-icon';
import { DEFAULT_SEED_COLOR } from '@/ui/create-theme';

import { createWidgetLink, dispatchWidgetAction, type WidgetTap } from '../fakes/dispatch-widget-action';
import type { FakeDevice } from '../fakes/fake-device';

const ICON_SIZE = 48;
const APP_ICON: LauncherIcon = {
  tileColor: createFixedColor(DEFAULT_SEED_COLOR),
  image: null,
  symbol: { kind: 'glyph', name: 'folder-multiple', scale: 0.55, color: createFixedColor('#ffffff') },
  fallback: null,
};

type HomeScreenProps = { device: FakeDevice; onOpenLink: (link: string) => void };

function Widgets({ device, onOpenLink }: HomeScreenProps): ReactNode {
  const { widgetManager } = device;
  const { widgets } = useStore(widgetManager.store);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  async function handleTap(tap: WidgetTap): Promise<void> {
    const link = await dispatchWidgetAction(device, tap);
    if (link !== null) {
      onOpenLink(link);
    }
  }

  return widgets.map(({ widgetId, snapshot }) => (
    <div key={widgetId} role="group" aria-label={`Widget ${widgetId}`} className="home-widget">
      {snapshot && (
        <WidgetView
          snapshot={snapshot}
          scheme={scheme}
          onAction={(action, itemLink) => void handleTap({ widgetId, action, itemLink })}
        />
      )}
      <div className="home-widget-actions">
        <button onClick={() => onOpenLink(createWidgetLink(widgetId))}>Reconfigure</button>
        <button onClick={() => widgetManager.removeWidget(widgetId)}>Remove</button>
      </div>
    </div>
  ));
}

function Shortcuts({ device: { shortcutManager }, onOpenLink }: HomeScreenProps): ReactNode {
  const { pinnedShortcuts, dynamicShortcuts } = useStore(shortcutManager.store);
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <>
      <div className="home-icons">
        <button title="Opens the long-press menu" aria-expanded={isMenuOpen} onClick={() => setMenuOpen(!isMenuOpen)}>
          <ShortcutView label="Organizer" icon={APP_ICON} size={ICON_SIZE} />
        </button>
        {pinnedShortcuts.map(({ id, label, icon, link }) => (
          <div key={id}>
            <button aria-label={`Quick link ${label}`} onClick={() => onOpenLink(link)}>
              <ShortcutView label={label} icon={icon} size={ICON_SIZE} />
            </button>
            <button
              className="home-remove"
              aria-label={`Remove ${label}`}
              onClick={() => shortcutManager.removePinnedShortcut(id)}
            >
              ×
            </button>
          </div>
        ))}
      </div>
      {isMenuOpen && (
        <div role="group" aria-label="App shortcuts" className="home-menu">
          {dynamicShortcuts.map(({ id, label, icon, link }) => (
            <button key={id} onClick={() => onOpenLink(link)}>
              <LauncherIconView icon={icon} size={28} scheme="light" /> {label}
            </button>
          ))}
        </div>
      )}
    </>
  );
}

/** Draws what the app has handed to the fake launcher. */
export function FakeHomeScreen(props: HomeScreenProps): ReactNode {
  const time = props.device.clock.getTime();
  return (
    <div className="home-screen">
      <div className="home-clock">
        <time>{format(time, 'H:mm')}</time>
        {format(time, 'EEEE, MMMM d')}
      </div>
      <Widgets {...props} />
      <Shortcuts {...props} />
    </div>
  );
}
