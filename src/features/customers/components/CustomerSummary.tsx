import { Avatar } from '@/components/Avatar';
import { Card, Divider } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import type { Customer } from '@domain/records/customer';
import { formatPhone } from '@domain/text/phone';
import type { ReactNode } from 'react';
import { callCustomer, mailCustomer, messageCustomer } from '../contactCustomer';
import { QuickAction } from './QuickAction';

interface Props {
  customer: Customer;
  /** A `QuickAction` to follow the three ways of getting in touch. */
  action: ReactNode;
  /** Pills. */
  children: ReactNode;
}

/** The card that heads a customer's page and each of their requests. */
export function CustomerSummary({ customer, action, children }: Props) {
  const { name, phones, email } = customer;
  return (
    <Card role="region" aria-label="Summary">
      <Inline gap={14}>
        <Avatar name={name} size={54} />
        <Column gap={1} grow>
          <Text variant="heading" level={2}>
            {name}
          </Text>
          {[...phones.map(formatPhone), ...(email ? [email] : [])].map((line) => (
            <Text key={line} ink="supporting" selectable>
              {line}
            </Text>
          ))}
        </Column>
      </Inline>
      <Inline wrap>{children}</Inline>
      <Divider />
      <Inline gap={0} wrap>
        <QuickAction
          icon="call"
          label="Call"
          disabled={phones.length === 0}
          onPress={() => callCustomer(customer)}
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
    </Card>
  );
}
