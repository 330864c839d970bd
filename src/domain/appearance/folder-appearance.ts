import type { BackgroundStyle } from './backdrop';
import { DEFAULT_FOLDER_STYLE, getAutomaticFolderColor, type FolderStyle } from '../folder-style';
import type { Item } from '../item';

/** What Folder Style edits. */
export type FolderAppearance = BackgroundStyle & Pick<FolderStyle, 'folderColor' | 'font'> & Pick<Item, 'nameColor'>;

/** Folder Style's unsaved state. */
export type FolderStyleDraft = { folderId: string; changes: Partial<FolderAppearance> };

export function getFolderAppearance({ folderStyle, nameColor }: Item): FolderAppearance {
  const { viewMode, sortMode, ...style } = folderStyle ?? DEFAULT_FOLDER_STYLE;
  return { ...style, nameColor };
}

/** The appearance that a new folder would get in the position of `folder`. */
export function getDefaultAppearance(folder: Item): FolderAppearance {
  const folderColor = folder.parentId === null ? null : getAutomaticFolderColor(folder.sortIndex);
  return getFolderAppearance({ ...folder, nameColor: null, folderStyle: { ...DEFAULT_FOLDER_STYLE, folderColor } });
}

/** Drops the values of the background kinds that are not in use, so that cleanup can delete an unused image. */
function normalizeAppearance(appearance: FolderAppearance): FolderAppearance {
  const { backgroundKind, backgroundColor, backgroundImageRef, animationId } = appearance;
  return {
    ...appearance,
    backgroundKind: backgroundKind === 'image' && backgroundImageRef === null ? 'none' : backgroundKind,
    backgroundColor: backgroundKind === 'color' ? backgroundColor : null,
    backgroundImageRef: backgroundKind === 'image' ? backgroundImageRef : null,
    animationId: backgroundKind === 'animated' ? animationId : null,
  };
}

export function applyAppearance(folder: Item, appearance: FolderAppearance): Item & { folderStyle: FolderStyle } {
  const { nameColor, ...style } = normalizeAppearance(appearance);
  return { ...folder, nameColor, folderStyle: { ...DEFAULT_FOLDER_STYLE, ...folder.folderStyle, ...style } };
}

export function isSameAppearance(first: FolderAppearance, second: FolderAppearance): boolean {
  const firstValues = normalizeAppearance(first);
  const secondValues = normalizeAppearance(second);
  const names = Object.keys(firstValues) as (keyof FolderAppearance)[];
  return names.every((name) => firstValues[name] === secondValues[name]);
}

/** Keeping a stored animation needs no Pro, so a user who lost Pro can still change the folder's colors. */
export function isProChange(saved: FolderAppearance, edited: FolderAppearance): boolean {
  const isKept = saved.backgroundKind === 'animated' && saved.animationId === edited.animationId;
  return edited.backgroundKind === 'animated' && !isKept;
}
