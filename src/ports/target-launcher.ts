export type FileTarget = {
  uri: string;
  mimeType: string | null;
  /** What the receiving app calls an app-owned file, whose own name is a hash. */
  displayName?: string;
};

export interface TargetLauncher {
  /** Resolves to false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  /** Grants the viewer read access. Resolves to false when no installed app handles the file. */
  openFile(file: FileTarget): Promise<boolean>;
  /** Opens the system share sheet. */
  shareContent(content: { text: string | null; files: FileTarget[] }): Promise<void>;
}
