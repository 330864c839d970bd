import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createExpoNetworkStatus } from './expo-network-status';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const addListener = addNetworkStateListener as jest.Mock;

test.each([
  [true, true],
  [false, false],
  [undefined, false],
])('reports isConnected=%s as isOnline=%s', async (isConnected, expected) => {
  (getNetworkStateAsync as jest.Mock).mockResolvedValue({ isConnected });

  expect(await createExpoNetworkStatus().isOnline()).toBe(expected);
});

test('passes a lost connection to the listener', () => {
  const listener = jest.fn();
  createExpoNetworkStatus().subscribeToChanges(listener);

  addListener.mock.lastCall[0]({ isConnected: false });

  expect(listener.mock.calls).toEqual([[false]]);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  addListener.mockReturnValue({ remove });
  const unsubscribe = createExpoNetworkStatus().subscribeToChanges(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
