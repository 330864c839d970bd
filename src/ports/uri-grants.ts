export interface UriGrants {
  listGrantedUris(): Promise<string[]>;
}
