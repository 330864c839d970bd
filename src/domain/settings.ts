import type { FolderStyleDraft } from './appearance/folder-appearance';
import type { ReplacedFile } from './files/file-entry';
import type { ViewMode } from './folder-style';
import type { EditorDraft } from './item-edit';
import type { IncomingShare } from './share/list-share-entries';
import type { ShareDraft } from './share/share-draft';

export const STARTUP_MODES = ['lastFolder', 'root', 'chosenFolder'] as const;
export type StartupMode = (typeof STARTUP_MODES)[number];

export const AUTO_ADD_MODES = ['folder', 'category', 'off'] as const;
export type AutoAddMode = (typeof AUTO_ADD_MODES)[number];

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export type CustomFont = { reference: string; name: string };

/** Preferences that belong to the layout and travel in a backup. */
export type LayoutSettings = {
  startupMode: StartupMode;
  startupFolderId: string | null;
  lastFolderId: string | null;
  autoAddMode: AutoAddMode;
  autoAddFolderId: string | null;
  badgesEnabled: boolean;
  liveIconsEnabled: boolean;
  defaultView: ViewMode;
  themeMode: ThemeMode;
  /** Bundled font id or app file reference. */
  font: string;
  customFonts: CustomFont[];
};

/** The unsaved state of each editing screen. It is stored so that it outlives a process that Android ends. */
export type Drafts = {
  editorDraft: EditorDraft | null;
  folderStyleDraft: FolderStyleDraft | null;
  shareDraft: ShareDraft | null;
};

/** State that is valid only on this phone. A backup neither holds nor changes it. */
type DeviceSettings = {
  isPro: boolean;
  proCheckedAt: number | null;
  /** Most recent first. */
  recentDestinationIds: string[];
  /** The shares that are neither saved nor cancelled, oldest first. */
  pendingShares: IncomingShare[];
  playlistDestinationId: string | null;
  /** Whether the layout changed since the last automatic backup. */
  hasUnsavedLayoutChanges: boolean;
  weeklyExportDirectoryUri: string | null;
  weeklyExportedAt: number | null;
  weeklyExportFailedAt: number | null;
  /** The zip that an export is writing, or that one left incomplete. */
  weeklyExportPartialUri: string | null;
  /** The granted directory trees that the File Manager lists. */
  grantedDirectoryUris: string[];
  /** Files that a copy is writing or left behind, for cleanup after a crash or a removed card. */
  partialFileUris: string[];
  /** For recovery after a crash or a removed card. */
  replacedFiles: ReplacedFile[];
  fileManagerView: ViewMode;
  fileManagerSortKey: 'name' | 'modifiedAt' | 'size' | 'type';
  isFileManagerSortDescending: boolean;
  hiddenFilesEnabled: boolean;
};

export type Settings = LayoutSettings & DeviceSettings & Drafts;

export const DEFAULT_LAYOUT_SETTINGS: LayoutSettings = {
  startupMode: 'lastFolder',
  startupFolderId: null,
  lastFolderId: null,
  autoAddMode: 'folder',
  autoAddFolderId: null,
  badgesEnabled: false,
  liveIconsEnabled: true,
  defaultView: 'grid',
  themeMode: 'system',
  font: 'default',
  customFonts: [],
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_LAYOUT_SETTINGS,
  isPro: false,
  proCheckedAt: null,
  recentDestinationIds: [],
  editorDraft: null,
  folderStyleDraft: null,
  shareDraft: null,
  pendingShares: [],
  playlistDestinationId: null,
  hasUnsavedLayoutChanges: false,
  weeklyExportDirectoryUri: null,
  weeklyExportedAt: null,
  weeklyExportFailedAt: null,
  weeklyExportPartialUri: null,
  grantedDirectoryUris: [],
  partialFileUris: [],
  replacedFiles: [],
  fileManagerView: 'list',
  fileManagerSortKey: 'name',
  isFileManagerSortDescending: false,
  hiddenFilesEnabled: false,
};
