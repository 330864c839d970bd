export function getLastSegment(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
