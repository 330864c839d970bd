import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenFrame } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <ScreenFrame>
      <EmptyState
        illustration="link-variant-off"
        title="This link leads nowhere"
        message="Nothing in your library has changed."
      >
        <Button label="Go to my folders" icon="folder-outline" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScreenFrame>
  );
}
