import { createItem } from '@/domain/create-item';
import { getFileExtension } from '@/domain/files/file-names';
import { formatBytes } from '@/domain/format';
import { getAutomaticIcon, getFileIcon, type AutomaticIcon } from '@/domain/get-automatic-icon';
import { collapseWhitespace } from '@/domain/names';
import type { ShareEntry } from '@/domain/share/list-share-entries';
import { ITEM_TYPE_BY_LINK_KIND } from '@/services/share/save-share';

const MAX_EXCERPT_LENGTH = 200;
const UNSAVED_PLACEMENT = { id: '', parentId: null, sortIndex: 0, createdAt: 0 };

const TYPE_LABELS: Record<ShareEntry['kind'], string> = {
  web: 'Web link',
  map: 'Map link',
  document: 'Online document',
  video: 'Video link',
  text: 'Text',
  file: 'File',
};

/** `icon` is the one that the saved item gets. */
export function describeShareEntry(entry: ShareEntry): { typeLabel: string; detail: string; icon: AutomaticIcon } {
  const typeLabel = TYPE_LABELS[entry.kind];
  switch (entry.kind) {
    case 'file': {
      const { displayName, sizeBytes } = entry.file;
      const detail = sizeBytes === null ? 'Saved as a copy' : `${formatBytes(sizeBytes)} · saved as a copy`;
      return { typeLabel, detail, icon: getFileIcon(getFileExtension(displayName)) };
    }
    case 'text':
      return {
        typeLabel,
        detail: collapseWhitespace(entry.text.slice(0, MAX_EXCERPT_LENGTH)),
        icon: getFileIcon('txt'),
      };
    default: {
      const draft = { type: ITEM_TYPE_BY_LINK_KIND[entry.kind], name: entry.name, target: entry.url };
      const detail = entry.url.replace(/^https?:\/\/(?:www\.)?/i, '').slice(0, MAX_EXCERPT_LENGTH);
      return { typeLabel, detail, icon: getAutomaticIcon(createItem(draft, UNSAVED_PLACEMENT)) };
    }
  }
}
