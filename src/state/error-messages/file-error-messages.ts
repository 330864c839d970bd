export function getFileErrorMessage(_error: unknown): string | null {
  return null;
}
