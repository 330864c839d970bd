import type { SectionProps } from './simulator-controls';

export function HomeScreenSection(_props: SectionProps): null {
  return null;
}
