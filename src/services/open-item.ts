import { updateOpenedAt } from '@/database/write-items';
import { isDirectoryShortcut } from '@/domain/files/file-shortcut';
import type { Item } from '@/domain/item';
import { getLaunchRequest, getStorePageUrl } from '@/domain/targets/get-launch-request';
import { isMapAddress } from '@/domain/targets/url';
import type { Dependencies } from '@/ports/dependencies';
import type { FileTarget } from '@/ports/target-launcher';

import { requireFileTarget } from './file-shortcuts/require-file-target';

type OpenDependencies = Pick<
  Dependencies,
  'appFiles' | 'clock' | 'database' | 'deviceStorage' | 'installedApps' | 'targetLauncher'
>;

export type ContentKind = 'link' | 'map' | 'video' | 'file' | 'storePage';

export class NoHandlerError extends Error {
  constructor(
    target: string,
    readonly contentKind: ContentKind,
  ) {
    super(`no installed app handles target=${target}`);
  }
}

export class AppLaunchError extends Error {
  constructor(packageName: string) {
    super(`packageName=${packageName} has no launchable activity`);
  }
}

type LauncherDependencies = Pick<Dependencies, 'targetLauncher'>;

async function openUrl({ targetLauncher }: LauncherDependencies, url: string, kind: ContentKind): Promise<void> {
  if (!(await targetLauncher.openUrl(url))) {
    throw new NoHandlerError(url, kind);
  }
}

export function openStorePage(dependencies: LauncherDependencies, packageName: string): Promise<void> {
  return openUrl(dependencies, getStorePageUrl(packageName), 'storePage');
}

export async function openFile({ targetLauncher }: LauncherDependencies, file: FileTarget): Promise<void> {
  if (!(await targetLauncher.openFile(file))) {
    throw new NoHandlerError(file.uri, 'file');
  }
}

function getUrlKind({ type, target }: Item): ContentKind {
  if (type === 'app') {
    return 'storePage';
  }
  if (type === 'video') {
    return 'video';
  }
  return isMapAddress(target) ? 'map' : 'link';
}

async function launchTarget(dependencies: OpenDependencies, item: Item): Promise<void> {
  const request = getLaunchRequest(item);
  if (request.kind === 'url') {
    await openUrl(dependencies, request.url, getUrlKind(item));
  } else if (request.kind === 'app' && !(await dependencies.installedApps.launchApp(request))) {
    throw new AppLaunchError(request.packageName);
  } else if (request.kind === 'file') {
    const file = await requireFileTarget(dependencies, item);
    if (!isDirectoryShortcut(item)) {
      await openFile(dependencies, file);
    }
  }
}

/** Opens a shortcut's target in another app and records the time. A directory is only checked: the caller shows it. */
export async function openItem(dependencies: OpenDependencies, item: Item): Promise<void> {
  const { database, clock } = dependencies;
  await launchTarget(dependencies, item);
  await database.runTransaction((transaction) => updateOpenedAt(transaction, item.id, clock.getTime()), 'bookkeeping');
}
