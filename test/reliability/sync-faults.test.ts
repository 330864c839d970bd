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

function link(phone: TestDependencies, id: string) {
  return linkPlaylist(phone, { playlist: { id, title: 'Cooking' }, destinationId: ROOT_FOLDER_ID });
}

/** A synced playlist that has since lost one video, gained one and renamed one. */
async function arrange(phone: TestDependencies) {
  await phone.playlistAuth.connect();
  setUpstreamItems(phone, [PASTA, SOUP]);
  const { folderId } = await link(phone, 'cooking');
  await syncAllPlaylists(phone);
  setUpstreamItems(phone, [{ ...PASTA, title: 'Fresh pasta' }, BREAD]);
  return folderId;
}

/** Thumbnails commit on their own, and the next sync fetches a missing one. */
async function readState(phone: TestDependencies) {
  return {
    tables: await readTables(phone, ['items']),
    items: (await getAllItems(phone)).map(({ thumbnailRef, ...item }) => item),
    isConnected: await phone.playlistAuth.isConnected(),
  };
}

const OPERATIONS: Record<string, FaultScenario<string>['act']> = {
  linkPlaylist: (phone) => link(phone, 'baking'),
  syncAllPlaylists: (phone) => syncAllPlaylists(phone),
  unlinkPlaylists: (phone, folderId) => unlinkPlaylists(phone, { folderIds: [folderId], keepsVideos: false }),
  disconnectAccount: (phone) => disconnectAccount(phone, { keepsVideos: true }),
};

test.each(Object.entries(OPERATIONS))('%s is atomic whichever step fails', async (_name, act) => {
  const { violations } = await injectFaults({ arrange, act, readState });

  expect(violations).toEqual([]);
});

test('the app scan that follows a failed one adds each new app once', async () => {
  const { violations } = await injectFaults({
    async arrange(phone) {
      phone.installedApps.setApps([GMAIL]);
      await scanApps(phone);
      await insertAppShortcut(phone, GMAIL);
      phone.installedApps.setApps([SIGNAL, STRAVA]);
    },
    act: (phone) => scanApps(phone).catch(() => scanApps(phone)),
    readState: async (phone) => [await getChildNames(phone), (await readTables(phone)).knownApps],
  });

  expect(violations).toEqual([]);
});

test('the purchase check that follows a failed purchase grants and acknowledges Pro', async () => {
  const { violations } = await injectFaults({
    arrange: async () => undefined,
    act: (phone) => purchasePro(phone).catch(() => checkPurchase(phone)),
    readState: async ({ database, proStore }) => [(await selectSettings(database)).isPro, await proStore.getPurchase()],
  });

  expect(violations).toEqual([]);
});

test('checkPurchase reports a refund that it could not store', async () => {
  const { violations } = await injectFaults({
    arrange: (phone) => grantPro(phone).then(() => phone.proStore.setPurchaseState('none')),
    act: checkPurchase,
    readState: async ({ database }) => (await selectSettings(database)).isPro,
  });

  expect(violations).toEqual([]);
});
