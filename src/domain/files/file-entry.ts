/** A file or directory. The URI of a directory has no trailing slash. */
export type FileEntry = {
  uri: string;
  name: string;
  isDirectory: boolean;
  /** `null` for a directory, and when the provider reports none. */
  sizeBytes: number | null;
  modifiedAt: number | null;
  mimeType: string | null;
};

export type StorageVolume = {
  /** `PRIMARY_VOLUME_ID`, or the file system UUID of a memory card or USB drive. */
  id: string;
  name: string;
  /** The file URI of the root directory. */
  uri: string;
  freeBytes: number;
  totalBytes: number;
};

/** A file that a Replace has renamed from `name` to `temporaryName`, or is about to. */
export type ReplacedFile = { directoryUri: string; name: string; temporaryName: string };
