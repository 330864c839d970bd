import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/query-screen';
import { useInstalledApps } from '@/state/use-installed-apps';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

import { AddAppsForm, SCREEN_TITLE } from './add-apps-form';
import { useAppFolderNames } from './use-app-folder-names';

export function InstalledAppsScreen(): ReactNode {
  const appsQuery = useInstalledApps();
  const folderNamesQuery = useAppFolderNames();

  // A refresh that fails keeps the earlier list, and with it the selection.
  if (appsQuery.data?.size && folderNamesQuery.data) {
    return <AddAppsForm apps={[...appsQuery.data.values()]} folderNamesByAppKey={folderNamesQuery.data} />;
  }
  return (
    <QueryScreen
      title={SCREEN_TITLE}
      query={folderNamesQuery.isSuccess ? appsQuery : folderNamesQuery}
      errorTitle="Can't load your apps"
    >
      <EmptyState
        illustration="apps"
        title="No apps to show"
        message="Android listed no apps. That can happen just after the phone starts."
      >
        <Button label="Try again" icon="refresh" onPress={() => void appsQuery.refetch()} />
      </EmptyState>
    </QueryScreen>
  );
}
