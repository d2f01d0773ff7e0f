import { ActionMenu } from '@/components/ActionMenu';
import { CardList } from '@/components/list/CardList';
import { countChosen } from '@/components/list/listFilters';
import { ListHeader } from '@/components/list/ListHeader';
import { NoMatches } from '@/components/list/NoMatches';
import { SelectionHeader } from '@/components/list/SelectionHeader';
import { StatusCounters } from '@/components/list/StatusCounters';
import { useSelection } from '@/components/list/useSelection';
import { Page } from '@/components/Screen';
import { NoRecordsYet } from '@/features/records/NoRecordsYet';
import { useWarmUpOf } from '@/features/search/warmUp';
import { SelectionActions } from '@/features/sharing/components/SelectionActions';
import { transferActions } from '@/features/transfer/transferActions';
import { STATUS_LABELS } from '@domain/labels';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useFilteredRequests } from '../hooks/useFilteredRequests';
import { useRequestFilters } from '../hooks/useRequestFilters';
import { STATUS_LOOK } from '../statusLook';
import { RequestCard } from './RequestCard';
import { openRequestFilters } from './RequestFilterSheet';

export const addRequest = () => router.push('/requests/new');

export function RequestList({ openId }: { openId?: string }) {
  const filters = useRequestFilters();
  const warmUp = useWarmUpOf('request', 'customer');
  const { requests, total, countByStatus } = useFilteredRequests();
  const selection = useSelection(requests);
  return (
    <Page>
      {selection.isOn ? (
        <SelectionHeader selection={selection} />
      ) : (
        <ListHeader
          title="Requests"
          subtitle={countOf(requests.length, 'request')}
          add={{ label: 'New request', onPress: addRequest }}
          filter={{ count: countChosen(filters.chosen), onPress: openRequestFilters }}
          search={{
            label: 'Search requests',
            query: filters.query,
            onSearch: filters.setQuery,
            onOpen: warmUp,
          }}
          overflow={
            <ActionMenu
              actions={[
                {
                  label: 'Show as board',
                  icon: 'albums',
                  onPress: () => router.navigate('/requests/board'),
                },
                requests.length > 0 && {
                  label: 'Select',
                  icon: 'checkmark-circle',
                  onPress: selection.selectNone,
                },
                ...transferActions('request', requests),
              ]}
            />
          }
        />
      )}
      {/* The actions lie below the list, but a keyboard must reach them before its end. */}
      <View style={styles.upwards}>
        {selection.isOn && <SelectionActions selection={selection} />}
        <CardList
          items={requests}
          renderCard={(request) => (
            <RequestCard
              request={request}
              isOpen={request.id === openId}
              selected={selection.has(request.id)}
              onSelect={selection.toggle}
            />
          )}
          header={
            total > 0 && (
              <StatusCounters
                filters={filters}
                labels={STATUS_LABELS}
                looks={STATUS_LOOK}
                counts={countByStatus}
              />
            )
          }
          empty={total > 0 ? <NoMatches nouns="requests" filters={filters} /> : <NoRequestsYet />}
        />
      </View>
    </Page>
  );
}

export function NoRequestsYet() {
  return (
    <NoRecordsYet
      icon="file-tray"
      title="No requests yet — add your first"
      hint="A name and what they are after is enough, with or without a signal."
      add={{ label: 'Add a request', onPress: addRequest }}
      imports="request"
    />
  );
}

const styles = StyleSheet.create({ upwards: { flex: 1, flexDirection: 'column-reverse' } });
