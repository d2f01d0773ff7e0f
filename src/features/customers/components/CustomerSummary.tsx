import { Avatar } from '@/components/Avatar';
import { Card, Divider } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { QuickAction } from '@/components/QuickAction';
import { Text } from '@/components/Text';
import { callAndLog } from '@/features/followUps/callAndLog';
import { useIsCramped } from '@/hooks/useIsCramped';
import type { Customer } from '@domain/records/customer';
import type { CustomerRequest } from '@domain/records/request';
import { formatPhone } from '@domain/text/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mailCustomer, messageCustomer } from '../contactCustomer';

interface Props {
  customer: Customer;
  /** Those that a call from here may be about. */
  requests: readonly CustomerRequest[];
  /** A `QuickAction` to follow the three ways of getting in touch. */
  action?: ReactNode;
  /** Pills. */
  children: ReactNode;
}

/** The card that heads a customer's page and each of their requests. */
export function CustomerSummary({ customer, requests, action, children }: Props) {
  const isCramped = useIsCramped();
  const { name, phones, email } = customer;
  return (
    <Card role="region" aria-label="Summary">
      <Inline gap={14}>
        {!isCramped && <Avatar name={name} size={54} />}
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
      <Inline wrap style={styles.pills}>
        {children}
      </Inline>
      <ContactActions customer={customer} requests={requests} action={action} />
    </Card>
  );
}

export function ContactActions({ customer, requests, action }: Omit<Props, 'children'>) {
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

const styles = StyleSheet.create({ pills: { rowGap: 4 } });
