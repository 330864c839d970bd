import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppTheme } from '@/components/app-theme';
import { FailureScreen } from '@/components/failure-screen';
import { BrowserStoreContext } from '@/state/browser-store';
import { getErrorMessage } from '@/state/error-messages/get-error-message';

import { useStartup } from './use-startup';

/** Keeps the splash screen up until the database is ready, then renders `children` or the reason that it is not. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const startup = useStartup();

  useEffect(() => {
    if (!startup.isPending) {
      hideSplashScreen();
    }
  }, [startup.isPending]);

  if (startup.isPending) {
    return null;
  }
  return (
    <AppTheme>
      {startup.isError ? (
        <FailureScreen
          title="Can't open your library"
          message={`${getErrorMessage(startup.error)} Nothing has been deleted or reset.`}
          error={startup.error}
          onRetry={() => void startup.refetch()}
        />
      ) : (
        <BrowserStoreContext value={startup.data}>{children}</BrowserStoreContext>
      )}
    </AppTheme>
  );
}
