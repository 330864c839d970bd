import type { SectionProps } from './simulator-controls';

export function ShareSection(_props: SectionProps): null {
  return null;
}
