export class NotAZipError extends Error {
  constructor() {
    super('the file has neither a local file header at offset 0 nor an end of central directory record');
  }
}

export class TruncatedZipError extends Error {
  constructor(sizeBytes: number) {
    super(`the zip of sizeBytes=${sizeBytes} has no end of central directory record`);
  }
}

export class CorruptZipError extends Error {
  constructor(detail: string) {
    super(`corrupt zip: ${detail}`);
  }
}

export class UnsafeEntryNameError extends Error {
  constructor(entryName: string) {
    super(`entryName=${JSON.stringify(entryName)} resolves outside the archive`);
  }
}

export class EncryptedZipError extends Error {
  constructor(entryName: string) {
    super(`entryName=${entryName} is encrypted`);
  }
}

export class UnsupportedCompressionError extends Error {
  constructor(entryName: string, compressionMethod: number) {
    super(`entryName=${entryName} has compressionMethod=${compressionMethod}, expected 0 or 8`);
  }
}
