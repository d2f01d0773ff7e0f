import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import type { Customer } from '@domain/records/customer';
import type { ReactNode } from 'react';
import { contactLine } from '../contactLine';

export function CustomerRow({
  customer,
  ...row
}: {
  customer: Customer;
  trailing?: ReactNode;
  onPress?(): unknown;
}) {
  return (
    <Row
      leading={<Avatar name={customer.name} size={36} />}
      title={customer.name}
      detail={contactLine(customer)}
      {...row}
    />
  );
}
