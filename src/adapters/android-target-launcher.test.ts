import { createAndroidTargetLauncher } from './android-target-launcher';

const mockNativeModule = { shareContent: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

beforeEach(() => jest.resetAllMocks());

test.each([
  [[], 'text/plain'],
  [['image/png', 'image/png'], 'image/png'],
  [['image/png', 'image/jpeg'], 'image/*'],
  [['image/png', 'application/pdf'], '*/*'],
  [[null], '*/*'],
])('shares files of the types %j as %s', async (mimeTypes, expectedType) => {
  const files = mimeTypes.map((mimeType) => ({ uri: 'file:///sdcard/a', mimeType }));

  await createAndroidTargetLauncher().shareContent({ text: null, files });

  expect(mockNativeModule.shareContent).toHaveBeenCalledWith(expectedType, null, files);
});
