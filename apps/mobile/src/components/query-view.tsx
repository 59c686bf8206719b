import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './error-state';
import { Loading } from './loading';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** A query's data once there is any; until then its loading, offline or failed state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <Loading />;
}
