import {
  ArchiveLimitError,
  BackupNotFoundError,
  BrokenTreeError,
  ForbiddenTargetError,
  InsufficientSpaceError,
  InvalidLayoutError,
  MultipleBackupsError,
  NewerBackupError,
  NotABackupError,
} from '@/domain/backup/backup-errors';
import { formatBytes } from '@/domain/format';
import { MAX_LAYOUT_JSON_BYTES, MAX_UNPACKED_ARCHIVE_BYTES } from '@/domain/limits';
import { createImportedName } from '@/domain/names';
import {
  CorruptZipError,
  EncryptedZipError,
  NotAZipError,
  TruncatedZipError,
  UnsafeEntryNameError,
  UnsupportedCompressionError,
} from '@/domain/zip/zip-errors';
import { AppFileHashError } from '@/ports/app-files';

function quoteName({ name }: { name: string }): string {
  return `“${createImportedName(name, 'Untitled').name}”`;
}

function getZipErrorMessage(error: unknown): string | null {
  if (error instanceof NotAZipError) return "This isn't a zip file. Choose the .zip that Export created.";
  if (error instanceof TruncatedZipError) return 'This backup is incomplete. Download or copy it again.';
  if (error instanceof CorruptZipError || error instanceof AppFileHashError) {
    return 'This backup is damaged: its content changed after it was saved. Try another copy.';
  }
  if (error instanceof UnsafeEntryNameError) {
    return "This zip isn't safe to open: a file in it points outside the archive.";
  }
  if (error instanceof EncryptedZipError) return 'This zip has a password. Zip the backup again without one.';
  if (error instanceof UnsupportedCompressionError) {
    return "This zip uses a compression method that the app can't read. Zip the backup again with standard settings.";
  }
  return null;
}

function getBrokenTreeMessage({ defect, item }: BrokenTreeError): string {
  switch (defect) {
    case 'cycle':
      return `The folders around ${quoteName(item)} contain each other, so this backup can't be used.`;
    case 'missingParent':
      return `${quoteName(item)} belongs to a folder that isn't in this backup.`;
    case 'duplicateId':
      return `${quoteName(item)} is listed twice in this backup.`;
  }
}

function getLayoutErrorMessage(error: unknown): string | null {
  if (error instanceof NewerBackupError) return 'Backup from a newer version';
  if (error instanceof NotABackupError) return "This zip isn't a backup from this app. Choose one that Export created.";
  if (error instanceof MultipleBackupsError) return 'This zip holds several backups. Zip just one of them.';
  if (error instanceof BrokenTreeError) return getBrokenTreeMessage(error);
  if (error instanceof ForbiddenTargetError) {
    return `${quoteName(error.item)} in this backup has a kind of address that the app never opens.`;
  }
  if (error instanceof InvalidLayoutError) {
    return error.path === null
      ? "The layout.json in this backup can't be read: it isn't valid JSON in UTF-8."
      : `The layout.json in this backup has a value that isn't allowed, at ${error.path}.`;
  }
  return null;
}

export function getBackupErrorMessage(error: unknown): string | null {
  if (error instanceof BackupNotFoundError) return 'This backup is no longer on the phone.';
  if (error instanceof InsufficientSpaceError) {
    return `This backup needs ${formatBytes(error.requiredBytes)} of storage, and ${formatBytes(error.freeBytes)} is free. Free up some space and try again.`;
  }
  if (error instanceof ArchiveLimitError) {
    return error.part === 'layout'
      ? `This layout is too large. A backup can hold up to ${formatBytes(MAX_LAYOUT_JSON_BYTES)} of names and addresses.`
      : `This backup is too large. The limit is ${formatBytes(MAX_UNPACKED_ARCHIVE_BYTES)}, images and stored files included.`;
  }
  return getZipErrorMessage(error) ?? getLayoutErrorMessage(error);
}
