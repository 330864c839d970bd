import { getBitmapBudget, type ScreenMetrics } from './get-bitmap-budget';
import { getFolderSurface, getPlainSurface, getTransparentSurface, type WidgetSurface } from './get-widget-surface';
import { createFixedColor, getThemedColor, type ThemedColor } from './home-screen-theme';
import { createLauncherIcon, type IconContext } from './launcher-icon';
import type { WidgetSettings } from './widget-settings';
import type { CellLayout, WidgetAction, WidgetCell, WidgetSnapshot } from './widget-snapshot';
import { DIRECTORY_MIME_TYPE } from '../files/mime-types';
import { DEFAULT_FOLDER_STYLE } from '../folder-style';
import type { Item } from '../item';
import { createFolderLink, createItemLink } from '../links/create-links';
import { getLaunchRequest } from '../targets/get-launch-request';

/** The title row with the widget's padding. */
const TITLE_HEIGHT_DP = 48;
const MIN_CELL_HEIGHTS_DP: Record<CellLayout, number> = { stacked: 56, inline: 40, inlineCompact: 32 };
/** With more columns, a full-size icon leaves no room for the label beside it. */
const MAX_INLINE_COLUMN_COUNT = 3;

type SnapshotContext = IconContext & { screenMetrics: ScreenMetrics };

type FolderContent = {
  folder: Item;
  /** The children to show. */
  items: readonly Item[];
  /** The documents and files among `items` that cannot be opened now. */
  missingFileIds: readonly string[];
};

type Message = { text: string; buttonLabel: string; action: WidgetAction };

function createMessageSnapshot(
  settings: WidgetSettings | null,
  { text, buttonLabel, action }: Message,
  { theme, screenMetrics }: SnapshotContext,
): WidgetSnapshot {
  const { background, textColor } = getPlainSurface(theme);
  const button = {
    label: buttonLabel,
    color: getThemedColor(theme, (palette) => palette.colors.primary),
    labelColor: getThemedColor(theme, (palette) => palette.colors.onPrimary),
    action,
  };
  const bitmapBudget = getBitmapBudget(screenMetrics, 0);
  return { settings, bitmapBudget, background, content: { kind: 'message', text, textColor, button } };
}

/** For a widget that is not configured (`settings` is `null`), or whose folder no longer exists. */
export function createChooseFolderSnapshot(settings: WidgetSettings | null, context: SnapshotContext): WidgetSnapshot {
  const text = settings === null ? 'Show one of your folders here' : 'This folder was deleted';
  return createMessageSnapshot(
    settings,
    { text, buttonLabel: 'Choose a folder', action: { kind: 'configure' } },
    context,
  );
}

function getCellLayout({ orientation, columnCount }: WidgetSettings): CellLayout {
  if (orientation === 'portrait') {
    return 'stacked';
  }
  return columnCount > MAX_INLINE_COLUMN_COUNT ? 'inlineCompact' : 'inline';
}

function getNameColor({ nameColor }: Item, { textColor }: WidgetSurface): ThemedColor {
  return nameColor === null ? textColor : createFixedColor(nameColor);
}

function getNotice({ isInstalled }: Item, isFileMissing: boolean): string | null {
  if (isInstalled === false) {
    return 'Not installed';
  }
  return isFileMissing ? 'File not available' : null;
}

function getCellAction(item: Item, itemLink: string, isFileMissing: boolean): WidgetAction {
  const request = getLaunchRequest(item);
  if (request.kind === 'folder') {
    return { kind: 'link', url: createFolderLink(request.folderId) };
  }
  // Only the app can offer Relink, and a directory opens in its File Manager.
  if (request.kind === 'file' && (isFileMissing || request.mimeType === DIRECTORY_MIME_TYPE)) {
    return { kind: 'link', url: itemLink };
  }
  return request;
}

function createCell(item: Item, content: FolderContent, surface: WidgetSurface, context: IconContext): WidgetCell {
  const isFileMissing = content.missingFileIds.includes(item.id);
  const itemLink = createItemLink(content.folder.id, item.id);
  return {
    label: item.name,
    labelColor: getNameColor(item, surface),
    icon: createLauncherIcon(item, { ...context, theme: surface.theme }),
    notice: getNotice(item, isFileMissing),
    action: getCellAction(item, itemLink, isFileMissing),
    itemLink,
  };
}

export function createFolderSnapshot(
  settings: WidgetSettings,
  content: FolderContent,
  context: SnapshotContext,
): WidgetSnapshot {
  const { folder, items } = content;
  const link = createFolderLink(folder.id);
  if (items.length === 0) {
    const action: WidgetAction = { kind: 'link', url: link };
    return createMessageSnapshot(
      settings,
      { text: `${folder.name} is empty`, buttonLabel: 'Add items', action },
      context,
    );
  }
  const { columnCount, rowCount, showBackground } = settings;
  const surface = showBackground
    ? getFolderSurface(folder.folderStyle ?? DEFAULT_FOLDER_STYLE, context)
    : getTransparentSurface(context.theme);
  const cellLayout = getCellLayout(settings);
  return {
    settings,
    bitmapBudget: getBitmapBudget(context.screenMetrics, items.length),
    background: surface.background,
    content: {
      kind: 'grid',
      title: { text: folder.name, color: getNameColor(folder, surface), link },
      minHeightForTitleDp: TITLE_HEIGHT_DP + rowCount * MIN_CELL_HEIGHTS_DP[cellLayout],
      columnCount,
      rowCount,
      cellLayout,
      cells: items.map((item) => createCell(item, content, surface, context)),
      hasTextShadow: !showBackground,
    },
  };
}
