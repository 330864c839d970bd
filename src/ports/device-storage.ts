import type { FileEntry, StorageVolume } from '@/domain/files/file-entry';

export type CopyOptions = { signal?: AbortSignal; onProgress?: (readBytes: number) => void };

/**
 * Shared storage. A URI is a file URI, which needs the permission, or a content URI, which needs a grant. A granted
 * tree URI is a directory like any other. No method overwrites an entry or recurses into a directory.
 *
 * Failures are `FileNotFoundError`, `FileAccessError`, `FileExistsError` and `StorageFullError` where they apply.
 */
export interface DeviceStorage {
  /** All-files access, or the storage permission on Android 8 to 10. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt of Android 8 to 10. Later versions have none: only their settings screen grants access. */
  requestPermission(): Promise<void>;
  openPermissionSettings(): Promise<void>;
  /** The mounted volumes, the primary one first. It needs no permission. */
  listVolumes(): Promise<StorageVolume[]>;
  subscribeToVolumeChanges(listener: () => void): () => void;
  /** In no particular order, hidden entries included. */
  listDirectory(directoryUri: string): Promise<FileEntry[]>;
  /** `null` when the entry is absent or not accessible. */
  getEntry(uri: string): Promise<FileEntry | null>;
  createDirectory(directoryUri: string, name: string): Promise<FileEntry>;
  /** Creates an empty file. In a granted tree, the provider resolves a name conflict by choosing another name. */
  createFile(directoryUri: string, name: string): Promise<FileEntry>;
  /** Writes into an existing file and flushes it to the medium. A failure or cancellation leaves it partly written. */
  copyContent(sourceUri: string, destinationUri: string, options?: CopyOptions): Promise<void>;
  computeChecksum(uri: string, options?: CopyOptions): Promise<string>;
  /** Names are compared without case, so `name` must differ from the current one in more than case. */
  renameEntry(uri: string, name: string): Promise<FileEntry>;
  /** Moves without copying. Resolves to `null` when that is impossible, as between volumes. */
  moveEntry(uri: string, directoryUri: string, name: string): Promise<FileEntry | null>;
  /** Deletes a file or an empty directory. */
  deleteEntry(uri: string): Promise<void>;
  /** A source from which an image view draws a thumbnail, or `null` when the type has none. The file may be absent. */
  getThumbnailUri(file: Pick<FileEntry, 'uri' | 'mimeType'>): string | null;
}
