import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ListBody, Screen } from '@/ui/screen';

import { QueryView } from './query-view';

type QueryScreenProps = {
  title: string;
  isEditor?: boolean;
  query: UseQueryResult;
  errorTitle: string;
  /** Rendered when `query` succeeds without the data that the actual screen needs. */
  children?: ReactNode;
};

/** The loading, error and empty states of a screen that cannot render until `query` has data. */
export function QueryScreen({ title, isEditor, query, errorTitle, children }: QueryScreenProps): ReactNode {
  return (
    <Screen title={title} isEditor={isEditor}>
      <ListBody>
        <QueryView query={query} errorTitle={errorTitle}>
          {() => children}
        </QueryView>
      </ListBody>
    </Screen>
  );
}
