import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/layout';
import { Rows } from '@/components/Row';
import { Text } from '@/components/Text';
import { RequestRow } from '@/features/requests/components/RequestRow';
import { groupByStatus } from '@/features/requests/groupByStatus';
import { showRequests } from '@/features/requests/hooks/useRequestFilters';
import { useNow } from '@/hooks/useNow';
import { useList, useMe, useMemberName } from '@/sync/hooks';
import { NEW_REQUESTS_ON_HOME } from '@/sync/neededByHome';
import { formatAge } from '@/utils/dates';
import type { CustomerRequest } from '@domain/records/request';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

/** Colleagues' new requests, for a lead or whoever shares them. One's own are on the call list. */
export function NewRequestsCard() {
  const me = useMe();
  const requests = useList('request');
  const fresh = useMemo(
    () => groupByStatus(requests).new.filter(({ assigneeId }) => assigneeId !== me.id),
    [me.id, requests],
  );
  if (fresh.length === 0) return null;

  return (
    <Card
      title="New requests in the team"
      action={
        <Button variant="quiet" label="See all" onPress={() => showRequests({ status: ['new'] })} />
      }
    >
      <Rows>
        {fresh.slice(0, NEW_REQUESTS_ON_HOME).map((request) => (
          <RequestRow
            key={request.id}
            request={request}
            trailing={<WaitingFor request={request} />}
          />
        ))}
      </Rows>
    </Card>
  );
}

function WaitingFor({ request }: { request: CustomerRequest }) {
  const [firstName] = useMemberName(request.assigneeId).split(' ');
  return (
    <Column gap={2} style={styles.waiting}>
      <Text variant="label" numberOfLines={1}>
        {firstName}
      </Text>
      <Text variant="secondary" ink="supporting">
        {formatAge(request.createdAt, useNow())}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ waiting: { maxWidth: '28%', alignItems: 'flex-end' } });
