import { ToastAndroid } from 'react-native';

import type { IncomingShare } from '@/domain/share/list-share-entries';
import type { ShareIntentSource } from '@/ports/share-intent-source';

import { requireShareIntentModule, type NativeShare } from '../../modules/share-intent/share-intent-module';

function convertShare({ id, texts, subject, title, mimeType, streams }: NativeShare): IncomingShare {
  const intentMimeType = mimeType?.includes('*') ? null : mimeType;
  return {
    id,
    text: texts.join('\n\n'),
    subject: subject || (title ?? ''),
    files: streams.map((stream) => ({
      uri: stream.uri,
      displayName: stream.displayName ?? '',
      // Some providers report an unknown size as -1.
      sizeBytes: stream.sizeBytes !== null && stream.sizeBytes >= 0 ? stream.sizeBytes : null,
      mimeType: stream.mimeType ?? intentMimeType,
    })),
  };
}

export function createAndroidShareIntentSource(): ShareIntentSource {
  const shareIntent = requireShareIntentModule();
  return {
    listPendingShares: async () => (await shareIntent.listPendingShares()).map(convertShare),
    removeShare: (shareId) => shareIntent.removeShare(shareId),
    subscribeToShares(listener) {
      const subscription = shareIntent.addListener('onShare', listener);
      return () => subscription.remove();
    },
    async returnToSender(confirmation) {
      if (confirmation !== null) {
        ToastAndroid.show(confirmation, ToastAndroid.SHORT);
      }
      await shareIntent.moveTaskToBack();
    },
  };
}
