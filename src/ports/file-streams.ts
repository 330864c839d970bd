export interface FileReader {
  sizeBytes: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Chunked access to file and content URIs. Failures are `FileNotFoundError` and `StorageFullError` where they apply. */
export interface FileStreams {
  openReader(uri: string): Promise<FileReader>;
  /** Truncates the file, and creates it when `uri` is a private file URI. */
  openWriter(uri: string): Promise<FileWriter>;
  /** Succeeds when the file is already absent. */
  deleteFile(uri: string): Promise<void>;
}
