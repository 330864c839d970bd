import type { HomeScreenTheme } from '@/domain/home-screen/home-screen-theme';
import { applyCustomLabel } from '@/domain/home-screen/launcher-shortcut';
import { parseTypedName } from '@/domain/validate-name';
import type { Dependencies } from '@/ports/dependencies';

import { buildFolderShortcut } from './build-shortcuts';
import type { IconDependencies } from './load-icon-context';

/** A `label` that equals the folder's name follows its renames. Resolves to false when the launcher refuses. */
export async function pinQuickLink(
  dependencies: IconDependencies & Pick<Dependencies, 'shortcutManager'>,
  request: { folderId: string; label: string; theme: HomeScreenTheme },
): Promise<boolean> {
  const label = parseTypedName(request.label);
  const shortcut = await buildFolderShortcut(dependencies, request);
  return dependencies.shortcutManager.requestPin(
    label === shortcut.label ? shortcut : applyCustomLabel(shortcut, label),
  );
}
