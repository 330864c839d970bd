import { MAX_LIBRARY_ITEM_COUNT } from './limits';

export class ItemNotFoundError extends Error {
  constructor(itemId: string) {
    super(`itemId=${itemId} does not exist`);
  }
}

export class FolderNotFoundError extends Error {
  constructor(folderId: string) {
    super(`folderId=${folderId} is not an existing folder`);
  }
}

export class RootFolderError extends Error {
  constructor(operation: string) {
    super(`operation=${operation} is not allowed on the root folder`);
  }
}

export class LibraryLimitError extends Error {
  constructor(itemCount: number) {
    super(`itemCount=${itemCount} exceeds the limit of ${MAX_LIBRARY_ITEM_COUNT}`);
  }
}

export class ProRequiredError extends Error {
  constructor(feature: string) {
    super(`feature=${feature} requires isPro=true`);
  }
}

export class StorageFullError extends Error {
  constructor(uri: string) {
    super(`no space left to write uri=${uri}`);
  }
}

export class FileNotFoundError extends Error {
  constructor(uri: string) {
    super(`uri=${uri} does not exist or is not readable`);
  }
}

export class CancelledError extends Error {
  constructor() {
    super('operation cancelled by its AbortSignal');
  }
}
