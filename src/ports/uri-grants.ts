export type UriGrant = {
  /** A document URI or a tree URI. */
  uri: string;
  /** When the grant was last persisted. */
  grantedAt: number;
};

/** The content URI grants that survive a reboot. */
export interface UriGrants {
  /** Beyond this count, Android drops the oldest grant without notice. */
  getMaxGrantCount(): number;
  listGrants(): Promise<UriGrant[]>;
  /** Persists read access to a URI from `DocumentPicker.pickFiles`. Rejects with `FileAccessError` when its provider refuses. */
  persistGrant(uri: string): Promise<void>;
  /** Succeeds when there is no such grant. */
  releaseGrant(uri: string): Promise<void>;
}
