import { Platform } from 'react-native';

import { createAndroidUriGrants } from './android-uri-grants';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));

test.each([
  [29, 128],
  [30, 512],
])('at API level %d, the grant limit is %d', (apiLevel, expectedCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  expect(createAndroidUriGrants().getMaxGrantCount()).toBe(expectedCount);
});
