import type { Dependencies } from '@/ports/dependencies';

export function startTrashExpiry(_dependencies: Dependencies): () => void {
  return () => undefined;
}
