import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryView, Screen, SkeletonCards } from '@/components/ui';

type QueryScreenProps<Data> = {
  title: string;
  query: UseQueryResult<Data>;
  /** Returns a whole `Screen`, for a form whose bottom bar depends on the data. */
  children: (data: Data) => ReactElement;
};

export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);

  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
