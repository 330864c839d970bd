import type { ByteChunks, FileReader } from '@/domain/byte-streams';

export type StoredAppFile = { reference: string; sizeBytes: number };

export class AppFileHashError extends Error {
  constructor(reference: string, md5: string) {
    super(`content with md5=${md5} does not match reference=${reference}`);
  }
}

/**
 * Immutable files in private storage, named by content hash. Storing equal content twice yields one file, and a
 * failed write leaves none.
 */
export interface AppFiles {
  /** A URI that image, font and launcher APIs can read. The file may be absent. */
  getUri(reference: string): string;
  hasFile(reference: string): Promise<boolean>;
  listFiles(): Promise<StoredAppFile[]>;
  openReader(reference: string): Promise<FileReader>;
  computeCrc32(reference: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  importFile(sourceUri: string, extension: string): Promise<StoredAppFile>;
  writeBytes(bytes: Uint8Array, extension: string): Promise<StoredAppFile>;
  writeChunks(chunks: ByteChunks, extension: string): Promise<StoredAppFile>;
  /** Rejects with `AppFileHashError`, and stores nothing, when `chunks` is not the content of `reference`. */
  restoreFile(reference: string, chunks: ByteChunks): Promise<void>;
  /** The caller guarantees that nothing uses the file. Succeeds when it is already absent. */
  deleteFile(reference: string): Promise<void>;
  /** Deletes the other files that were last stored before `storedBefore`, and the remains of interrupted writes. */
  deleteUnusedFiles(options: { usedReferences: ReadonlySet<string>; storedBefore: number }): Promise<void>;
}
