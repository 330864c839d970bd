export function getStyleErrorMessage(_error: unknown): string | null {
  return null;
}
