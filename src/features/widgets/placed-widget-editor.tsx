import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/query-screen';
import { resolveFolderId } from '@/database/select-items';
import { createDefaultWidgetSettings, type WidgetSettings } from '@/domain/home-screen/widget-settings';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { Dependencies } from '@/ports/dependencies';
import { saveWidgetConfig } from '@/services/home-screen/configure-widget';
import { listPlacedWidgets } from '@/services/home-screen/reconcile-widgets';
import { useDependencies } from '@/state/dependencies-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useErrorReporter, useServiceMutation } from '@/state/use-service-mutation';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigate-back';

import { WidgetEditor } from './widget-editor';

const TITLE = 'Widget settings';

type EditorState = { settings: WidgetSettings; isFolderDeleted: boolean };

/** `null` when the widget is not on the home screen. */
async function loadEditorState(dependencies: Dependencies, widgetId: number): Promise<EditorState | null> {
  const widget = (await listPlacedWidgets(dependencies)).find((candidate) => candidate.widgetId === widgetId);
  if (widget === undefined) {
    return null;
  }
  const settings = widget.settings ?? createDefaultWidgetSettings(ROOT_FOLDER_ID);
  const folderId = await resolveFolderId(dependencies.database, settings.folderId);
  return { settings: { ...settings, folderId }, isFolderDeleted: folderId !== settings.folderId };
}

function RemovedWidgetState(): ReactNode {
  return (
    <EmptyState
      illustration="widgets-outline"
      title="This widget is gone"
      message="It is no longer on your home screen."
    >
      <Button label="See my widgets" onPress={() => router.replace('/widgets')} />
    </EmptyState>
  );
}

/** With `isFromLauncher`, saving returns to the home screen, where the user was. */
export function PlacedWidgetEditor({
  widgetId,
  isFromLauncher,
}: {
  widgetId: number;
  isFromLauncher: boolean;
}): ReactNode {
  const dependencies = useDependencies();
  const reportError = useErrorReporter();
  const query = useDatabaseQuery(['widgetEditor', widgetId], () => loadEditorState(dependencies, widgetId), {
    gcTime: 0,
  });
  const saving = useServiceMutation(saveWidgetConfig, {
    onSuccess() {
      navigateBack();
      if (isFromLauncher) {
        dependencies.widgetManager.showHomeScreen().catch(reportError);
      }
    },
  });

  if (!query.data) {
    return (
      <QueryScreen isEditor title={TITLE} query={query} errorTitle="Can't load this widget">
        <RemovedWidgetState />
      </QueryScreen>
    );
  }
  return (
    <WidgetEditor
      title={TITLE}
      initialSettings={query.data.settings}
      banner={
        query.data.isFolderDeleted && (
          <Banner
            icon="folder-remove-outline"
            title="This widget's folder was deleted"
            message="Choose another one below."
          />
        )
      }
      submitLabel="Save"
      isSubmitting={saving.isPending}
      onSubmit={(settings) => saving.run({ ...settings, widgetId })}
    />
  );
}
