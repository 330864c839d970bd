export class FileAccessError extends Error {
  constructor(uri: string) {
    super(`access to uri=${uri} is denied`);
  }
}

export class FileExistsError extends Error {
  constructor(uri: string) {
    super(`the requested name is taken in the directory of uri=${uri}`);
  }
}

export class VolumeUnmountedError extends Error {
  constructor(uri: string) {
    super(`the volume of uri=${uri} is not mounted`);
  }
}

export class CopyVerificationError extends Error {
  constructor(sourceUri: string) {
    super(`the checksum of the copy differs from that of sourceUri=${sourceUri}`);
  }
}

export class RecursiveTransferError extends Error {
  constructor(sourceUri: string, destinationUri: string) {
    super(`destinationUri=${destinationUri} is inside sourceUri=${sourceUri}`);
  }
}

/** Why the target of a shortcut cannot be opened. */
export type MissingReason = 'notFound' | 'cardRemoved' | 'permissionDenied';

export class MissingFileError extends Error {
  constructor(
    target: string,
    readonly reason: MissingReason,
  ) {
    super(`target=${target} is unavailable: reason=${reason}`);
  }
}
