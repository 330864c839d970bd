import {
  createScannedDependencies,
  GMAIL,
  insertAppShortcut,
  scanApps,
  SIGNAL,
  STRAVA,
  WORK_GMAIL,
} from '@test/support/apps';
import { getChildren, setSettings } from '@test/support/items';

const MEMORY_CARD_APP = { label: 'Organic Maps', packageName: 'app.organicmaps' };

describe('existing shortcuts', () => {
  test('flags the shortcut of an uninstalled app', async () => {
    const dependencies = await createScannedDependencies();
    await insertAppShortcut(dependencies, SIGNAL);
    dependencies.installedApps.uninstallApp(SIGNAL.packageName);

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toMatchObject([{ name: 'Signal', isInstalled: false }]);
  });

  test('keeps updatedAt when the flag changes', async () => {
    const dependencies = await createScannedDependencies();
    await insertAppShortcut(dependencies, STRAVA, { updatedAt: 5 });

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toMatchObject([{ isInstalled: false, updatedAt: 5 }]);
  });

  test('flags the copies of an app in two profiles separately', async () => {
    const dependencies = await createScannedDependencies();
    await insertAppShortcut(dependencies, GMAIL);
    await insertAppShortcut(dependencies, WORK_GMAIL);
    dependencies.installedApps.uninstallApp(GMAIL.packageName);

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toMatchObject([
      { profileId: null, isInstalled: false },
      { profileId: '10', isInstalled: true },
    ]);
  });

  test('neither drops nor duplicates a shortcut when an update changes the label and icon', async () => {
    const dependencies = await createScannedDependencies();
    const shortcut = await insertAppShortcut(dependencies, SIGNAL);
    dependencies.installedApps.updateApp(SIGNAL.packageName, { label: 'Weather', iconColor: '#000000' });

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toEqual([shortcut]);
  });

  test('keeps the shortcut of a memory-card app that appears late after boot', async () => {
    const dependencies = await createScannedDependencies();
    const shortcut = await insertAppShortcut(dependencies, MEMORY_CARD_APP);
    dependencies.installedApps.setMemoryCardAppsAvailable(false);
    await scanApps(dependencies);
    dependencies.installedApps.setMemoryCardAppsAvailable(true);

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toEqual([shortcut]);
  });

  test('reuses a restored shortcut when its app is installed', async () => {
    const dependencies = await createScannedDependencies();
    await insertAppShortcut(dependencies, STRAVA, { name: 'Running', isInstalled: false });
    dependencies.installedApps.installApp(STRAVA);

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toMatchObject([{ name: 'Running', isInstalled: true }]);
  });

  test('flags nothing after an empty scan', async () => {
    const dependencies = await createScannedDependencies();
    const shortcut = await insertAppShortcut(dependencies, SIGNAL);
    dependencies.installedApps.setApps([]);

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toEqual([shortcut]);
  });
});

describe('work profiles', () => {
  test("points a shortcut from another phone to this phone's work profile", async () => {
    const dependencies = await createScannedDependencies();
    await insertAppShortcut(dependencies, { ...GMAIL, profileId: '14' }, { isInstalled: false });

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toMatchObject([{ profileId: '10', isInstalled: true }]);
  });

  test('does not duplicate an imported shortcut when the work profile is set up later', async () => {
    const dependencies = await createScannedDependencies();
    await insertAppShortcut(dependencies, { ...STRAVA, profileId: '14' }, { isInstalled: false });
    dependencies.installedApps.installApp({ ...STRAVA, profileId: '11' });

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toMatchObject([{ profileId: '11', isInstalled: true }]);
  });

  test('does not point a work shortcut to the personal copy', async () => {
    const dependencies = await createScannedDependencies();
    await insertAppShortcut(dependencies, { ...SIGNAL, profileId: '14' });

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toMatchObject([{ profileId: '14', isInstalled: false }]);
  });

  test('keeps a shortcut in its profile while that profile exists', async () => {
    const dependencies = await createScannedDependencies();
    await insertAppShortcut(dependencies, { ...SIGNAL, profileId: '10' });
    dependencies.installedApps.installApp({ ...SIGNAL, profileId: '11' });
    await setSettings(dependencies, { autoAddMode: 'off' });

    await scanApps(dependencies);

    expect(await getChildren(dependencies)).toMatchObject([{ profileId: '10', isInstalled: false }]);
  });
});
