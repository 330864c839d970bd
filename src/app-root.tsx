import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Dependencies } from '@/ports/dependencies';

import { AppProviders } from './app-providers';

const ROUTES = require.context('./app');

export function AppRoot({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={ROUTES} />
    </AppProviders>
  );
}
