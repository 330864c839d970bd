export function getTreeErrorMessage(_error: unknown): string | null {
  return null;
}
