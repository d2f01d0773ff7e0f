import { Card } from '@/components/Card';
import { Row, Rows } from '@/components/Row';
import { useIsHomeFilled, useMe, useMembers } from '@/sync/hooks';
import { isLead } from '@domain/access';
import { router } from 'expo-router';
import { useRequestTotals } from '../hooks/useRequestTotals';

/** Shown until the user has a request to work on. */
export function FirstStepsCard() {
  const isFilled = useIsHomeFilled();
  const hasRequests = Object.values(useRequestTotals()).some((total) => total > 0);
  const me = useMe();
  const isAlone = useMembers().length === 1;
  if (!isFilled || hasRequests) return null;
  return (
    <Card title="First steps">
      <Rows>
        <Row
          icon="add-circle"
          title="Log your first request"
          detail="A name and what they are after is enough"
          onPress={() => router.push('/requests/new')}
        />
        <Row
          icon="cloud-upload"
          tone="blue"
          title="Bring in your customers"
          detail="From a spreadsheet or your phone’s contacts file"
          onPress={() => router.push('/import')}
        />
        <Row
          icon="home"
          tone="orange"
          title="Put in a listing"
          detail="Keyturn then finds the requests that it fits"
          onPress={() => router.push('/listings/new')}
        />
        {isLead(me) && isAlone && (
          <Row
            icon="people"
            tone="purple"
            title="Invite your colleagues"
            detail="They join with your team’s code"
            onPress={() => router.push('/team')}
          />
        )}
      </Rows>
    </Card>
  );
}
