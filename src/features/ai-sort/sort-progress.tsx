import type { ReactNode } from 'react';

import { ItemGroupSkeleton } from '@/components/item-groups/item-group-skeleton';
import { formatCount } from '@/domain/format';
import type { Progress } from '@/domain/long-task';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { ProgressBar } from '@/ui/progress';
import { Panel } from '@/ui/section';
import { Text } from '@/ui/text';

export function SortProgress({ progress }: { progress: Progress | null }): ReactNode {
  return (
    <>
      {progress && (
        <Panel>
          <Text variant="rowTitle">{`Looking at ${formatCount(progress.totalCount, 'item')}`}</Text>
          <ProgressBar label="Finding groups" fraction={progress.completedCount / progress.totalCount} />
          <Button isCompact variant="text" label="Cancel" onPress={navigateBack} />
        </Panel>
      )}
      <ItemGroupSkeleton />
    </>
  );
}
