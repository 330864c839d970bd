import { BINARY_MIME_TYPE } from '@/domain/files/mime-types';
import type { Item } from '@/domain/item';
import type { Dependencies } from '@/ports/dependencies';

import { requireFileTarget } from './require-file-target';

/** Copies the file of `item` to a location that the user picks. Resolves to false when the picker is cancelled. */
export async function saveToDevice(
  dependencies: Pick<Dependencies, 'appFiles' | 'deviceStorage' | 'documentPicker'>,
  item: Item,
): Promise<boolean> {
  const { deviceStorage, documentPicker } = dependencies;
  const { uri, displayName, mimeType } = await requireFileTarget(dependencies, item);
  const destinationUri = await documentPicker.createDocument({
    fileName: displayName,
    mimeType: mimeType ?? BINARY_MIME_TYPE,
  });
  if (destinationUri === null) {
    return false;
  }
  try {
    await deviceStorage.copyContent(uri, destinationUri);
  } catch (error) {
    // The user needs the reason why the copy failed, not why its cleanup did.
    await Promise.allSettled([deviceStorage.deleteEntry(destinationUri)]);
    throw error;
  }
  return true;
}
