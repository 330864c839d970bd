import type { Glow } from '../appearance/animated-backgrounds';
import type { AppIdentity } from '../installed-app';
import type { BitmapBudget } from './get-bitmap-budget';
import type { ThemedColor } from './home-screen-theme';
import type { LauncherIcon } from './launcher-icon';
import type { WidgetSettings } from './widget-settings';

/** What a tap does. Only `link` and `configure` start this app. */
export type WidgetAction =
  | { kind: 'link'; url: string }
  | { kind: 'configure' }
  | ({ kind: 'app' } & AppIdentity)
  | { kind: 'url'; url: string }
  /** `target` is a content URI, a file URI or an app file reference. */
  | { kind: 'file'; target: string; mimeType: string | null };

export type WidgetCell = {
  label: string;
  labelColor: ThemedColor;
  icon: LauncherIcon;
  /** Why the target is missing. Such a cell is dimmed, and TalkBack reads the reason. */
  notice: string | null;
  action: WidgetAction;
  /** Shows the item in the app, for when `action` fails. */
  itemLink: string;
};

export type CellLayout = 'stacked' | 'inline' | 'inlineCompact';

export type WidgetGrid = {
  kind: 'grid';
  title: { text: string; color: ThemedColor; link: string };
  /** A shorter widget hides its title and gives the space to the cells. */
  minHeightForTitleDp: number;
  columnCount: number;
  rowCount: number;
  cellLayout: CellLayout;
  /** In row order, at most `columnCount × rowCount`. */
  cells: WidgetCell[];
  /** Set when the text sits directly on the wallpaper. */
  hasTextShadow: boolean;
};

export type WidgetMessage = {
  kind: 'message';
  text: string;
  textColor: ThemedColor;
  button: { label: string; color: ThemedColor; labelColor: ThemedColor; action: WidgetAction };
};

/** Drawn over the background color: an animated background at rest, or an image under `scrimColor` (`#rrggbbaa`). */
export type WidgetPicture = { kind: 'glows'; glows: Glow[] } | { kind: 'image'; uri: string; scrimColor: string };

export type WidgetBackground = { color: ThemedColor; picture: WidgetPicture | null };

/** Everything that one widget shows and opens. `WidgetSnapshot.kt` parses its JSON form. */
export type WidgetSnapshot = {
  /** `null` while the widget is not configured. */
  settings: WidgetSettings | null;
  bitmapBudget: BitmapBudget;
  background: WidgetBackground | null;
  content: WidgetGrid | WidgetMessage;
};
