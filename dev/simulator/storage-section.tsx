import type { SectionProps } from './simulator-controls';

export function StorageSection(_props: SectionProps): null {
  return null;
}
