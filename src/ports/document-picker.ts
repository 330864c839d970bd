import type { FileInfo } from '@/domain/item';

export type PickedFile = FileInfo & { uri: string };

export type PickedDirectory = { uri: string; displayName: string };

export type PickFilesOptions = {
  mimeTypes: string[];
  allowsMultiple?: boolean;
};

/** The system pickers. A cancelled picker resolves to an empty array or `null`. */
export interface DocumentPicker {
  /** The URIs are readable until the process ends. `UriGrants.persistGrant` extends that. */
  pickFiles(options: PickFilesOptions): Promise<PickedFile[]>;
  /** Persists a read and write grant for the directory tree. `DeviceStorage` accepts the URI as a directory. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Creates an empty document at a location that the user chooses, and resolves to its writable URI. */
  createDocument(options: { fileName: string; mimeType: string }): Promise<string | null>;
}
