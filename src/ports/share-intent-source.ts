export interface ShareIntentSource {
  subscribeToShares(listener: () => void): () => void;
}
