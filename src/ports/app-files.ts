export type StoredAppFile = { reference: string; sizeBytes: number };

/** Immutable files in private storage, named by content hash. Storing equal content twice yields one file. */
export interface AppFiles {
  /** A URI that image, font and launcher APIs can read. The file may be absent. */
  getUri(reference: string): string;
  hasFile(reference: string): Promise<boolean>;
  importFile(sourceUri: string, extension: string): Promise<StoredAppFile>;
  writeBytes(bytes: Uint8Array, extension: string): Promise<StoredAppFile>;
}
