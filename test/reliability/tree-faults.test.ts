import { ROOT_FOLDER_ID } from '@/domain/item';
import { TRASH_RETENTION_MS } from '@/domain/trash';
import { applySort } from '@/services/ai-sort/apply-sort';
import { copyItems } from '@/services/organize/copy-items';
import { groupItemsIntoFolder } from '@/services/organize/group-items-into-folder';
import { moveItems } from '@/services/organize/move-items';
import { deleteExpiredTrash, deleteTrashEntry, emptyTrash } from '@/services/organize/purge-trash';
import { reorderItems } from '@/services/organize/reorder-items';
import { restoreFromTrash } from '@/services/organize/restore-from-trash';
import { trashItems } from '@/services/organize/trash-items';
import { undoChanges } from '@/services/undo-changes';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { acceptDefaultFolders } from '@test/support/default-folders';
import { injectFaults, type FaultScenario } from '@test/support/inject-faults';
import { insertTree } from '@test/support/tree';

/** A small tree, an expired Trash entry, and a grouping that can be undone. */
async function createInitialState(dependencies: TestDependencies) {
  dependencies.installedApps.setApps([
    { label: 'WhatsApp', packageName: 'com.whatsapp' },
    { label: 'Spotify', packageName: 'com.spotify.music' },
  ]);
  const ids = await insertTree(dependencies, ['A/', 'A/w', 'B/', 'Deleted/', 'Deleted/v', 'x', 'y', 'z']);
  const deletion = await trashItems(dependencies, { itemIds: [ids.Deleted] });
  const grouping = await groupItemsIntoFolder(dependencies, { itemIds: [ids.z], parentId: ids.B, name: 'Group' });
  dependencies.clock.advanceTime(TRASH_RETENTION_MS);
  return {
    ids,
    entry: { deletionId: deletion.undoSteps[0].deletionId, trashRootId: ids.Deleted },
    undoSteps: [...grouping.undoSteps, ...deletion.undoSteps],
  };
}

const OPERATIONS: Record<string, FaultScenario<Awaited<ReturnType<typeof createInitialState>>>['runOperation']> = {
  moveItems: (dependencies, { ids }) => moveItems(dependencies, { itemIds: [ids.A, ids.x], destinationId: ids.B }),
  copyItems: (dependencies, { ids }) => copyItems(dependencies, { itemIds: [ids.A, ids.x], destinationId: ids.B }),
  trashItems: (dependencies, { ids }) => trashItems(dependencies, { itemIds: [ids.A, ids.x] }),
  reorderItems: (dependencies, { ids }) =>
    reorderItems(dependencies, { folderId: ROOT_FOLDER_ID, itemIds: [ids.y], beforeItemId: ids.x }),
  groupItemsIntoFolder: (dependencies, { ids }) =>
    groupItemsIntoFolder(dependencies, { itemIds: [ids.x, ids.y], parentId: ROOT_FOLDER_ID, name: 'New' }),
  undoChanges: (dependencies, { undoSteps }) => undoChanges(dependencies, undoSteps),
  restoreFromTrash: (dependencies, { entry }) => restoreFromTrash(dependencies, entry),
  deleteTrashEntry: (dependencies, { entry }) => deleteTrashEntry(dependencies, entry),
  emptyTrash,
  deleteExpiredTrash,
  applySort: (dependencies, { ids }) =>
    applySort(dependencies, {
      folderId: ROOT_FOLDER_ID,
      groups: [
        { destinationId: ids.A, name: 'A', itemIds: [ids.x] },
        { destinationId: null, name: 'New', itemIds: [ids.y] },
      ],
    }),
  generateDefaultFolders: (dependencies) => acceptDefaultFolders(dependencies, { sortsNewApps: true }),
};

test.each(Object.entries(OPERATIONS))('%s is atomic whichever statement fails', async (_name, runOperation) => {
  const { violations } = await injectFaults({ createInitialState, runOperation });

  expect(violations).toEqual([]);
});
