import { MAX_BOOKMARK_FILE_BYTES, MAX_BOOKMARK_LINK_COUNT } from '../limits';

export class BookmarkFileSizeError extends Error {
  constructor(sizeBytes: number) {
    super(`sizeBytes=${sizeBytes} exceeds the bookmarks file limit of ${MAX_BOOKMARK_FILE_BYTES}`);
  }
}

export class BookmarkLinkLimitError extends Error {
  constructor(linkCount: number) {
    super(`linkCount=${linkCount} exceeds the bookmarks file limit of ${MAX_BOOKMARK_LINK_COUNT}`);
  }
}

export class NoBookmarksError extends Error {
  constructor(uri: string) {
    super(`uri=${uri} has no anchor with an HREF attribute`);
  }
}
