import { createAndroidDocumentPicker } from './android-document-picker';

const mockNativeModule = {
  getEntry: jest.fn(),
  persistGrant: jest.fn(),
  pickDirectory: jest.fn(),
  pickFiles: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

beforeEach(() => jest.resetAllMocks());

test('describes a picked file', async () => {
  const uri = 'content://com.android.externalstorage.documents/document/primary%3AA%2Fb.pdf';
  mockNativeModule.pickFiles.mockResolvedValue([uri]);
  mockNativeModule.getEntry.mockResolvedValue({ name: 'b.pdf', sizeBytes: 3, mimeType: 'application/pdf' });

  expect(await createAndroidDocumentPicker().pickFiles({ mimeTypes: ['*/*'] })).toEqual([
    { uri, displayName: 'b.pdf', sizeBytes: 3, mimeType: 'application/pdf', relativePath: 'A/b.pdf' },
  ]);
});

test('persists no grant for a picked file', async () => {
  const uri = 'content://com.android.externalstorage.documents/document/primary%3AA%2Fb.pdf';
  mockNativeModule.pickFiles.mockResolvedValue([uri]);
  mockNativeModule.getEntry.mockResolvedValue({ name: 'b.pdf', sizeBytes: 3, mimeType: 'application/pdf' });

  await createAndroidDocumentPicker().pickFiles({ mimeTypes: ['*/*'] });

  expect(mockNativeModule.persistGrant).not.toHaveBeenCalled();
});

test('persists a writable grant for a directory', async () => {
  mockNativeModule.pickDirectory.mockResolvedValue('content://cloud.example/tree/1');
  mockNativeModule.getEntry.mockResolvedValue({ name: 'Scans' });

  await createAndroidDocumentPicker().pickDirectory();

  expect(mockNativeModule.persistGrant).toHaveBeenCalledWith('content://cloud.example/tree/1', true);
});
