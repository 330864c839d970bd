import type { Dependencies } from '@/ports/dependencies';

export function startAppFileCleanup(_dependencies: Dependencies): () => void {
  return () => undefined;
}
