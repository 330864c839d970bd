import type { Dependencies } from '@/ports/dependencies';

export function startGrantCleanup(_dependencies: Dependencies): () => void {
  return () => undefined;
}
