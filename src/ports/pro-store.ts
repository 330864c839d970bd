export interface ProStore {
  getLocalizedPrice(): Promise<string | null>;
}
