import { selectSettings } from '@/database/settings';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { linkPlaylist } from '@/services/playlists/link-playlist';
import { syncAllPlaylists } from '@/services/playlists/sync-playlists';
import { disconnectAccount, unlinkPlaylists } from '@/services/playlists/unlink-playlists';
import { checkPurchase, purchasePro } from '@/services/pro/pro-purchase';
import { GMAIL, insertAppShortcut, scanApps, SIGNAL, STRAVA } from '@test/support/apps';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { grantPro } from '@test/support/grant-pro';
import { injectFaults, readTables, type FaultScenario } from '@test/support/inject-faults';
import { getChildNames } from '@test/support/items';
import { BREAD, PASTA, setUpstreamItems, SOUP } from '@test/support/playlists';
import { getAllItems } from '@test/support/tree';

function linkPlaylistById(dependencies: TestDependencies, id: string) {
  return linkPlaylist(dependencies, { playlist: { id, title: 'Cooking' }, destinationId: ROOT_FOLDER_ID });
}

/** A synced playlist that has since lost one video, gained one and renamed one. */
async function createInitialState(dependencies: TestDependencies) {
  await dependencies.playlistAuth.connect();
  setUpstreamItems(dependencies, [PASTA, SOUP]);
  const { folderId } = await linkPlaylistById(dependencies, 'cooking');
  await syncAllPlaylists(dependencies);
  setUpstreamItems(dependencies, [{ ...PASTA, title: 'Fresh pasta' }, BREAD]);
  return folderId;
}

/** Thumbnails commit on their own, and the next sync fetches a missing one. */
async function readState(dependencies: TestDependencies) {
  return {
    tables: await readTables(dependencies, ['items']),
    items: (await getAllItems(dependencies)).map(({ thumbnailRef, ...item }) => item),
    isConnected: await dependencies.playlistAuth.isConnected(),
  };
}

const OPERATIONS: Record<string, FaultScenario<string>['runOperation']> = {
  linkPlaylist: (dependencies) => linkPlaylistById(dependencies, 'baking'),
  syncAllPlaylists: (dependencies) => syncAllPlaylists(dependencies),
  unlinkPlaylists: (dependencies, folderId) =>
    unlinkPlaylists(dependencies, { folderIds: [folderId], keepsVideos: false }),
  disconnectAccount: (dependencies) => disconnectAccount(dependencies, { keepsVideos: true }),
};

test.each(Object.entries(OPERATIONS))('%s is atomic whichever step fails', async (_name, runOperation) => {
  const { violations } = await injectFaults({ createInitialState, runOperation, readState });

  expect(violations).toEqual([]);
});

test('the app scan that follows a failed one adds each new app once', async () => {
  const { violations } = await injectFaults({
    async createInitialState(dependencies) {
      dependencies.installedApps.setApps([GMAIL]);
      await scanApps(dependencies);
      await insertAppShortcut(dependencies, GMAIL);
      dependencies.installedApps.setApps([SIGNAL, STRAVA]);
    },
    runOperation: (dependencies) => scanApps(dependencies).catch(() => scanApps(dependencies)),
    readState: async (dependencies) => [await getChildNames(dependencies), (await readTables(dependencies)).knownApps],
  });

  expect(violations).toEqual([]);
});

test('the purchase check that follows a failed purchase grants and acknowledges Pro', async () => {
  const { violations } = await injectFaults({
    createInitialState: async () => undefined,
    runOperation: (dependencies) => purchasePro(dependencies).catch(() => checkPurchase(dependencies)),
    readState: async ({ database, proStore }) => [(await selectSettings(database)).isPro, await proStore.getPurchase()],
  });

  expect(violations).toEqual([]);
});

test('checkPurchase reports a refund that it could not store', async () => {
  const { violations } = await injectFaults({
    createInitialState: (dependencies) =>
      grantPro(dependencies).then(() => dependencies.proStore.setPurchaseState('none')),
    runOperation: checkPurchase,
    readState: async ({ database }) => (await selectSettings(database)).isPro,
  });

  expect(violations).toEqual([]);
});
