import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ACCENT_COLORS } from '@/ui/icon-tile';
import { SkeletonList } from '@/ui/skeleton-list';

type QueryViewProps<Data> = {
  query: UseQueryResult<Data>;
  /** What failed, for example "Can't load your apps". */
  errorTitle: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** The loading and error states of a query. */
export function QueryView<Data>({
  query,
  errorTitle,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isError) {
    return (
      <EmptyState
        illustration="alert-circle-outline"
        color={ACCENT_COLORS.red}
        title={errorTitle}
        message={getErrorMessage(query.error)}
      >
        <Button label="Retry" icon="refresh" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return query.isPending ? skeleton : children(query.data);
}
