import type { Dependencies } from '@/ports/dependencies';

export function startAppScan(_dependencies: Dependencies): () => void {
  return () => undefined;
}
