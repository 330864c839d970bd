import type { Dependencies } from '@/ports/dependencies';

export function startHomeScreenRefresh(_dependencies: Dependencies): () => void {
  return () => undefined;
}
