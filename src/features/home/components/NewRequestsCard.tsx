import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row, Rows } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { RequestRow } from '@/features/requests/components/RequestRow';
import { showRequests } from '@/features/requests/hooks/useRequestFilters';
import { useIsFilling, useList } from '@/sync/hooks';
import { useMemo } from 'react';

const SHOWN = 5;

export function NewRequestsCard() {
  const requests = useList('request');
  const isFilling = useIsFilling();
  const fresh = useMemo(() => requests.filter(({ status }) => status === 'new'), [requests]);
  if (isFilling && fresh.length === 0) return <Skeleton cards={2} />;

  const seeAll = (
    <Button
      variant="quiet"
      label={`See all ${fresh.length.toLocaleString()}`}
      onPress={() => showRequests({ status: ['new'] })}
    />
  );
  return (
    <Card title="New requests" action={fresh.length > SHOWN && seeAll}>
      <Rows>
        {fresh.slice(0, SHOWN).map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
        {fresh.length === 0 && (
          <Row
            icon="sparkles"
            title="No new requests"
            detail="An inquiry waits here until someone makes contact."
          />
        )}
      </Rows>
    </Card>
  );
}
