import { planDefaultFolders } from '@/domain/default-folders/plan-default-folders';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { generateDefaultFolders, readDefaultFolderContext } from '@/services/default-folders/generate-default-folders';

import type { TestDependencies } from './create-test-dependencies';

/** Plans and stores default folders for the fake phone's apps, as accepting the whole preview does. */
export async function acceptDefaultFolders(
  dependencies: TestDependencies,
  { parentId = ROOT_FOLDER_ID, includesSuggestedApps = false, sortsNewApps = false } = {},
) {
  const apps = await dependencies.installedApps.listApps();
  const context = await readDefaultFolderContext(dependencies.database, parentId);
  const plannedFolders = planDefaultFolders(apps, context, includesSuggestedApps);
  return generateDefaultFolders(dependencies, { parentId, plannedFolders, sortsNewApps });
}
