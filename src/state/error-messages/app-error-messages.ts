export function getAppErrorMessage(_error: unknown): string | null {
  return null;
}
