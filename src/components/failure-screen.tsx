import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ACCENT_COLORS } from '@/ui/icon-tile';
import { ScreenFrame } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useIsPhoneLandscape } from '@/ui/use-is-phone-landscape';

type FailureScreenProps = { title: string; message: string; error: Error; onRetry: () => void; onBack?: () => void };

/** A whole-screen failure. The technical cause is selectable, for a bug report. */
export function FailureScreen({ title, message, error, onRetry, onBack }: FailureScreenProps): ReactNode {
  const isLandscape = useIsPhoneLandscape();
  return (
    <ScreenFrame>
      <EmptyState illustration="alert-circle-outline" color={ACCENT_COLORS.red} title={title} message={message}>
        <Button label="Retry" icon="refresh" onPress={onRetry} />
        {onBack && <Button variant="text" label="Go back" onPress={onBack} />}
        <Text selectable isCentered={!isLandscape} variant="caption" color="textSecondary" numberOfLines={6}>
          {error.message}
        </Text>
      </EmptyState>
    </ScreenFrame>
  );
}
