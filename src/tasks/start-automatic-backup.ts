import type { Dependencies } from '@/ports/dependencies';

export function startAutomaticBackup(_dependencies: Dependencies): () => void {
  return () => undefined;
}
