import { updateOpenedAt } from '@/database/write-items';
import type { Item } from '@/domain/item';
import { getLaunchRequest } from '@/domain/targets/get-launch-request';
import type { Dependencies } from '@/ports/dependencies';

export class NoHandlerError extends Error {
  constructor(target: string) {
    super(`no installed app handles target=${target}`);
  }
}

/** Opens a shortcut's target in another app and records the time. */
export async function openItem(
  {
    database,
    clock,
    installedApps,
    targetLauncher,
  }: Pick<Dependencies, 'database' | 'clock' | 'installedApps' | 'targetLauncher'>,
  item: Item,
): Promise<void> {
  const request = getLaunchRequest(item);
  const isOpened =
    request.kind === 'app'
      ? await installedApps.launchApp(request)
      : request.kind === 'url' && (await targetLauncher.openUrl(request.url));
  if (!isOpened) {
    throw new NoHandlerError(item.target);
  }
  await database.runTransaction((transaction) => updateOpenedAt(transaction, item.id, clock.getTime()), 'bookkeeping');
}
