import { parseStorageLocation } from '@/domain/files/storage-location';
import type { DocumentPicker, PickedFile } from '@/ports/document-picker';

import { translateStorageErrors } from './translate-storage-errors';
import { requireDeviceStorage } from '../../modules/device-storage/require-device-storage';
import { requireDocumentPicker } from '../../modules/document-picker/require-document-picker';

export function createAndroidDocumentPicker(): DocumentPicker {
  const picker = requireDocumentPicker();
  const storage = requireDeviceStorage();

  async function describeFile(uri: string): Promise<PickedFile> {
    const { name, sizeBytes, mimeType } = await translateStorageErrors(uri, storage.getEntry(uri));
    const relativePath = parseStorageLocation(uri)?.relativePath ?? null;
    return { uri, displayName: name, sizeBytes, mimeType, relativePath };
  }

  return {
    async pickFiles({ mimeTypes, allowsMultiple = false }) {
      return Promise.all((await picker.pickFiles(mimeTypes, allowsMultiple)).map(describeFile));
    },
    async pickDirectory() {
      const uri = await picker.pickDirectory();
      if (uri === null) {
        return null;
      }
      await translateStorageErrors(uri, picker.persistGrant(uri, true));
      return { uri, displayName: (await describeFile(uri)).displayName };
    },
    createDocument: ({ fileName, mimeType }) => picker.createDocument(fileName, mimeType),
  };
}
