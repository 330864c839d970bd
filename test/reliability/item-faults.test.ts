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
async function arrange(phone: TestDependencies) {
  const font = await storeText(phone, 'font', 'ttf');
  await setSettings(phone, { font, customFonts: [{ reference: font, name: 'My font' }] });
  const { id: folderId } = await insertFolder(phone, { name: 'Travel' });
  await saveFolderAppearance(phone, { folderId, changes: { font } });
  phone.widgetManager.removeWidget(await placeWidget(phone, folderId));
  return { font, folderId, link: await insertBookmark(phone, { name: 'News', parentId: folderId }) };
}

async function importExport(phone: TestDependencies, destinationId: string) {
  const [file] = await phone.documentPicker.pickFiles({ mimeTypes: ['text/html'] });
  const tree = await readBookmarkFile(phone, file);
  await importBookmarks(phone, { tree, selection: [true, true], destinationId, joinsEarlierImport: false });
}

const OPERATIONS: Record<string, FaultScenario<Awaited<ReturnType<typeof arrange>>>['act']> = {
  createFolder: (phone, { folderId }) => createFolder(phone, { parentId: folderId, name: 'New' }),
  'saveItem of a new item': (phone, { folderId }) =>
    saveItem(phone, { itemId: null, type: 'bookmark', parentId: folderId, changes: { name: 'A', target: 'a.test' } }),
  'saveItem of an edit': (phone, { folderId, link }) =>
    saveItem(phone, { itemId: link.id, type: 'bookmark', parentId: folderId, changes: { name: 'Renamed' } }),
  setFolderView: (phone, { folderId }) => setFolderView(phone, { folderId, viewMode: 'list' }),
  saveFolderAppearance: (phone, { folderId }) =>
    saveFolderAppearance(phone, { folderId, changes: { folderColor: '#112233' } }),
  removeCustomFont: (phone, { font }) => removeCustomFont(phone, font),
  openItem: (phone, { link }) => openItem(phone, link),
  recordFolderVisit: (phone, { folderId }) => recordFolderVisit(phone, folderId),
  rememberDestination: ({ database }, { folderId }) => rememberDestination(database, folderId),
  addAppShortcuts: async (phone, { folderId }) =>
    addAppShortcuts(phone, { apps: await phone.installedApps.listApps(), destinationId: folderId }),
  saveWidgetConfig: (phone, { folderId }) =>
    saveWidgetConfig(phone, { ...createDefaultWidgetSettings(folderId), widgetId: 9 }),
  reconcileWidgets,
};

test.each(Object.entries(OPERATIONS))('%s is atomic whichever statement fails', async (_name, act) => {
  const { violations } = await injectFaults({ arrange, act });

  expect(violations).toEqual([]);
});

test('importBookmarks is atomic whichever batch fails', async () => {
  const { violations } = await injectFaults({
    async arrange(phone) {
      queueExport(phone, formatFolder('Reading', formatLinks(501)));
      return (await insertFolder(phone, { name: 'Links' })).id;
    },
    act: importExport,
  });

  expect(violations).toEqual([]);
});
