import type { SectionProps } from './simulator-controls';

export function PlaylistSection(_props: SectionProps): null {
  return null;
}
