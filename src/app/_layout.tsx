import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { PendingNotice } from '@/components/pending-notice';
import { ScreenErrorBoundary } from '@/components/screen-error-boundary';
import { BackupFailureNotice } from '@/features/backup/backup-failure-notice';
import { DocumentPromptProvider } from '@/features/document-prompts/document-prompt-provider';
import { DraftRecovery } from '@/features/draft-recovery/draft-recovery';
import { ShareListener } from '@/features/share-receiver/share-listener';
import { ShareQueueProvider } from '@/features/share-receiver/share-queue-provider';
import { SnackbarProvider } from '@/ui/snackbar';
import { useTheme } from '@/ui/theme-context';

// The Folder Browser is below every other screen, also after a cold start from a link.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <SnackbarProvider>
      <DocumentPromptProvider>
        <ShareQueueProvider>
          <Stack
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
            screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
          />
          <ShareListener />
        </ShareQueueProvider>
        <DraftRecovery />
        <BackupFailureNotice />
        <PendingNotice />
      </DocumentPromptProvider>
    </SnackbarProvider>
  );
}
