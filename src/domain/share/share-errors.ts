import { MAX_SHARED_FILE_BYTES } from '../limits';

export class SharedFileSizeError extends Error {
  constructor(sizeBytes: number) {
    super(`sizeBytes=${sizeBytes} exceeds the shared file limit of ${MAX_SHARED_FILE_BYTES}`);
  }
}

export class SharedFileUriError extends Error {
  constructor(uri: string) {
    super(`uri=${uri} is not a content URI of another app or a path on shared storage`);
  }
}

export class SharedFileReadError extends Error {
  constructor(
    readonly displayName: string,
    options: ErrorOptions,
  ) {
    super(`shared file displayName=${displayName} is not readable`, options);
  }
}
