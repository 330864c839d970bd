export function getImportErrorMessage(_error: unknown): string | null {
  return null;
}
