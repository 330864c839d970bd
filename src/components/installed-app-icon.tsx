import type { ReactNode } from 'react';

import type { InstalledApp } from '@/domain/installed-app';
import { IconTile } from '@/ui/icon-tile';

import { AppIcon } from './automatic-icon';

/** The icon of an app that may have no shortcut yet. */
export function InstalledAppIcon({ app, size = 44 }: { app: InstalledApp; size?: number }): ReactNode {
  return <AppIcon app={app} size={size} fallback={<IconTile icon="android" size={size} />} />;
}
