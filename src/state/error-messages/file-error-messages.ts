import {
  CopyVerificationError,
  FileAccessError,
  FileExistsError,
  MissingFileError,
  RecursiveTransferError,
  VolumeUnmountedError,
  type MissingReason,
} from '@/domain/files/file-errors';
import { InvalidFileNameError } from '@/domain/files/file-names';
import { GrantLimitError } from '@/services/file-shortcuts/grant-directory';
import { FileOutsideDirectoryError } from '@/services/file-shortcuts/pick-file-links';
import { AppLaunchError, NoHandlerError, type ContentKind } from '@/services/open-item';
import { EmptyShareError, MAX_SHARED_COUNT, ShareLimitError } from '@/services/share/share-items';

export const MISSING_FILE_MESSAGES: Record<MissingReason, string> = {
  notFound: 'File not found',
  cardRemoved: 'Memory card not inserted',
  permissionDenied: 'No access to your files',
};

const NO_HANDLER_MESSAGES: Record<ContentKind, string> = {
  link: 'No app on this phone can open links. Install a browser.',
  map: 'No app on this phone can open this place. Install a maps app.',
  video: 'No app on this phone can play this video. Install a browser or a video app.',
  file: 'No app on this phone can open this type of file.',
  storePage: "This app isn't installed, and this phone has no store or browser to get it.",
};

export function getFileErrorMessage(error: unknown): string | null {
  if (error instanceof NoHandlerError) return NO_HANDLER_MESSAGES[error.contentKind];
  if (error instanceof AppLaunchError) return "This app can't be opened. It may have been uninstalled.";
  if (error instanceof MissingFileError) return MISSING_FILE_MESSAGES[error.reason];
  if (error instanceof VolumeUnmountedError) return MISSING_FILE_MESSAGES.cardRemoved;
  if (error instanceof FileAccessError) return "Android doesn't allow access to this location.";
  if (error instanceof FileExistsError) return 'A file or folder with this name is already here.';
  if (error instanceof InvalidFileNameError) return "This name can't be used for a file or folder.";
  if (error instanceof RecursiveTransferError) return "Can't copy or move a folder into itself.";
  if (error instanceof CopyVerificationError) return "The copy didn't match the original, so the original was kept.";
  if (error instanceof EmptyShareError) return 'There are no links or files here to share.';
  if (error instanceof ShareLimitError) return `You can share up to ${MAX_SHARED_COUNT} items at once.`;
  if (error instanceof FileOutsideDirectoryError) {
    return `“${error.displayName}” isn't in that folder. Try again with the folder that holds it.`;
  }
  if (error instanceof GrantLimitError) {
    return `Android lets an app keep access to ${error.maxGrantCount} files and folders. Use the File Manager to add more.`;
  }
  return null;
}
