import { Platform } from 'react-native';

import type { UriGrants } from '@/ports/uri-grants';

import { ANDROID_11_API_LEVEL } from './android-api-levels';
import { translateStorageErrors } from './translate-storage-errors';
import { requireDocumentPickerModule } from '../../modules/document-picker/document-picker-module';

export function createAndroidUriGrants(): UriGrants {
  const picker = requireDocumentPickerModule();
  return {
    // No API reports the limit.
    getMaxGrantCount: () => (Number(Platform.Version) < ANDROID_11_API_LEVEL ? 128 : 512),
    listGrants: () => picker.listGrants(),
    persistGrant: (uri) => translateStorageErrors(uri, picker.persistGrant(uri, false)),
    releaseGrant: (uri) => picker.releaseGrant(uri),
  };
}
