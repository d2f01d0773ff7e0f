import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { useCustomerName } from '@/features/customers/hooks/useCustomerName';
import type { CustomerRequest } from '@domain/records/request';
import { describeRequest } from '@domain/requests/describeRequest';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StatusPill } from './StatusPill';

/** A request as one line in a card of other things. */
export function RequestRow({
  request,
  trailing,
}: {
  request: CustomerRequest;
  trailing?: ReactNode;
}) {
  const name = useCustomerName(request.customerId);
  return (
    <Row
      leading={<Avatar name={name} size={36} />}
      title={name}
      detail={describeRequest(request)}
      trailing={trailing ?? <StatusPill status={request.status} />}
      onPress={() => router.push(`/requests/${request.id}`)}
    />
  );
}
