import { Divider } from '@/components/Card';
import { Inline } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { QuickAction } from '@/components/QuickAction';
import { callAndLog } from '@/features/followUps/callAndLog';
import type { Customer } from '@domain/records/customer';
import type { CustomerRequest } from '@domain/records/request';
import type { ReactNode } from 'react';
import { mailCustomer, messageCustomer } from '../contactCustomer';

export interface ContactActionsProps {
  customer: Customer;
  /** Those that a call from here may be about. */
  requests: readonly CustomerRequest[];
  /** A `QuickAction` to follow the three ways of getting in touch. */
  action?: ReactNode;
}

export function ContactActions({ customer, requests, action }: ContactActionsProps) {
  const { phones, email } = customer;
  return (
    <>
      {customer.doNotContact ? (
        <Notice tone="orange" icon="hand-left" title="Do not contact" />
      ) : (
        <Divider />
      )}
      <Inline gap={0} wrap>
        <QuickAction
          icon="call"
          label="Call"
          disabled={phones.length === 0}
          onPress={() => callAndLog(customer, requests)}
        />
        <QuickAction
          icon="chatbubble"
          label="Message"
          disabled={phones.length === 0}
          onPress={() => messageCustomer(customer)}
        />
        <QuickAction
          icon="mail"
          label="E-mail"
          disabled={!email}
          onPress={() => mailCustomer(customer)}
        />
        {action}
      </Inline>
    </>
  );
}
