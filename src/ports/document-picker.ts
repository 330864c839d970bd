import type { FileInfo } from '@/domain/item';

export type PickedFile = FileInfo & { uri: string };

export type PickFilesOptions = {
  mimeTypes: string[];
  allowsMultiple?: boolean;
};

/** The system pickers. A cancelled picker resolves to an empty array or `null`. */
export interface DocumentPicker {
  /** The URIs are readable until the process ends. */
  pickFiles(options: PickFilesOptions): Promise<PickedFile[]>;
  /** Persists a read and write grant for the directory tree. */
  pickDirectory(): Promise<{ uri: string; displayName: string } | null>;
  /** Creates an empty document at a location that the user chooses, and resolves to its writable URI. */
  createDocument(options: { fileName: string; mimeType: string }): Promise<string | null>;
}
