import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenErrorBoundary } from '@/components/screen-error-boundary';
import { DocumentPromptProvider } from '@/features/document-prompts/document-prompt-provider';
import { DraftRecovery } from '@/features/item-editor/draft-recovery';
import { ShareListener } from '@/features/share-receiver/share-listener';
import { SnackbarProvider } from '@/ui/snackbar';
import { useTheme } from '@/ui/theme-context';

// The Folder Browser is below every other screen, also after a cold start from a link.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <SnackbarProvider>
      <DocumentPromptProvider>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
          screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        />
        <ShareListener />
        <DraftRecovery />
      </DocumentPromptProvider>
    </SnackbarProvider>
  );
}
