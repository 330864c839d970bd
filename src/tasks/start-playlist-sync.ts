import type { Dependencies } from '@/ports/dependencies';

export function startPlaylistSync(_dependencies: Dependencies): () => void {
  return () => undefined;
}
