import type { SectionProps } from './simulator-controls';

export function AppsSection(_props: SectionProps): null {
  return null;
}
