import { selectSettings } from '@/database/settings';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { grantPro } from '@test/support/grant-pro';
import { setSettings } from '@test/support/items';

import { startPurchaseCheck } from './start-purchase-check';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function launchTask() {
  const stopTask = startPurchaseCheck(dependencies);
  await jest.runAllTimersAsync();
  return stopTask;
}

async function getSettledIsPro() {
  await jest.runAllTimersAsync();
  return (await selectSettings(dependencies.database)).isPro;
}

test('restores a purchase at launch', async () => {
  dependencies.proStore.setPurchaseState('purchased');

  await launchTask();

  expect(await getSettledIsPro()).toBe(true);
});

test('trusts the cached isPro while offline', async () => {
  await setSettings(dependencies, { isPro: true });
  dependencies.networkStatus.setOnline(false);

  await launchTask();

  expect(await getSettledIsPro()).toBe(true);
});

test('clears isPro after a refund', async () => {
  await grantPro(dependencies);
  await launchTask();

  dependencies.proStore.setPurchaseState('none');

  expect(await getSettledIsPro()).toBe(false);
});

test('grants Pro when a pending purchase completes', async () => {
  dependencies.proStore.setPurchaseState('pending');
  await launchTask();

  dependencies.proStore.setPurchaseState('purchased');

  expect(await getSettledIsPro()).toBe(true);
});

test('acknowledges a purchase that completed while the app was closed', async () => {
  dependencies.proStore.setPurchaseState('pending');
  const stopTask = await launchTask();
  stopTask();
  dependencies.proStore.setPurchaseState('purchased');

  await launchTask();

  expect((await dependencies.proStore.getPurchase()).isAcknowledged).toBe(true);
});

test('checks again on a return to the app', async () => {
  dependencies.proStore.setPurchaseState('purchased');
  dependencies.proStore.setReachable(false);
  await launchTask();
  dependencies.proStore.setReachable(true);

  dependencies.appLifecycle.enterForeground();

  expect(await getSettledIsPro()).toBe(true);
});

test('checks again when the connection returns', async () => {
  dependencies.proStore.setPurchaseState('purchased');
  dependencies.networkStatus.setOnline(false);
  await launchTask();

  dependencies.networkStatus.setOnline(true);

  expect(await getSettledIsPro()).toBe(true);
});
