import { getItemExtension } from './describe-item';
import { isDirectoryShortcut } from './files/file-shortcut';
import { FOLDER_COLORS } from './folder-style';
import type { AppIdentity } from './installed-app';
import type { Item } from './item';
import { getFirstCharacter } from './names';
import { getUrlHost, isMapAddress } from './targets/url';

const BLUE = '#4a90e2';
const RED = '#e05a52';
const GREEN = '#45a862';
const AMBER = '#d49a3a';
const PURPLE = '#b072d6';
const TEAL = '#00acc1';
const GREY = '#7c8291';

const MONOGRAM_COLORS = [BLUE, RED, GREEN, AMBER, PURPLE, TEAL];
const MAX_EXTENSION_LENGTH = 4;

const EXTENSION_COLORS: [pattern: RegExp, color: string][] = [
  [/^pdf$/, RED],
  [/^(docx?|odt|rtf|txt|md|epub)$/, BLUE],
  [/^(xlsx?|ods|csv|tsv|apk)$/, GREEN],
  [/^(pptx?|odp|key|zip|rar|7z|gz|tar)$/, AMBER],
  [/^(mp3|m4a|flac|ogg|opus|wav|mp4|mkv|mov|webm)$/, PURPLE],
  [/^(jpe?g|png|gif|webp|heic|svg)$/, TEAL],
];

/** What an icon shows, apart from how it is drawn. `color` is the source of the tile's tones. */
export type AutomaticIcon =
  | { kind: 'app'; app: AppIdentity; fallback: AutomaticIcon }
  | { kind: 'embedded'; dataUri: string }
  | { kind: 'thumbnail'; reference: string }
  | { kind: 'glyph'; glyph: 'folder' | 'map-marker' | 'file-outline' | 'link-variant'; color: string }
  | { kind: 'text'; text: string; color: string }
  | { kind: 'video'; color: string };

function pickColor(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) % 9973;
  }
  return MONOGRAM_COLORS[hash % MONOGRAM_COLORS.length] ?? BLUE;
}

function createMonogram(text: string): AutomaticIcon {
  // Only an unsaved item in the editor has neither a name nor a host.
  if (text.trim() === '') {
    return { kind: 'glyph', glyph: 'link-variant', color: BLUE };
  }
  return { kind: 'text', text: getFirstCharacter(text).toUpperCase(), color: pickColor(text) };
}

export function getFileIcon(extension: string, isDirectory = false): AutomaticIcon {
  if (isDirectory) {
    return { kind: 'glyph', glyph: 'folder', color: GREY };
  }
  const color = EXTENSION_COLORS.find(([pattern]) => pattern.test(extension))?.[1] ?? GREY;
  if (extension === '' || extension.length > MAX_EXTENSION_LENGTH) {
    return { kind: 'glyph', glyph: 'file-outline', color };
  }
  return { kind: 'text', text: extension.toUpperCase(), color };
}

/** The icon of an item that has no custom one. */
export function getAutomaticIcon(item: Item): AutomaticIcon {
  switch (item.type) {
    case 'folder':
      return { kind: 'glyph', glyph: 'folder', color: item.folderStyle?.folderColor ?? FOLDER_COLORS[0] };
    case 'app':
      return {
        kind: 'app',
        app: { packageName: item.target, profileId: item.profileId },
        fallback: createMonogram(item.name),
      };
    case 'bookmark':
    case 'shared':
      if (isMapAddress(item.target)) {
        return { kind: 'glyph', glyph: 'map-marker', color: GREEN };
      }
      return item.embeddedIcon === null
        ? createMonogram(getUrlHost(item.target) ?? item.name)
        : { kind: 'embedded', dataUri: item.embeddedIcon };
    case 'video':
      return item.thumbnailRef === null
        ? { kind: 'video', color: pickColor(item.target) }
        : { kind: 'thumbnail', reference: item.thumbnailRef };
    case 'document':
    case 'file':
      return getFileIcon(getItemExtension(item), isDirectoryShortcut(item));
  }
}

/** The source of the tones behind a glyph that replaces `icon`. */
export function getIconColor(icon: AutomaticIcon): string {
  if (icon.kind === 'app') {
    return getIconColor(icon.fallback);
  }
  return 'color' in icon ? icon.color : BLUE;
}
