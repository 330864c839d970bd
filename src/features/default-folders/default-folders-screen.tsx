import { useState, type ReactNode } from 'react';

import { ItemGroupList } from '@/components/item-groups/item-group-list';
import { ItemGroupSkeleton } from '@/components/item-groups/item-group-skeleton';
import { countGroupedItems, useGroupChoices } from '@/components/item-groups/use-group-choices';
import { QueryView } from '@/components/query-view';
import { formatCount } from '@/domain/format';
import { generateDefaultFolders, type GenerateRequest } from '@/services/default-folders/generate-default-folders';
import { useShowFolder } from '@/state/browser-store';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useSetting } from '@/state/use-settings';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';
import { Button } from '@/ui/button';
import { ListBody, Screen } from '@/ui/screen';

import { GenerateOptions, type GenerateChoices } from './generate-options';
import { useDefaultFolderPlan, type DefaultFolderPlan } from './use-default-folder-plan';

function describePlan({ groups, skippedAppCount }: DefaultFolderPlan): string | undefined {
  if (groups.length === 0) {
    return undefined;
  }
  const summary = `${formatCount(countGroupedItems(groups), 'app')} in ${formatCount(groups.length, 'folder')}`;
  return skippedAppCount === 0 ? summary : `${summary} · ${skippedAppCount} already added`;
}

function ConfirmButton({ request }: { request: GenerateRequest }): ReactNode {
  const showFolder = useShowFolder();
  const showUndoSnackbar = useUndoSnackbar();
  const { run, isPending } = useServiceMutation(generateDefaultFolders, {
    onSuccess: ({ appCount, undoSteps }) => {
      showFolder(request.parentId);
      if (undoSteps.length > 0) {
        showUndoSnackbar(appCount === 0 ? 'Setting saved' : `${formatCount(appCount, 'app')} added`, undoSteps);
      }
    },
  });
  const appCount = countGroupedItems(request.plannedFolders);
  return (
    <Button
      label={appCount === 0 ? 'Done' : `Add ${formatCount(appCount, 'app')}`}
      isBusy={isPending}
      onPress={() => run(request)}
    />
  );
}

export function DefaultFoldersScreen(): ReactNode {
  const [options, setOptions] = useState<GenerateChoices>({
    parentId: useFolderIdParam(),
    sortsNewApps: useSetting('autoAddMode') === 'category',
    includesSuggestedApps: false,
  });
  const { parentId, sortsNewApps, includesSuggestedApps } = options;
  const query = useDefaultFolderPlan(parentId, includesSuggestedApps);
  const choices = useGroupChoices();
  const plan = query.isSuccess ? { ...query.data, groups: choices.applyChoices(query.data.groups) } : undefined;
  return (
    <Screen
      title="Default app folders"
      subtitle={plan && describePlan(plan)}
      footer={plan && <ConfirmButton request={{ parentId, sortsNewApps, plannedFolders: plan.groups }} />}
    >
      <ListBody>
        <QueryView query={query} errorTitle="Can't load your apps" skeleton={<ItemGroupSkeleton />}>
          {({ groups }) => (
            <ItemGroupList
              groups={groups}
              choices={choices}
              header={
                <GenerateOptions
                  options={options}
                  hasMissingApps={groups.length > 0}
                  onChange={(changes) => setOptions({ ...options, ...changes })}
                />
              }
            />
          )}
        </QueryView>
      </ListBody>
    </Screen>
  );
}
