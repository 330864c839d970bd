import type { Item } from '../item';

export class NotABackupError extends Error {
  constructor(detail: string) {
    super(`the zip is not a backup: ${detail}`);
  }
}

export class MultipleBackupsError extends Error {
  constructor(layoutCount: number) {
    super(`the zip holds layoutCount=${layoutCount} layout.json entries at the same depth`);
  }
}

export class NewerBackupError extends Error {
  constructor(version: number) {
    super(`layout.json has version=${version}, which this build does not support`);
  }
}

export class InvalidLayoutError extends Error {
  /** `path` locates the value in layout.json, and is `null` when the file is not JSON. */
  constructor(readonly path: string | null) {
    super(path === null ? 'layout.json is not valid JSON' : `layout.json has an invalid value at path=${path}`);
  }
}

export class BrokenTreeError extends Error {
  constructor(
    readonly defect: 'cycle' | 'missingParent' | 'duplicateId',
    readonly item: Pick<Item, 'id' | 'name'>,
  ) {
    super(`itemId=${item.id} has defect=${defect}`);
  }
}

export class ForbiddenTargetError extends Error {
  constructor(readonly item: Pick<Item, 'name' | 'type' | 'target'>) {
    super(`layout.json holds target=${item.target}, which is not valid for type=${item.type}`);
  }
}

export class ArchiveLimitError extends Error {
  constructor(
    readonly part: 'layout' | 'archive',
    sizeBytes: number,
  ) {
    super(`part=${part} exceeds its limit with sizeBytes=${sizeBytes}`);
  }
}

export class InsufficientSpaceError extends Error {
  constructor(
    readonly requiredBytes: number,
    readonly freeBytes: number,
  ) {
    super(`requiredBytes=${requiredBytes} exceeds freeBytes=${freeBytes}`);
  }
}

export class BackupNotFoundError extends Error {
  constructor(backupId: string) {
    super(`backupId=${backupId} has no row or no file`);
  }
}
