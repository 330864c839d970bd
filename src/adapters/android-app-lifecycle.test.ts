import { AppState, BackHandler, Linking } from 'react-native';

import { createAndroidAppLifecycle } from './android-app-lifecycle';

test.each([
  ['active', 1],
  ['background', 0],
] as const)('state=%s calls the foreground listener %i times', (state, expectedCallCount) => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  createAndroidAppLifecycle().subscribeToForeground(listener);

  addListener.mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('removes the foreground listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const unsubscribe = createAndroidAppLifecycle().subscribeToForeground(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('registers the Back listener with the system', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = () => true;

  createAndroidAppLifecycle().subscribeToBackPress(listener);

  expect(addListener).toHaveBeenCalledWith('hardwareBackPress', listener);
});

test('returns the link that launched the app', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('homeorganizer://search');

  expect(await createAndroidAppLifecycle().getInitialUrl()).toBe('homeorganizer://search');
});
