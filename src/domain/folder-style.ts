export const VIEW_MODES = ['grid', 'list'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

export const SORT_MODES = ['manual', 'name', 'newest', 'recentlyOpened'] as const;
export type SortMode = (typeof SORT_MODES)[number];

export const BACKGROUND_KINDS = ['none', 'color', 'image', 'animated'] as const;
export type BackgroundKind = (typeof BACKGROUND_KINDS)[number];

export type FolderStyle = {
  backgroundKind: BackgroundKind;
  backgroundColor: string | null;
  /** App file reference. */
  backgroundImageRef: string | null;
  animationId: string | null;
  folderColor: string | null;
  /** Bundled font id or app file reference. `null` follows `Settings.font`. */
  font: string | null;
  /** `null` follows `Settings.defaultView`. */
  viewMode: ViewMode | null;
  sortMode: SortMode;
};

export const DEFAULT_FOLDER_STYLE: FolderStyle = {
  backgroundKind: 'none',
  backgroundColor: null,
  backgroundImageRef: null,
  animationId: null,
  folderColor: null,
  font: null,
  viewMode: null,
  sortMode: 'manual',
};

/** Ordered so that neighbors differ clearly in hue. */
export const FOLDER_COLORS = ['#5b9cf0', '#ea7f7f', '#5fbb7a', '#d49a3a', '#cf84cb', '#00b7cf'] as const;

/** The color that a new folder gets at `sortIndex`. */
export function getAutomaticFolderColor(sortIndex: number): string {
  return FOLDER_COLORS[Math.abs(sortIndex) % FOLDER_COLORS.length] ?? FOLDER_COLORS[0];
}
