import type { IconName } from '@/ui/icon';
import { ACCENT_COLORS } from '@/ui/icon-tile';

import addShortcutVideo from '../../../assets/help/add-shortcut.mp4';
import addWidgetVideo from '../../../assets/help/add-widget.mp4';
import backUpVideo from '../../../assets/help/back-up.mp4';
import createFolderVideo from '../../../assets/help/create-folder.mp4';
import defaultFoldersVideo from '../../../assets/help/default-folders.mp4';
import importBookmarksVideo from '../../../assets/help/import-bookmarks.mp4';
import moveItemsVideo from '../../../assets/help/move-items.mp4';
import restoreItemsVideo from '../../../assets/help/restore-items.mp4';
import saveSharedVideo from '../../../assets/help/save-shared.mp4';
import searchVideo from '../../../assets/help/search.mp4';
import styleFolderVideo from '../../../assets/help/style-folder.mp4';
import syncPlaylistsVideo from '../../../assets/help/sync-playlists.mp4';

export type HelpTopic = {
  /** Also the base name of the video file and the key of its recording scenario. */
  id: string;
  title: string;
  summary: string;
  icon: IconName;
  color: string;
  videoAssetId: number;
  steps: string[];
  tip: string;
};

const ORGANIZING_TOPICS: HelpTopic[] = [
  {
    id: 'create-folder',
    title: 'Create a folder',
    summary: 'Nest folders as deep as you like',
    icon: 'folder-plus-outline',
    color: ACCENT_COLORS.amber,
    videoAssetId: createFolderVideo,
    steps: ['Open the folder that will hold the new one.', 'Tap + and choose Folder.', 'Type a name and tap Create.'],
    tip: 'The path at the top shows where you are. Tap any part of it to go there.',
  },
  {
    id: 'add-shortcut',
    title: 'Add a shortcut',
    summary: 'Apps, links, videos and documents',
    icon: 'link-variant-plus',
    color: ACCENT_COLORS.blue,
    videoAssetId: addShortcutVideo,
    steps: [
      'Open a folder and tap +.',
      'Choose App, Bookmark, Document, File or Video.',
      'For a bookmark or a video, type its address and a name, then tap Save.',
    ],
    tip: 'Deleting a shortcut never uninstalls its app or deletes a file in your phone storage.',
  },
  {
    id: 'move-items',
    title: 'Move or copy items',
    summary: 'One at a time, or many at once',
    icon: 'folder-move-outline',
    color: ACCENT_COLORS.green,
    videoAssetId: moveItemsVideo,
    steps: [
      'Touch and hold an item to select it.',
      'Tap any others that should go with it.',
      'Tap Cut to move them, or Copy.',
      'Open another folder and tap Paste.',
    ],
    tip: 'You can also hold an item and drag it: between others to reorder, or onto a folder to move it in.',
  },
  {
    id: 'search',
    title: 'Find anything',
    summary: 'Search every folder at once',
    icon: 'magnify',
    color: ACCENT_COLORS.purple,
    videoAssetId: searchVideo,
    steps: [
      'Tap Search everything.',
      'Type part of a name or a web address.',
      'Tap a filter, such as Links, to narrow the results.',
      'Tap a result to see it in its folder.',
    ],
    tip: 'The button at the end of a result opens it right away.',
  },
  {
    id: 'restore-items',
    title: 'Delete and restore',
    summary: 'Trash keeps items for 30 days',
    icon: 'delete-restore',
    color: ACCENT_COLORS.red,
    videoAssetId: restoreItemsVideo,
    steps: [
      'Touch and hold an item, tap Delete and confirm.',
      'To get it back, open the ⋮ menu and tap Trash.',
      'Tap the restore button beside the item.',
    ],
    tip: 'Right after you delete, move or import, you can also tap Undo.',
  },
];

const IMPORTING_TOPICS: HelpTopic[] = [
  {
    id: 'default-folders',
    title: 'Sort your apps',
    summary: 'Ready-made folders for your apps',
    icon: 'apps',
    color: ACCENT_COLORS.green,
    videoAssetId: defaultFoldersVideo,
    steps: [
      'Open the ⋮ menu and tap Import.',
      'Tap Default app folders.',
      'Check the preview, then tap the Add button at the bottom.',
    ],
    tip: 'Turn on “Sort new apps too”, and each app you install goes to its folder.',
  },
  {
    id: 'import-bookmarks',
    title: 'Import bookmarks',
    summary: 'From Chrome, Firefox, Edge or Opera',
    icon: 'bookmark-multiple-outline',
    color: ACCENT_COLORS.blue,
    videoAssetId: importBookmarksVideo,
    steps: [
      'Export your bookmarks from the browser as an HTML file, and copy it to this phone.',
      'Open the ⋮ menu, tap Import, then Browser bookmarks.',
      'Tap Choose file and pick the file.',
      "Uncheck any folders you don't want, then tap the Import button.",
    ],
    tip: 'Links that the destination folder already has are skipped, so you can import a newer file later.',
  },
  {
    id: 'save-shared',
    title: 'Save from another app',
    summary: 'Web pages, places, videos and files',
    icon: 'share-variant-outline',
    color: ACCENT_COLORS.teal,
    videoAssetId: saveSharedVideo,
    steps: [
      'In the other app, tap Share and choose this app.',
      'Change the name if you like, and pick a folder.',
      'Tap Save.',
    ],
    tip: 'A shared file is copied into this app, so it still opens after the original is gone.',
  },
  {
    id: 'sync-playlists',
    title: 'Sync playlists',
    summary: 'YouTube playlists as folders',
    icon: 'playlist-play',
    color: ACCENT_COLORS.red,
    videoAssetId: syncPlaylistsVideo,
    steps: [
      'Open the ⋮ menu, tap Import, then Video playlists.',
      'Tap Connect YouTube and sign in.',
      'Turn on a playlist. It becomes a folder of videos.',
    ],
    tip: 'Playlists update once a day when you open the app. Tap Sync now to update them sooner.',
  },
];

const PERSONALIZING_TOPICS: HelpTopic[] = [
  {
    id: 'style-folder',
    title: 'Style a folder',
    summary: 'Backgrounds, colors and fonts',
    icon: 'palette-outline',
    color: ACCENT_COLORS.purple,
    videoAssetId: styleFolderVideo,
    steps: [
      'Open the folder, then its ⋮ menu, and tap Folder style.',
      'Choose a background, colors and a font. The preview shows each change.',
      'Tap Save.',
    ],
    tip: 'Animated backgrounds are part of Pro. Colors, images and fonts are free.',
  },
  {
    id: 'add-widget',
    title: 'Add a widget',
    summary: 'Put a folder on your home screen',
    icon: 'widgets-outline',
    color: ACCENT_COLORS.teal,
    videoAssetId: addWidgetVideo,
    steps: [
      'Open the folder, then its ⋮ menu, and tap Add widget.',
      'Choose the columns, rows and orientation.',
      'Tap Add to home screen and confirm.',
    ],
    tip: 'For a single icon that opens the folder, add a quick link from the same menu.',
  },
  {
    id: 'back-up',
    title: 'Back up your layout',
    summary: 'Keep a copy, or move to a new phone',
    icon: 'backup-restore',
    color: ACCENT_COLORS.amber,
    videoAssetId: backUpVideo,
    steps: [
      'Open the ⋮ menu, tap Settings, then Backup & Transfer.',
      'Tap Backup now.',
      'To go back to a backup, tap it in the list and choose Restore.',
    ],
    tip: 'Backups stay on this phone. With Pro, Export writes a .zip file that you can import on another one.',
  },
];

export const HELP_SECTIONS = [
  { title: 'Organize', topics: ORGANIZING_TOPICS },
  { title: 'Bring things in', topics: IMPORTING_TOPICS },
  { title: 'Make it yours', topics: PERSONALIZING_TOPICS },
];

export function findHelpTopic(topicId: string): HelpTopic | undefined {
  return HELP_SECTIONS.flatMap((section) => section.topics).find((topic) => topic.id === topicId);
}
