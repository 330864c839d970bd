import { requireItem } from '@/database/select-items';
import { updateItems } from '@/database/write-items';
import { RootFolderError } from '@/domain/errors';
import { getAppKey } from '@/domain/installed-app';
import { ROOT_FOLDER_ID, type Item } from '@/domain/item';
import type { EditorDraft } from '@/domain/item-edit';
import { completeTypedTarget } from '@/domain/targets/typed-target';
import { getUrlHost } from '@/domain/targets/url';
import { parseTypedName } from '@/domain/validate-name';
import type { Dependencies } from '@/ports/dependencies';

import { appendItem } from './append-items';

type SaveDependencies = Pick<Dependencies, 'database' | 'clock' | 'idGenerator' | 'installedApps'>;

async function parseChanges(
  { installedApps }: SaveDependencies,
  { type, changes }: EditorDraft,
): Promise<Partial<Item>> {
  const fields: Partial<Item> = { ...changes };
  if (changes.name !== undefined) {
    fields.name = parseTypedName(changes.name);
  }
  if (changes.target !== undefined) {
    fields.target = completeTypedTarget(type, changes.target);
  }
  if (type === 'app' && fields.target !== undefined) {
    const appKey = getAppKey({ packageName: fields.target, profileId: changes.profileId ?? null });
    fields.isInstalled = (await installedApps.listApps()).some((app) => getAppKey(app) === appKey);
  }
  return fields;
}

/** Drops what described the previous name or target. */
function applyChanges(item: Item, fields: Partial<Item>): Item {
  const edited = { ...item, ...fields };
  const isRetargeted = edited.target !== item.target;
  const isUnlinked = isRetargeted && item.source === 'playlist';
  return {
    ...edited,
    originalTitle: edited.name === item.name ? item.originalTitle : null,
    embeddedIcon: getUrlHost(edited.target) === getUrlHost(item.target) ? item.embeddedIcon : null,
    thumbnailRef: isRetargeted ? null : item.thumbnailRef,
    source: isUnlinked ? 'manual' : item.source,
    sourceRef: isUnlinked ? null : item.sourceRef,
  };
}

/** Creates the item of `draft`, or writes its changed fields. Other fields keep what is stored by then. */
export async function saveItem(dependencies: SaveDependencies, draft: EditorDraft): Promise<Item> {
  const { itemId, type, parentId } = draft;
  if (itemId === ROOT_FOLDER_ID) {
    throw new RootFolderError('edit');
  }
  const fields = await parseChanges(dependencies, draft);
  return dependencies.database.runTransaction(async (transaction) => {
    if (itemId === null) {
      return appendItem(dependencies, transaction, {
        parentId,
        draft: { ...fields, type, name: parseTypedName(fields.name ?? '') },
      });
    }
    const item = applyChanges(await requireItem(transaction, itemId), {
      ...fields,
      updatedAt: dependencies.clock.getTime(),
    });
    await updateItems(transaction, [item]);
    return item;
  });
}
