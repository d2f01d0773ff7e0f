import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Inline } from '@/components/layout';
import { Row, Rows } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { RequestRow } from '@/features/requests/components/RequestRow';
import { showRequests } from '@/features/requests/hooks/useRequestFilters';
import { useNow } from '@/hooks/useNow';
import { useIsHomeFilled, useLinked, useMe, useRecord, useRecords } from '@/sync/hooks';
import { formatAge, formatDay } from '@/utils/dates';
import { optionsFrom } from '@/utils/options';
import type { CustomerRequest } from '@domain/records/request';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { callAndLog } from '../callAndLog';
import { groupByUrgency, URGENCY_LABELS, type Urgency } from '../urgency';

const SHOWN_PER_GROUP = 3;

const INKS = { overdue: 'red', today: 'orange', new: 'blue', quiet: 'supporting' } as const;

const WAITS: Record<Urgency, (request: CustomerRequest, now: number) => string> = {
  overdue: ({ followUpAt }) => formatDay(followUpAt),
  today: () => '',
  new: ({ createdAt }, now) => formatAge(createdAt, now),
  quiet: ({ updatedAt }, now) => formatAge(updatedAt, now),
};

/** Whom the user should call today, among the requests assigned to them. */
export function CallListCard() {
  const me = useMe();
  const now = useNow();
  const records = useRecords();
  const isFilled = useIsHomeFilled();
  const mine = useLinked('request', 'assigneeId', me.id);
  const due = useMemo(() => groupByUrgency(mine, records, now), [mine, now, records]);
  const groups = optionsFrom(URGENCY_LABELS).filter(({ value }) => due[value].length > 0);
  if (!isFilled && groups.length === 0) return <Skeleton cards={2} />;

  return (
    <Card title="Call list">
      {groups.map(({ value: urgency, label }) => (
        <Column key={urgency} gap={0} role="group" aria-label={label}>
          <Inline style={styles.caption}>
            <Text variant="overline" ink={INKS[urgency]} level={3}>
              {label}
            </Text>
            {due[urgency].length > SHOWN_PER_GROUP && (
              <Button
                variant="quiet"
                label={`See all ${due[urgency].length.toLocaleString()}`}
                onPress={() =>
                  showRequests({ urgency: [urgency], assigneeId: [me.id], order: ['urgency'] })
                }
                style={styles.seeAll}
              />
            )}
          </Inline>
          <Rows>
            {due[urgency].slice(0, SHOWN_PER_GROUP).map((request) => (
              <CallRow key={request.id} request={request} wait={WAITS[urgency](request, now)} />
            ))}
          </Rows>
        </Column>
      ))}
      {groups.length === 0 && (
        <Row
          icon="call"
          title="No new requests, and nobody to call"
          detail="New inquiries and follow-ups that fall due will wait here."
        />
      )}
    </Card>
  );
}

function CallRow({ request, wait }: { request: CustomerRequest; wait: string }) {
  const customer = useRecord('customer', request.customerId);
  return (
    <Inline>
      <Column grow>
        <RequestRow
          request={request}
          trailing={
            <Text variant="label" ink="supporting">
              {wait}
            </Text>
          }
        />
      </Column>
      {customer && customer.phones.length > 0 && (
        <IconButton
          icon="call"
          ink="green"
          label={`Call ${customer.name}`}
          onPress={() => callAndLog(customer, [request])}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'space-between' },
  seeAll: { marginTop: -18, marginBottom: -6, paddingTop: 18, marginRight: -8 },
});
