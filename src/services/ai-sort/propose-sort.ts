import { requireFolder, resolveFolderId } from '@/database/select-items';
import { selectItemsInBatches } from '@/database/select-items-in-batches';
import { selectSortableIds, selectSortDestinations } from '@/database/select-sort-candidates';
import { proposeGroups, type ClassifiedItem, type SortGroup } from '@/domain/ai-sort/propose-groups';
import { classifyItem } from '@/domain/categories/classify-item';
import type { AppCategory } from '@/domain/installed-app';
import type { Item } from '@/domain/item';
import { createYieldPoint, splitIntoBatches, type LongTaskOptions } from '@/domain/long-task';
import { getUrlHost, isMapAddress } from '@/domain/targets/url';
import type { Dependencies } from '@/ports/dependencies';
import type { InstalledApps } from '@/ports/installed-apps';

const BATCH_SIZE = 25;
/** A multiple of `BATCH_SIZE`. A smaller folder is classified too quickly to need a progress report. */
const PROGRESS_STEP = 500;

export type SortProposal = {
  folder: Item;
  groups: SortGroup[];
  /** The existing folders that a group can go to. */
  destinations: Item[];
  /** The shortcuts that were considered, whether or not a group holds them. */
  looseItemCount: number;
};

/** Android's categories only refine the result, so a failed scan does not prevent a proposal. */
async function getAppCategories(installedApps: InstalledApps): Promise<Map<string, AppCategory | null>> {
  const apps = await installedApps.listApps().catch(() => []);
  return new Map(apps.map((app) => [app.packageName, app.category]));
}

function createClassifiedItem(item: Item, appCategories: Map<string, AppCategory | null>): ClassifiedItem {
  const { type, name, target } = item;
  return {
    item,
    category: classifyItem({ type, name, target, appCategory: appCategories.get(target) ?? undefined }),
    // Map links share hosts such as google.com with unrelated pages.
    host: isMapAddress(target) ? null : getUrlHost(target),
  };
}

/** Proposes groups for the shortcuts directly inside `folderId`. It changes nothing. */
export async function proposeSort(
  { database, installedApps }: Pick<Dependencies, 'database' | 'installedApps'>,
  folderId: string,
  { signal, onProgress }: LongTaskOptions = {},
): Promise<SortProposal> {
  const folder = await requireFolder(database, await resolveFolderId(database, folderId));
  const destinations = await selectSortDestinations(database, folder.id);
  const folderIds = [folder, ...destinations].map(({ id }) => id);
  const contentsByFolderId = new Map<string | null, ClassifiedItem[]>(folderIds.map((id) => [id, []]));
  const getContents = ({ id }: Item): ClassifiedItem[] => contentsByFolderId.get(id) ?? [];

  const items = await selectItemsInBatches(database, await selectSortableIds(database, folderIds), signal);
  const appCategories = await getAppCategories(installedApps);
  const yieldIfDue = createYieldPoint(signal);
  let completedCount = 0;
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    batch.forEach((item) => contentsByFolderId.get(item.parentId)?.push(createClassifiedItem(item, appCategories)));
    completedCount += batch.length;
    if (completedCount % PROGRESS_STEP === 0) {
      onProgress?.({ completedCount, totalCount: items.length });
    }
    await yieldIfDue();
  }

  const subfolders = destinations.map((destination) => ({ folder: destination, contents: getContents(destination) }));
  const looseItems = getContents(folder);
  const groups = proposeGroups(folder, looseItems, subfolders);
  return { folder, groups, destinations, looseItemCount: looseItems.length };
}
