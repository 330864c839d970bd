import type { InstalledApp } from '../installed-app';
import type { ItemDraft, ItemSource } from '../item';
import { createImportedName } from '../names';

export function createAppDraft(app: InstalledApp, source: ItemSource): ItemDraft {
  return {
    type: 'app',
    ...createImportedName(app.label, app.packageName),
    target: app.packageName,
    profileId: app.profileId,
    source,
  };
}
