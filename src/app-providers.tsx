import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupGate } from '@/features/startup/startup-gate';
import type { Dependencies } from '@/ports/dependencies';
import {
  BackupFailureStoreContext,
  createBackupFailureStore,
  useBackupFailureStore,
} from '@/state/backup-failure-store';
import { DependenciesContext, useDependencies } from '@/state/dependencies-context';
import { createQueryClient, startQueryInvalidation } from '@/state/query-client';
import { startAppQueryRefresh } from '@/state/start-app-query-refresh';
import { startTasks } from '@/tasks/start-tasks';

function BackgroundTasks(): null {
  const dependencies = useDependencies();
  const backupFailureStore = useBackupFailureStore();
  useEffect(() => startTasks(dependencies, backupFailureStore), [backupFailureStore, dependencies]);
  return null;
}

export function AppProviders({
  dependencies,
  children,
}: {
  dependencies: Dependencies;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [backupFailureStore] = useState(createBackupFailureStore);

  useEffect(() => startQueryInvalidation(queryClient, dependencies), [queryClient, dependencies]);
  useEffect(() => startAppQueryRefresh(queryClient, dependencies), [queryClient, dependencies]);

  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StartupGate>
                <BackupFailureStoreContext value={backupFailureStore}>
                  <BackgroundTasks />
                  {children}
                </BackupFailureStoreContext>
              </StartupGate>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
