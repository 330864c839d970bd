import type { ReactNode } from 'react';

import { Banner } from '@/ui/banner';

export function PinningUnsupportedBanner(): ReactNode {
  return (
    <Banner
      icon="gesture-tap-hold"
      title="Your launcher doesn't let apps add widgets"
      message="Touch and hold an empty spot on your home screen, tap Widgets and choose Home Screen Organizer."
    />
  );
}
