import { Pill } from '@/components/Pill';
import { QuickAction } from '@/components/QuickAction';
import { CustomerSummary } from '@/features/customers/components/CustomerSummary';
import { FollowUpChip } from '@/features/followUps/components/FollowUpChip';
import { useRecord } from '@/sync/hooks';
import { WaitingMark } from '@/sync/WaitingMark';
import type { CustomerRequest } from '@domain/records/request';
import { describeBudget } from '@domain/requests/describeRequest';
import { formatShortMoney } from '@domain/text/formatMoney';
import { router } from 'expo-router';
import { StatusChip } from './StatusChip';

export function RequestSummary({ request }: { request: CustomerRequest }) {
  const customer = useRecord('customer', request.customerId);
  const budget = describeBudget(request, formatShortMoney);
  if (!customer) return null;
  return (
    <CustomerSummary
      customer={customer}
      requests={[request]}
      action={
        <QuickAction
          icon="person"
          label="Customer"
          onPress={() => router.push(`/customers/${customer.id}`)}
        />
      }
    >
      <StatusChip request={request} />
      <FollowUpChip request={request} />
      {budget !== null && <Pill icon="wallet" label={budget} />}
      <WaitingMark recordId={request.id} />
    </CustomerSummary>
  );
}
