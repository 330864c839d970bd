import { createDefaultWidgetSettings } from '@/domain/home-screen/widget-settings';
import { removeCustomFont } from '@/services/appearance/custom-fonts';
import { saveFolderAppearance } from '@/services/appearance/save-folder-appearance';
import { addAppShortcuts } from '@/services/apps/add-app-shortcuts';
import { importBookmarks } from '@/services/bookmarks/import-bookmarks';
import { readBookmarkFile } from '@/services/bookmarks/read-bookmark-file';
import { createFolder } from '@/services/create-folder';
import { saveWidgetConfig } from '@/services/home-screen/configure-widget';
import { reconcileWidgets } from '@/services/home-screen/reconcile-widgets';
import { openItem } from '@/services/open-item';
import { recordFolderVisit } from '@/services/record-folder-visit';
import { rememberDestination } from '@/services/remember-destination';
import { saveItem } from '@/services/save-item';
import { setFolderView } from '@/services/set-folder-view';
import { storeText } from '@test/support/backups';
import { formatFolder, formatLinks, queueExport } from '@test/support/bookmark-html';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { placeWidget } from '@test/support/home-screen';
import { injectFaults, type FaultScenario } from '@test/support/inject-faults';
import { insertBookmark, insertFolder, setSettings } from '@test/support/items';

/** A folder with a custom font and a link, and the stored configuration of a widget that was removed. */
async function createInitialState(dependencies: TestDependencies) {
  const font = await storeText(dependencies, 'font', 'ttf');
  await setSettings(dependencies, { font, customFonts: [{ reference: font, name: 'My font' }] });
  const { id: folderId } = await insertFolder(dependencies, { name: 'Travel' });
  await saveFolderAppearance(dependencies, { folderId, changes: { font } });
  dependencies.widgetManager.removeWidget(await placeWidget(dependencies, folderId));
  return { font, folderId, link: await insertBookmark(dependencies, { name: 'News', parentId: folderId }) };
}

async function importExport(dependencies: TestDependencies, destinationId: string) {
  const [file] = await dependencies.documentPicker.pickFiles({ mimeTypes: ['text/html'] });
  const tree = await readBookmarkFile(dependencies, file);
  await importBookmarks(dependencies, { tree, selection: [true, true], destinationId, joinsEarlierImport: false });
}

const OPERATIONS: Record<string, FaultScenario<Awaited<ReturnType<typeof createInitialState>>>['runOperation']> = {
  createFolder: (dependencies, { folderId }) => createFolder(dependencies, { parentId: folderId, name: 'New' }),
  'saveItem of a new item': (dependencies, { folderId }) =>
    saveItem(dependencies, {
      itemId: null,
      type: 'bookmark',
      parentId: folderId,
      changes: { name: 'A', target: 'a.test' },
    }),
  'saveItem of an edit': (dependencies, { folderId, link }) =>
    saveItem(dependencies, { itemId: link.id, type: 'bookmark', parentId: folderId, changes: { name: 'Renamed' } }),
  setFolderView: (dependencies, { folderId }) => setFolderView(dependencies, { folderId, viewMode: 'list' }),
  saveFolderAppearance: (dependencies, { folderId }) =>
    saveFolderAppearance(dependencies, { folderId, changes: { folderColor: '#112233' } }),
  removeCustomFont: (dependencies, { font }) => removeCustomFont(dependencies, font),
  openItem: (dependencies, { link }) => openItem(dependencies, link),
  recordFolderVisit: (dependencies, { folderId }) => recordFolderVisit(dependencies, folderId),
  rememberDestination: ({ database }, { folderId }) => rememberDestination(database, folderId),
  addAppShortcuts: async (dependencies, { folderId }) =>
    addAppShortcuts(dependencies, { apps: await dependencies.installedApps.listApps(), destinationId: folderId }),
  saveWidgetConfig: (dependencies, { folderId }) =>
    saveWidgetConfig(dependencies, { ...createDefaultWidgetSettings(folderId), widgetId: 9 }),
  reconcileWidgets,
};

test.each(Object.entries(OPERATIONS))('%s is atomic whichever statement fails', async (_name, runOperation) => {
  const { violations } = await injectFaults({ createInitialState, runOperation });

  expect(violations).toEqual([]);
});

test('importBookmarks is atomic whichever batch fails', async () => {
  const { violations } = await injectFaults({
    async createInitialState(dependencies) {
      queueExport(dependencies, formatFolder('Reading', formatLinks(501)));
      return (await insertFolder(dependencies, { name: 'Links' })).id;
    },
    runOperation: importExport,
  });

  expect(violations).toEqual([]);
});
