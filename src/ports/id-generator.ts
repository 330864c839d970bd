export interface IdGenerator {
  /** A UUID. */
  createId(): string;
}
