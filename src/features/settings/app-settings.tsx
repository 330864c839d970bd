export function AppSettings(): null {
  return null;
}
