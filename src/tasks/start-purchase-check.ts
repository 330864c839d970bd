import type { Dependencies } from '@/ports/dependencies';

export function startPurchaseCheck(_dependencies: Dependencies): () => void {
  return () => undefined;
}
