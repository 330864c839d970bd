import { parseStorageLocation } from '@/domain/files/storage-location';
import type { DocumentPicker, PickedFile } from '@/ports/document-picker';

import { translateStorageErrors } from './translate-storage-errors';
import { requireDeviceStorageModule } from '../../modules/device-storage/device-storage-module';
import { requireDocumentPickerModule } from '../../modules/document-picker/document-picker-module';

export function createAndroidDocumentPicker(): DocumentPicker {
  const picker = requireDocumentPickerModule();
  const storage = requireDeviceStorageModule();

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
