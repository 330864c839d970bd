import { DEFAULT_FOLDER_STYLE, getAutomaticFolderColor } from './folder-style';
import type { Item, ItemDraft } from './item';

type Placement = Pick<Item, 'id' | 'parentId' | 'sortIndex' | 'createdAt'>;

/** Completes `draft` with defaults. Fields of `draft` take precedence over `placement`. */
export function createItem(draft: ItemDraft, placement: Placement): Item {
  return {
    id: placement.id,
    parentId: placement.parentId,
    originalTitle: null,
    target: '',
    profileId: null,
    iconKind: 'auto',
    iconRef: null,
    iconMotion: null,
    embeddedIcon: null,
    thumbnailRef: null,
    nameColor: null,
    sortIndex: placement.sortIndex,
    source: 'manual',
    sourceRef: null,
    isInstalled: draft.type === 'app' ? true : null,
    fileInfo: null,
    folderStyle:
      draft.type === 'folder'
        ? { ...DEFAULT_FOLDER_STYLE, folderColor: getAutomaticFolderColor(placement.sortIndex) }
        : null,
    createdAt: placement.createdAt,
    updatedAt: placement.createdAt,
    openedAt: null,
    ...draft,
  };
}
