import { createEmitter } from '@/domain/create-emitter';
import type { IncomingShare, SharedFile } from '@/domain/share/list-share-entries';
import type { ShareIntentSource } from '@/ports/share-intent-source';

import type { FakePlatform } from './fake-platform';

/** The other fields override what the sender would report for `content`. */
type FakeSharedFile = Partial<SharedFile> & { displayName: string; content: Uint8Array | string };

export type FakeShare = { text?: string; subject?: string; files?: FakeSharedFile[] };

export type FakeShareIntentSource = ShareIntentSource & {
  /** Called before the app starts, it is a cold start. */
  sendShare(share: FakeShare): void;
};

export function createFakeShareIntentSource({ activityLog, clock, fileSystem }: FakePlatform): FakeShareIntentSource {
  const arrivals = createEmitter();
  let pendingShares: IncomingShare[] = [];
  let shareCount = 0;

  function createStream({ content, ...fields }: FakeSharedFile, index: number): SharedFile {
    const uri = `content://sender.example/shares/${shareCount}/${index}`;
    fileSystem.writeFile(uri, content);
    return { uri, mimeType: null, sizeBytes: fileSystem.readFile(uri).bytes.length, ...fields };
  }

  return {
    listPendingShares: async () => pendingShares,
    async removeShare(shareId) {
      pendingShares = pendingShares.filter((share) => share.id !== shareId);
    },
    subscribeToShares: arrivals.subscribe,
    async returnToSender(confirmation) {
      activityLog.addEntry(`Returned to the sharing app${confirmation === null ? '' : `: ${confirmation}`}`);
    },
    sendShare({ text = '', subject = '', files = [] }) {
      shareCount++;
      // The app stores pending shares, so an id must differ from those before a reload.
      const id = `share-${clock.getTime()}-${shareCount}`;
      pendingShares = [...pendingShares, { id, text, subject, files: files.map(createStream) }];
      arrivals.emit();
    },
  };
}
