import { BookmarkFileSizeError, BookmarkLinkLimitError, NoBookmarksError } from '@/domain/bookmarks/bookmark-errors';
import { formatBytes, formatNumber } from '@/domain/format';
import { MAX_BOOKMARK_FILE_BYTES, MAX_BOOKMARK_LINK_COUNT, MAX_SHARED_FILE_BYTES } from '@/domain/limits';
import { SharedFileReadError, SharedFileSizeError, SharedFileUriError } from '@/domain/share/share-errors';

export function getImportErrorMessage(error: unknown): string | null {
  if (error instanceof NoBookmarksError) {
    return 'No links were found in this file. Choose the bookmarks HTML file (.html, UTF-8) that your browser exports.';
  }
  if (error instanceof BookmarkFileSizeError) {
    return `A bookmarks file can be up to ${formatBytes(MAX_BOOKMARK_FILE_BYTES)}. This one is larger.`;
  }
  if (error instanceof BookmarkLinkLimitError) {
    return `A bookmarks file can hold up to ${formatNumber(MAX_BOOKMARK_LINK_COUNT)} links. This one has more.`;
  }
  if (error instanceof SharedFileSizeError) {
    return `A shared file can be up to ${formatBytes(MAX_SHARED_FILE_BYTES)}. Add a larger one as a file shortcut.`;
  }
  if (error instanceof SharedFileUriError) {
    return "This file is in an app's private storage and can't be saved.";
  }
  if (error instanceof SharedFileReadError) {
    return `“${error.displayName}” can't be read anymore. Share it again.`;
  }
  return null;
}
