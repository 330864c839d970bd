import {
  IMPORT_FOLDER_SOURCE_REF,
  selectEarlierImport,
  selectNewLinks,
  selectSubtreeFolders,
} from '@/database/bookmark-import';
import { selectSubfolders } from '@/database/select-folders';
import { requireFolder, selectNextSortIndex } from '@/database/select-items';
import { assertLibraryCapacity, insertItems } from '@/database/write-items';
import type { BookmarkTree } from '@/domain/bookmarks/build-bookmark-tree';
import { createImportItems, type ImportPlan, type ParentFolder } from '@/domain/bookmarks/create-import-items';
import { sumSelected, type FolderSelection } from '@/domain/bookmarks/folder-selection';
import type { Item } from '@/domain/item';
import { createYieldPoint, type LongTaskOptions } from '@/domain/long-task';
import type { UndoableResult } from '@/domain/undo-step';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

import { appendItem, createInsertionUndoStep } from '../append-items';

const IMPORT_FOLDER_NAME = 'Imported bookmarks';

type ImportDependencies = Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>;

export type BookmarkImportRequest = {
  tree: BookmarkTree;
  selection: FolderSelection;
  destinationId: string;
  /** Adds the links to the destination's earlier import, if it has one, instead of to a new subfolder. */
  joinsEarlierImport: boolean;
};

export type BookmarkImportResult = UndoableResult & {
  addedCount: number;
  /** Duplicates in the selected folders. */
  skippedCount: number;
  unsupportedCount: number;
  /** `null` when nothing was added. */
  importFolderId: string | null;
};

type ImportLocation = Pick<ImportPlan, 'importFolder' | 'findSubfolder'>;

async function createImportFolder(
  dependencies: ImportDependencies,
  transaction: SqlTransaction,
  destination: Item,
): Promise<ImportLocation> {
  const usedNames = new Set((await selectSubfolders(transaction, destination)).map((folder) => folder.name));
  let name = IMPORT_FOLDER_NAME;
  for (let suffix = 2; usedNames.has(name); suffix++) {
    name = `${IMPORT_FOLDER_NAME} ${suffix}`;
  }
  const { id } = await appendItem(dependencies, transaction, {
    parentId: destination.id,
    draft: { type: 'folder', name, source: 'browser', sourceRef: IMPORT_FOLDER_SOURCE_REF },
  });
  return { importFolder: { id, nextSortIndex: 0, isNew: true }, findSubfolder: () => undefined };
}

async function openEarlierImport(reader: SqlReader, folderId: string): Promise<ImportLocation> {
  const subfoldersByPath = new Map<string, ParentFolder>();
  for (const { id, parentId, name, nextSortIndex } of await selectSubtreeFolders(reader, folderId)) {
    subfoldersByPath.set(`${parentId}/${name}`, { id, nextSortIndex, isNew: false });
  }
  return {
    importFolder: { id: folderId, nextSortIndex: await selectNextSortIndex(reader, folderId), isNew: false },
    findSubfolder: (parentId, name) => subfoldersByPath.get(`${parentId}/${name}`),
  };
}

/** Adds the selected links that the destination's subtree lacks. A failure or cancellation changes nothing. */
export function importBookmarks(
  dependencies: ImportDependencies,
  { tree, selection, destinationId, joinsEarlierImport }: BookmarkImportRequest,
  options: LongTaskOptions = {},
): Promise<BookmarkImportResult> {
  const { database, clock, idGenerator } = dependencies;
  const { folders } = tree;
  return database.runTransaction(async (transaction) => {
    const destination = await requireFolder(transaction, destinationId);
    const links = await selectNewLinks(transaction, {
      links: tree.links.filter((link) => selection[link.folderIndex]),
      folderId: destinationId,
      signal: options.signal,
    });
    const linkCounts = folders.map((folder) => folder.linkCount);
    const counts = {
      addedCount: links.length,
      skippedCount: sumSelected(linkCounts, selection) - links.length,
      unsupportedCount: tree.unsupportedLinks.length,
    };
    if (links.length === 0) {
      return { ...counts, importFolderId: null, undoSteps: [] };
    }
    await assertLibraryCapacity(transaction, links.length);

    const earlierImport = joinsEarlierImport ? await selectEarlierImport(transaction, destinationId) : null;
    const location =
      earlierImport === null
        ? await createImportFolder(dependencies, transaction, destination)
        : await openEarlierImport(transaction, earlierImport.id);
    const items = await createImportItems(
      { folders, selection, links, ...location },
      {
        createId: () => idGenerator.createId(),
        createdAt: clock.getTime(),
        yieldIfDue: createYieldPoint(options.signal),
      },
    );
    await insertItems(transaction, items, options);

    const { importFolder } = location;
    const undoStep = createInsertionUndoStep(importFolder.isNew ? [importFolder, ...items] : items);
    return { ...counts, importFolderId: importFolder.id, undoSteps: [undoStep] };
  });
}
