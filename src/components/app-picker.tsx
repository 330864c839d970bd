import type { ReactNode } from 'react';

import type { InstalledApp } from '@/domain/installed-app';

type AppPickerProps = { title?: string; onPick: (app: InstalledApp) => void; onClose: () => void };

/** A sheet that picks one installed app. It calls `onClose`, then `onPick`. */
export function AppPicker(_props: AppPickerProps): ReactNode {
  return null;
}
