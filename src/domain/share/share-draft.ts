/** The Share Receiver's unsaved state. Its records are keyed by the index of an entry, and hold the user's changes. */
export type ShareDraft = {
  shareId: string;
  destinationId: string;
  names: Record<number, string>;
  selections: Record<number, boolean>;
};
