export function getBackupErrorMessage(_error: unknown): string | null {
  return null;
}
