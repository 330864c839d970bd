import type { SectionProps } from './simulator-controls';

export function PurchaseSection(_props: SectionProps): null {
  return null;
}
