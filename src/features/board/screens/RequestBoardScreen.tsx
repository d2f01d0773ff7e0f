import { IconButton } from '@/components/IconButton';
import { countChosen } from '@/components/list/listFilters';
import { ListHeader } from '@/components/list/ListHeader';
import { NoMatches } from '@/components/list/NoMatches';
import { Page, PageScroll } from '@/components/Screen';
import { openRequestFilters } from '@/features/requests/components/RequestFilterSheet';
import { addRequest, NoRequestsYet } from '@/features/requests/components/RequestList';
import { useFilteredRequests } from '@/features/requests/hooks/useFilteredRequests';
import { useRequestFilters } from '@/features/requests/hooks/useRequestFilters';
import { useSync } from '@/sync/hooks';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { boardColumns } from '../boardColumns';
import { Board } from '../components/Board';

/** It shares the list's search and filters, bar the status: every column must be there to drop on. */
export function RequestBoardScreen() {
  const filters = useRequestFilters();
  const { ofAnyStatus: requests, total } = useFilteredRequests();
  const [openedAt] = useState(useSync().state.getState().lastSyncAt ?? '');
  const columns = useMemo(() => boardColumns(requests, openedAt), [openedAt, requests]);
  return (
    <Page>
      <ListHeader
        title="Board"
        subtitle={countOf(requests.length, 'request')}
        add={{ label: 'New request', onPress: addRequest }}
        filter={{
          count: countChosen({ ...filters.chosen, status: [] }),
          onPress: () => openRequestFilters({ byStatus: false }),
        }}
        search={{ label: 'Search requests', query: filters.query, onSearch: filters.setQuery }}
        overflow={
          <IconButton
            icon="list"
            label="Show as list"
            onPress={() => router.navigate('/requests')}
          />
        }
      />
      {requests.length > 0 ? (
        <Board columns={columns} />
      ) : (
        <PageScroll>
          {total > 0 ? <NoMatches nouns="requests" filters={filters} /> : <NoRequestsYet />}
        </PageScroll>
      )}
    </Page>
  );
}
