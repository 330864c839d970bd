import { ToastAndroid } from 'react-native';

import { createAndroidShareIntentSource } from './android-share-intent-source';

const mockNativeModule = {
  listPendingShares: jest.fn(),
  removeShare: jest.fn(),
  moveTaskToBack: jest.fn(),
  addListener: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));
jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: { SHORT: 0, show: jest.fn() },
}));

const NATIVE_SHARE = { id: 's1', texts: [], subject: null, title: null, mimeType: 'text/plain', streams: [] };
const NATIVE_STREAM = { uri: 'content://sender.example/1', displayName: 'a.pdf', sizeBytes: 12, mimeType: null };

async function convertShare(fields: object) {
  mockNativeModule.listPendingShares.mockResolvedValue([{ ...NATIVE_SHARE, ...fields }]);
  const [share] = await createAndroidShareIntentSource().listPendingShares();
  return share;
}

beforeEach(() => jest.resetAllMocks());

test('joins a list of texts with blank lines', async () => {
  expect(await convertShare({ texts: ['a', 'b'] })).toEqual({ id: 's1', text: 'a\n\nb', subject: '', files: [] });
});

test.each([
  ['Subject', 'Subject'],
  [null, 'Title'],
])('prefers subject=%s to the preview title', async (subject, expectedSubject) => {
  expect(await convertShare({ subject, title: 'Title' })).toMatchObject({ subject: expectedSubject });
});

test.each([
  ['application/pdf', 'application/pdf'],
  ['*/*', null],
])('gives a stream without a type the intent type %s unless it is a wildcard', async (mimeType, expectedType) => {
  const share = await convertShare({ mimeType, streams: [NATIVE_STREAM] });

  expect(share?.files).toEqual([{ ...NATIVE_STREAM, mimeType: expectedType }]);
});

test('treats a negative size as unknown', async () => {
  const share = await convertShare({ streams: [{ ...NATIVE_STREAM, sizeBytes: -1 }] });

  expect(share?.files).toMatchObject([{ sizeBytes: null }]);
});

test('removes a share from the native queue', async () => {
  await createAndroidShareIntentSource().removeShare('s1');

  expect(mockNativeModule.removeShare).toHaveBeenCalledWith('s1');
});

test('removes its native listener on unsubscribe', () => {
  const remove = jest.fn();
  mockNativeModule.addListener.mockReturnValue({ remove });

  createAndroidShareIntentSource().subscribeToShares(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('shows the confirmation over the sharing app', async () => {
  await createAndroidShareIntentSource().returnToSender('Saved to A');

  expect(ToastAndroid.show).toHaveBeenCalledWith('Saved to A', ToastAndroid.SHORT);
});

test('returns to the sharing app after a cancelled share', async () => {
  await createAndroidShareIntentSource().returnToSender(null);

  expect(mockNativeModule.moveTaskToBack).toHaveBeenCalledTimes(1);
});

test('shows no confirmation after a cancelled share', async () => {
  await createAndroidShareIntentSource().returnToSender(null);

  expect(ToastAndroid.show).not.toHaveBeenCalled();
});
