export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  subscribeToChanges(listener: (isOnline: boolean) => void): () => void;
}
