import { screen } from '@testing-library/react-native';

import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { setSettings } from '@test/support/items';
import { pressControl, renderApp } from '@test/support/render-app';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

test("unlocks Pro at the store's price", async () => {
  await renderApp(dependencies, '/pro');

  await pressControl('Unlock Pro for $4.99');

  expect(await screen.findByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});

test('reports a declined payment', async () => {
  dependencies.proStore.setPaymentResult('declined');
  await renderApp(dependencies, '/pro');

  await pressControl(/^Unlock Pro/);

  expect(await screen.findByText('Purchase not completed')).toBeOnTheScreen();
});

test('unlocks automatically when a pending payment completes', async () => {
  dependencies.proStore.setPaymentResult('pending');
  await renderApp(dependencies, '/pro');
  await pressControl(/^Unlock Pro/);
  await screen.findByText('Payment pending');

  dependencies.proStore.setPurchaseState('purchased');

  expect(await screen.findByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});

test('restores a purchase after the store was unreachable', async () => {
  dependencies.proStore.setPurchaseState('purchased');
  dependencies.proStore.setReachable(false);
  await renderApp(dependencies, '/pro');
  await screen.findByText("Can't reach Google Play");
  dependencies.proStore.setReachable(true);

  await pressControl('Restore purchase');

  expect(await screen.findByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderApp(dependencies, '/pro');

  await pressControl('Restore purchase');

  expect(await screen.findByText('No purchase found')).toBeOnTheScreen();
});

test('shows the cached Pro state while offline', async () => {
  await setSettings(dependencies, { isPro: true });
  dependencies.networkStatus.setOnline(false);

  await renderApp(dependencies, '/pro');

  expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});
