import type { Layout } from './layout';
import { isFileShortcut } from '../files/file-shortcut';
import type { FolderStyle } from '../folder-style';
import type { Item } from '../item';
import { DEFAULT_LAYOUT_SETTINGS, type LayoutSettings } from '../settings';
import { mapInSlices, visitInSlices } from '../sliced-work';
import { isAppFileReference } from '../targets/app-file-reference';

type LayoutReferences = {
  /** Icons, thumbnails, backgrounds and fonts. */
  appearanceFiles: Set<string>;
  /** Those, and the documents that are stored in the app. */
  appFiles: Set<string>;
  /** The content and file URIs of the other documents. */
  documentUris: Set<string>;
};

export function listFontValues({ font, customFonts }: LayoutSettings): string[] {
  return [font, ...customFonts.map((customFont) => customFont.reference)];
}

export async function collectReferences(layout: Layout, signal?: AbortSignal): Promise<LayoutReferences> {
  const references: LayoutReferences = { appearanceFiles: new Set(), appFiles: new Set(), documentUris: new Set() };

  function addAppearanceValue(value: string | null | undefined): void {
    if (value && isAppFileReference(value)) {
      references.appearanceFiles.add(value);
      references.appFiles.add(value);
    }
  }

  function addItem({ type, target, iconRef, thumbnailRef, folderStyle }: Item): void {
    [iconRef, thumbnailRef, folderStyle?.backgroundImageRef, folderStyle?.font].forEach(addAppearanceValue);
    if (isFileShortcut({ type })) {
      (isAppFileReference(target) ? references.appFiles : references.documentUris).add(target);
    }
  }

  listFontValues(layout.settings).forEach(addAppearanceValue);
  await visitInSlices(layout.items, addItem, { signal });
  return references;
}

type IsMissing = (value: string | null) => boolean;

function dropFromStyle(style: FolderStyle, isMissing: IsMissing): FolderStyle {
  const backgroundKind = style.backgroundKind === 'image' ? 'none' : style.backgroundKind;
  return {
    ...style,
    ...(isMissing(style.backgroundImageRef) && { backgroundKind, backgroundImageRef: null }),
    ...(isMissing(style.font) && { font: null }),
  };
}

function dropFromItem(item: Item, isMissing: IsMissing): Item {
  return {
    ...item,
    ...(isMissing(item.iconRef) && { iconKind: 'auto', iconRef: null }),
    ...(isMissing(item.thumbnailRef) && { thumbnailRef: null }),
    folderStyle: item.folderStyle && dropFromStyle(item.folderStyle, isMissing),
  };
}

/** Resets each icon, thumbnail, background and font in `missingReferences` to its default. */
export async function dropMissingFiles(layout: Layout, missingReferences: ReadonlySet<string>): Promise<Layout> {
  if (missingReferences.size === 0) {
    return layout;
  }
  const isMissing: IsMissing = (value) => value !== null && missingReferences.has(value);
  const { settings } = layout;
  return {
    ...layout,
    items: await mapInSlices(layout.items, (item) => dropFromItem(item, isMissing)),
    settings: {
      ...settings,
      font: isMissing(settings.font) ? DEFAULT_LAYOUT_SETTINGS.font : settings.font,
      customFonts: settings.customFonts.filter((customFont) => !isMissing(customFont.reference)),
    },
  };
}
