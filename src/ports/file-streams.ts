import type { ByteSink, FileReader } from '@/domain/byte-streams';

/** Chunked access to file and content URIs. Failures are `FileNotFoundError` and `StorageFullError` where they apply. */
export interface FileStreams {
  /** The size is exact and access is random, also when the provider only streams. */
  openReader(uri: string): Promise<FileReader>;
  /** Truncates the file, and creates it when `uri` is a private file URI. */
  openWriter(uri: string): Promise<ByteSink>;
  /** Succeeds when the file is already absent. */
  deleteFile(uri: string): Promise<void>;
}
