import { NewerDatabaseError } from '@/database/migrate-database';
import {
  FileNotFoundError,
  FolderNotFoundError,
  ItemNotFoundError,
  LibraryLimitError,
  RootFolderError,
  StorageFullError,
} from '@/domain/errors';
import { formatNumber } from '@/domain/format';
import { MAX_LIBRARY_ITEM_COUNT } from '@/domain/limits';
import { InvalidTargetError } from '@/domain/targets/is-valid-target';

/** expo-sqlite exposes SQLite's result codes only in the message. */
function hasSqliteMessage(error: unknown, pattern: RegExp): boolean {
  return error instanceof Error && pattern.test(error.message);
}

export function getCommonErrorMessage(error: unknown): string | null {
  if (error instanceof ItemNotFoundError) return 'This item no longer exists.';
  if (error instanceof FolderNotFoundError) return 'That folder no longer exists. Choose another one.';
  if (error instanceof RootFolderError) return "The Root folder can't be renamed, moved or deleted.";
  if (error instanceof InvalidTargetError) return "This kind of address can't be saved or opened.";
  if (error instanceof FileNotFoundError) return 'File not found';
  if (error instanceof LibraryLimitError) {
    return `Your library can hold up to ${formatNumber(MAX_LIBRARY_ITEM_COUNT)} items. Nothing was added.`;
  }
  if (error instanceof NewerDatabaseError) {
    return 'Your library was saved by a newer version of this app. Update the app to open it.';
  }
  if (error instanceof StorageFullError || hasSqliteMessage(error, /database or disk is full/)) {
    return 'Not enough free storage. Free up some space and try again.';
  }
  if (hasSqliteMessage(error, /disk image is malformed|file is not a database/)) {
    return 'The file that holds your library is damaged.';
  }
  return null;
}
