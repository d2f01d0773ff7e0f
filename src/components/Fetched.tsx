import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  meanwhile?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows what only the server knows, or why it cannot. */
export function Fetched<Data>({
  query,
  meanwhile = <Skeleton cards={2} />,
  children,
}: Props<Data>) {
  if (query.isPending) return meanwhile;
  if (query.isSuccess) return children(query.data);
  return (
    <EmptyState
      icon="cloud-offline"
      title="This could not be loaded"
      hint={query.error.message}
      action={<Button label="Try again" busy={query.isFetching} onPress={() => query.refetch()} />}
    />
  );
}
